import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { refreshInBackground } from '@/lib/notifications/refreshInBackground';
import { registerApp } from '@/registerApp';

import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createBrowserPushGateway } from './browser/createBrowserPushGateway';
import { NotificationBanner } from './browser/NotificationBanner';
import { createToastStore, ToastHost } from './browser/ToastHost';
import { TestLoginPanel } from './TestLoginPanel';

/** The API runs on the machine that serves the bundle. */
function getApiBaseUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

if (Platform.OS === 'web') {
  const toastStore = createToastStore();
  const pushGateway = createBrowserPushGateway();
  registerApp(
    createBrowserAdapters(getApiBaseUrl(window.location.hostname), toastStore, pushGateway),
    <>
      <TestLoginPanel />
      <ToastHost store={toastStore} />
      <NotificationBanner gateway={pushGateway} />
    </>,
  );
} else {
  // Required inline, because these native modules fail to load in a browser.
  const device: typeof import('@/lib/adapters/device/createDeviceAdapters') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@/lib/adapters/device/createDeviceAdapters');
  const background: typeof import('@/lib/adapters/device/backgroundTask') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@/lib/adapters/device/backgroundTask');
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const adapters = device.createDeviceAdapters(getApiBaseUrl(hostname));
  const services = registerApp(adapters, <TestLoginPanel />);
  background.registerBackgroundTask(() => refreshInBackground(services));
}
