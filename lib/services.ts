import type { i18n } from 'i18next';

import type { Adapters } from '@/lib/adapters/types';
import type { Edit } from '@/lib/domain/edits';
import type { User } from '@/lib/domain/rows';
import type { Stores } from '@/lib/stores/createStores';

export type OnboardingProfile = Pick<User, 'displayName' | 'colour' | 'timeZone' | 'country'>;

/** Operations that need a connection. Each rejects with an `ApiError`. */
export interface AccountService {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  createHousehold(profile: OnboardingProfile): Promise<void>;
  joinHousehold(inviteCode: string, profile: OnboardingProfile): Promise<void>;
  renewInviteCode(): Promise<void>;
  leaveHousehold(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Also succeeds offline. */
  signOut(): Promise<void>;
}

/** What the screens can read and do. */
export interface Services {
  adapters: Adapters;
  stores: Stores;
  i18n: i18n;
  account: AccountService;
  /**
   * Stores `edits` in the pending queue, updates the view and starts a sync. Rejects, leaving the
   * view unchanged, when the storage write fails.
   */
  commitEdits(edits: readonly Edit[]): Promise<void>;
  /** Pushes and pulls now. Failures are reported through the `syncStatus` store. */
  syncNow(): Promise<void>;
  /** Restores the stored session and starts syncing. */
  start(): Promise<void>;
  stop(): void;
}
