import { portableAdapters } from '@/lib/adapters/device/portableAdapters';
import type {
  Adapters,
  DeviceLocale,
  PushGateway,
  TokenStore,
  Unsubscribe,
} from '@/lib/adapters/types';

import { HtmlDateTimePicker } from './HtmlDateTimePicker';
import type { ToastStore } from './ToastHost';

const TOKEN_KEY = 'sessionToken';

const localStorageTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

function subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  return () => controller.abort();
}

/** In a browser, expo-localization reports neither the clock format nor the first weekday. */
function getDeviceLocale(): DeviceLocale {
  const locale = portableAdapters.getDeviceLocale();
  const { hour12 } = new Intl.DateTimeFormat(locale.languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  return { ...locale, uses24HourClock: !hour12, firstWeekday: locale.regionCode === 'US' ? 7 : 1 };
}

export function createBrowserAdapters(
  apiBaseUrl: string,
  toastStore: ToastStore,
  pushGateway: PushGateway,
): Adapters {
  return {
    ...portableAdapters,
    apiBaseUrl,
    tokenStore: localStorageTokenStore,
    pushGateway,
    getDeviceLocale,
    dateTimePicker: { presentation: 'inline', Component: HtmlDateTimePicker },
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    showToast: (toast) => toastStore.setState({ toast }),
    shareText: async (text) => toastStore.setState({ toast: { text: `Shared: ${text}` } }),
    subscribeToNetwork,
  };
}
