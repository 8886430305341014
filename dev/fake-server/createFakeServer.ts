import { buildUser, buildView, createId, type ViewRows } from '@/dev/factories';
import type { Unsubscribe } from '@/lib/adapters/types';
import type { ChangeResult, Credentials } from '@/lib/api/types';
import type { Edit } from '@/lib/domain/edits';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { User } from '@/lib/domain/rows';
import type { Instant } from '@/lib/domain/zones';
import { buildChanges } from '@/lib/sync/changes';
import { TABLE_NAMES } from '@/lib/sync/tables';

import { findTokenUser, issueCredentials, normalizeEmail } from './accounts';
import { applyChanges } from './changes';
import { recomputeConflicts } from './conflicts';
import {
  createDatabase,
  type Database,
  findHousehold,
  formatInstant,
  getHousehold,
  getUser,
  readView,
  writeRow,
} from './database';
import { type FakeRequest, type FakeResponse, routeRequest } from './routes';

interface LiveListener {
  onChange(): void;
  onClose(): void;
}

/** An in-memory implementation of the API, with direct access for arranging and reading state. */
export interface FakeServer {
  handleRequest(request: FakeRequest): FakeResponse;
  /** The server's end of an authenticated `/live` socket. It reports one change at once. */
  subscribe(token: string, listener: LiveListener): Unsubscribe;
  /** Stores the household of `buildView(rows)`. A member's address is `<name>@example.com`. */
  seedHousehold(rows?: ViewRows): void;
  seedUser(user: User): void;
  issueCredentials(userId: string): Credentials;
  revokeTokens(userId: string): void;
  /** Returns the sign-in code that was last e-mailed to `email`. */
  getSignInCode(email: string): string;
  /** Returns what the server holds for the household of `userId`. */
  getView(userId: string): HouseholdView;
  findUser(userId: string): User | undefined;
  /** Applies `edits` as if another phone of `userId` had sent them just now. */
  commitEdits(userId: string, edits: readonly Edit[]): ChangeResult[];
}

export function createFakeServer(clock: Database['clock']): FakeServer {
  const database = createDatabase(clock);
  const subscriptions = new Set<() => void>();

  function notifySubscribers(): void {
    subscriptions.forEach((notifyListener) => notifyListener());
  }

  function findTokenHousehold(token: string) {
    const user = findTokenUser(database, token);
    return user && findHousehold(database, user);
  }

  return {
    handleRequest(request) {
      const response = routeRequest(database, request);
      notifySubscribers();
      return response;
    },

    subscribe(token, { onChange, onClose }) {
      const household = findTokenHousehold(token);
      let notifiedAt: Instant | undefined;
      function notifyListener(): void {
        if (!household || household !== findTokenHousehold(token)) {
          subscriptions.delete(notifyListener);
          onClose();
        } else if (household.syncedAt !== notifiedAt) {
          notifiedAt = household.syncedAt;
          onChange();
        }
      }
      subscriptions.add(notifyListener);
      notifyListener();
      return () => subscriptions.delete(notifyListener);
    },

    seedHousehold(rows) {
      const view = buildView(rows);
      const household = { row: view.household, syncedAt: clock.now(), membershipChangedAt: 0 };
      database.households.set(view.household.id, household);
      for (const member of view.members) {
        const authSubject = `${member.displayName.toLowerCase()}@example.com`;
        const user =
          rows?.user?.id === member.id ? rows.user : buildUser({ ...member, authSubject });
        database.users.set(user.id, { ...user, householdId: view.household.id });
      }
      for (const name of TABLE_NAMES) {
        view[name].forEach((row) => writeRow(database, household, name, row));
      }
      recomputeConflicts(database, household);
    },

    seedUser: (user) => void database.users.set(user.id, user),
    issueCredentials: (userId) => issueCredentials(database, getUser(database, userId)),

    revokeTokens(userId) {
      for (const [token, tokenUserId] of database.userIdByToken) {
        if (tokenUserId === userId) database.userIdByToken.delete(token);
      }
      notifySubscribers();
    },

    getSignInCode(email) {
      const signIn = database.signInByEmail.get(normalizeEmail(email));
      if (!signIn) throw new Error(`No unused sign-in code was sent to "${email}".`);
      return signIn.code;
    },

    getView: (userId) => readView(database, userId),
    findUser: (userId) => database.users.get(userId),

    commitEdits(userId, edits) {
      const user = getUser(database, userId);
      const changes = buildChanges(edits, undefined, {
        view: readView(database, userId),
        now: clock.now(),
        cursor: formatInstant(getHousehold(database, user).syncedAt),
        generateId: createId,
      });
      const results = applyChanges(database, user, changes);
      notifySubscribers();
      return results;
    },
  };
}
