import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '../types';

const TOKEN_KEY = 'sessionToken';
// The background task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => getItemAsync(TOKEN_KEY, OPTIONS),
  write: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
