import './intlPolyfills';

import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { Appearance, Share } from 'react-native';

import type { Adapters } from '../types';

import { createLocalPushGateway } from './localPushGateway';
import { nativeDateTimePicker } from './nativeDateTimePicker';
import { portableAdapters } from './portableAdapters';
import { secureTokenStore } from './secureTokenStore';
import { showSnackbar } from './showSnackbar';

export function createDeviceAdapters(apiBaseUrl: string): Adapters {
  // By default NetInfo polls a third party's host. Each sync already tests the server.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    ...portableAdapters,
    apiBaseUrl,
    tokenStore: secureTokenStore,
    pushGateway: createLocalPushGateway(portableAdapters),
    dateTimePicker: nativeDateTimePicker,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    showToast: showSnackbar,
    async shareText(message) {
      await Share.share({ message });
    },
    // `isConnected` is null until the platform has answered.
    subscribeToNetwork: (listener) =>
      addNetworkListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
