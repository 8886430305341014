import Constants from 'expo-constants';

import { registerBackgroundTask } from '@/lib/adapters/device/backgroundTask';
import { createDeviceAdapters } from '@/lib/adapters/device/createDeviceAdapters';
import { refreshInBackground } from '@/lib/notifications/refreshInBackground';

import { registerApp } from './registerApp';

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== 'string') {
  throw new Error('extra.apiBaseUrl is missing. Set API_BASE_URL when building the app.');
}

const services = registerApp(createDeviceAdapters(apiBaseUrl));
registerBackgroundTask(() => refreshInBackground(services));
