import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createToastStore, ToastHost } from './browser/ToastHost';
import { TestLoginPanel } from './TestLoginPanel';

/** The API runs on the machine that serves the bundle. */
function getApiBaseUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

if (Platform.OS === 'web') {
  const toastStore = createToastStore();
  registerApp(
    createBrowserAdapters(getApiBaseUrl(window.location.hostname), toastStore),
    <>
      <TestLoginPanel />
      <ToastHost store={toastStore} />
    </>,
  );
} else {
  // Required inline, because these native modules fail to load in a browser.
  const device: typeof import('@/lib/adapters/device/createDeviceAdapters') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@/lib/adapters/device/createDeviceAdapters');
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  registerApp(device.createDeviceAdapters(getApiBaseUrl(hostname)), <TestLoginPanel />);
}
