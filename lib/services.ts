import type { i18n } from 'i18next';

import type { Adapters } from '@/lib/adapters/types';
import type { HolidayRegion, OnboardingProfile } from '@/lib/api/types';
import type { Edit } from '@/lib/domain/edits';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { HolidayQuery, Stores } from '@/lib/stores/createStores';

/** Edits, or a function that builds them from the view as every earlier commit has left it. */
export type EditSource = readonly Edit[] | ((view: HouseholdView) => readonly Edit[]);

/** The part of the services on which the others are built. */
export type ServiceContext = Pick<Services, 'adapters' | 'stores' | 'i18n'>;

/** Operations that need a connection. `describeError` turns a rejection into a sentence. */
export interface AccountService {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  createHousehold(profile: OnboardingProfile): Promise<void>;
  joinHousehold(inviteCode: string, profile: OnboardingProfile): Promise<void>;
  renewInviteCode(): Promise<void>;
  leaveHousehold(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Also succeeds offline. Unsent changes are sent when the same user signs in again. */
  signOut(): Promise<void>;
}

/** No method rejects: a failure shows a toast, and the next reconciliation tries again. */
export interface NotificationService {
  /** Shows the system's prompt. The answer appears in the `notifications` store. */
  requestPermission(): Promise<void>;
  markAlertsRead(): Promise<void>;
  /** Sends, schedules and cancels now, without waiting for a pause in the edits. */
  reconcile(): Promise<void>;
  /** An active app is on screen. Becoming active reads the permission again. */
  setActive(isActive: boolean): void;
}

/** What the screens can read and do. */
export interface Services {
  adapters: Adapters;
  stores: Stores;
  i18n: i18n;
  account: AccountService;
  notifications: NotificationService;
  /**
   * Stores the edits in the pending queue, updates the view and starts a sync. When the storage
   * write fails it shows a toast and rejects, leaving the view unchanged.
   */
  commitEdits(edits: EditSource): Promise<void>;
  /**
   * Pushes and pulls now. Failures are reported through the `syncStatus` store. Without `start`,
   * as in a background task, it restores the session first and leaves no timer or socket running.
   */
  syncNow(): Promise<void>;
  /** Fills the `holidays` store from the cache or the server. A failure leaves it unchanged. */
  loadHolidays(query: HolidayQuery): Promise<void>;
  listHolidayRegions(country: string): Promise<HolidayRegion[]>;
  /** Restores the stored session and starts syncing. It does not wait for the network. */
  start(): Promise<void>;
  stop(): void;
}
