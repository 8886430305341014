import { portableAdapters } from '@/lib/adapters/device/portableAdapters';
import type { Adapters, PushGateway, TokenStore, Unsubscribe } from '@/lib/adapters/types';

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
    dateTimePicker: { presentation: 'inline', Component: HtmlDateTimePicker },
    showToast: (toast) => toastStore.setState({ toast }),
    shareText: async (text) => toastStore.setState({ toast: { text: `Shared: ${text}` } }),
    subscribeToNetwork,
  };
}
