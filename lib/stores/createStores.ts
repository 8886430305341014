import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '@/lib/adapters/types';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { Holiday, Language, LocalDate, User } from '@/lib/domain/rows';
import type { Instant } from '@/lib/domain/zones';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  /** `user.householdId` says whether onboarding is complete. */
  | { status: 'signedIn'; user: User };

export type ViewUpdateCause =
  | 'localEdit'
  /** The server rejected a pending change, which the view no longer shows. */
  | 'rejection'
  | 'pull'
  /** The first pull after signing in, joining a household or losing the cache. */
  | 'firstPull'
  | 'cacheLoad'
  /** The user signed out or has no household. */
  | 'cleared';

/** `subscribe((state, previousState) => …)` observes each update of the view with its cause. */
export interface ReplicaState {
  /** Null without a household, and until the first pull or the cache has been read. */
  view: HouseholdView | null;
  cause: ViewUpdateCause;
}

interface SyncStatusState {
  /** True without a network, and while the server is slow or unreachable. */
  isOffline: boolean;
  lastSyncedAt: Instant | null;
  unsentChangeCount: number;
}

export type PermissionPrompt = 'reminders' | 'conflicts';

/** Settings of this phone, which are stored but not synced. */
export interface PreferencesState {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  calendarMode: 'month' | 'week';
  /** The contexts in which the app has already offered to turn notifications on. */
  answeredPrompts: PermissionPrompt[];
  isSetupDismissed: boolean;
  /** The offer to extend a pattern is hidden before this date. */
  extensionReminderDate: LocalDate | null;
}

/** One message to the user. Several can share a notification. */
export interface Alert {
  category: 'reminders' | 'conflicts' | 'partnerChanges';
  /** The event's id, the conflict's fingerprint or the partner's id. */
  refId: string;
  /** The date of the occurrence, the conflict or the shift. */
  date: LocalDate;
  dueAt: Instant;
  /** Later than `dueAt` when quiet hours delay it. */
  deliverAt: Instant;
  /** True once the system or the app's own list has shown it. */
  isRead: boolean;
}

interface NotificationState {
  permission: NotificationPermission;
  alerts: readonly Alert[];
}

export interface HolidayQuery {
  country: string;
  region: string | null;
  year: number;
  /** The language of each holiday's `name`. */
  language: Language;
}

/** The loaded holidays by `getHolidayKey`. */
type HolidayState = Record<string, readonly Holiday[]>;

export function getHolidayKey({ country, region, year, language }: HolidayQuery): string {
  return `${country}/${region ?? ''}/${year}/${language}`;
}

export interface Stores {
  session: StoreApi<SessionState>;
  replica: StoreApi<ReplicaState>;
  syncStatus: StoreApi<SyncStatusState>;
  preferences: StoreApi<PreferencesState>;
  notifications: StoreApi<NotificationState>;
  holidays: StoreApi<HolidayState>;
}

export function createStores(): Stores {
  return {
    session: createStore<SessionState>(() => ({ status: 'restoring' })),
    replica: createStore<ReplicaState>(() => ({ view: null, cause: 'cleared' })),
    syncStatus: createStore<SyncStatusState>(() => ({
      isOffline: false,
      lastSyncedAt: null,
      unsentChangeCount: 0,
    })),
    preferences: createStore<PreferencesState>(() => ({
      appearance: 'system',
      language: 'system',
      calendarMode: 'month',
      answeredPrompts: [],
      isSetupDismissed: false,
      extensionReminderDate: null,
    })),
    notifications: createStore<NotificationState>(() => ({
      permission: 'undetermined',
      alerts: [],
    })),
    holidays: createStore<HolidayState>(() => ({})),
  };
}
