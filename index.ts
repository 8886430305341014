import Constants from 'expo-constants';

import { createDeviceAdapters } from '@/lib/adapters/device/createDeviceAdapters';

import { registerApp } from './registerApp';

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== 'string') {
  throw new Error('extra.apiBaseUrl is missing. Set API_BASE_URL when building the app.');
}

registerApp(createDeviceAdapters(apiBaseUrl));
