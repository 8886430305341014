import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '@/lib/adapters/types';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { Language, User } from '@/lib/domain/rows';
import type { Instant } from '@/lib/domain/zones';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  /** `user.householdId` says whether onboarding is complete. */
  | { status: 'signedIn'; user: User };

export interface ReplicaState {
  /** Null without a household, and until the first pull or the cache has been read. */
  view: HouseholdView | null;
}

export interface SyncStatusState {
  /** True without a network, and while the server is slow or unreachable. */
  isOffline: boolean;
  lastSyncedAt: Instant | null;
  unsentChangeCount: number;
}

/** Settings of this phone, which are stored but not synced. */
export interface PreferencesState {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  calendarMode: 'month' | 'week';
}

export interface NotificationState {
  permission: NotificationPermission;
}

export interface Stores {
  session: StoreApi<SessionState>;
  replica: StoreApi<ReplicaState>;
  syncStatus: StoreApi<SyncStatusState>;
  preferences: StoreApi<PreferencesState>;
  notifications: StoreApi<NotificationState>;
}

export function createStores(): Stores {
  return {
    session: createStore<SessionState>(() => ({ status: 'restoring' })),
    replica: createStore<ReplicaState>(() => ({ view: null })),
    syncStatus: createStore<SyncStatusState>(() => ({
      isOffline: false,
      lastSyncedAt: null,
      unsentChangeCount: 0,
    })),
    preferences: createStore<PreferencesState>(() => ({
      appearance: 'system',
      language: 'system',
      calendarMode: 'month',
    })),
    notifications: createStore<NotificationState>(() => ({ permission: 'undetermined' })),
  };
}
