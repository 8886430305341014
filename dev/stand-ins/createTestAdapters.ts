import { createId, TIME_ZONE } from '@/dev/factories';
import type { FakeServer } from '@/dev/fake-server/createFakeServer';
import type { Adapters, DeviceLocale, ToastOptions } from '@/lib/adapters/types';

import { createRecordingPushGateway } from './createRecordingPushGateway';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import type { ManualClock } from './manualClock';
import { createMemoryStorage, createMemoryTokenStore, type MemoryStorage } from './memoryStorage';
import { createObservableFlag, type ObservableFlag } from './observableFlag';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  regionCode: 'ES',
  timeZone: TIME_ZONE,
  uses24HourClock: true,
  firstWeekday: 1,
};

/** One phone's adapters, with the controls and recordings that tests use. */
export interface TestAdapters extends Adapters {
  storage: MemoryStorage;
  clock: ManualClock;
  network: FakeNetwork;
  foreground: ObservableFlag;
  toasts: ToastOptions[];
  sharedTexts: string[];
  copiedTexts: string[];
}

export type AdapterOverrides = Partial<Omit<Adapters, 'storage' | 'clock'>>;

export function createTestAdapters(
  server: FakeServer,
  clock: ManualClock,
  overrides: AdapterOverrides = {},
): TestAdapters {
  const network = createFakeNetwork(server);
  const foreground = createObservableFlag(true);
  const toasts: ToastOptions[] = [];
  const sharedTexts: string[] = [];
  const copiedTexts: string[] = [];

  return {
    ...network.adapters,
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    pushGateway: createRecordingPushGateway(clock, 'denied'),
    dateTimePicker: { presentation: 'dialog', Component: () => null },
    clock,
    generateId: createId,
    getDeviceLocale: () => TEST_LOCALE,
    setAppearance: () => undefined,
    showToast: (toast) => void toasts.push(toast),
    shareText: async (text) => void sharedTexts.push(text),
    copyText: async (text) => void copiedTexts.push(text),
    subscribeToForeground: foreground.subscribe,
    network,
    foreground,
    toasts,
    sharedTexts,
    copiedTexts,
    ...overrides,
  };
}
