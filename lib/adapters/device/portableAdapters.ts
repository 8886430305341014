import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { Adapters, DeviceLocale } from '../types';

import { systemClock } from './systemClock';

function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    regionCode,
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: toIsoWeekday(firstWeekday ?? Weekday.MONDAY),
  };
}

function toIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

/** The device adapters whose libraries also run without native code. */
export const portableAdapters = {
  storage: AsyncStorage,
  clock: systemClock,
  httpAdapter: 'xhr',
  openSocket: (url) => new WebSocket(url),
  generateId: randomUUID,
  getDeviceLocale,
  async copyText(text) {
    await setStringAsync(text);
  },
  subscribeToForeground(listener) {
    // iOS also mounts the app when it launches it for a background task.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
} satisfies Partial<Adapters>;
