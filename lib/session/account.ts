import { createApiClient } from '@/lib/api/client';
import { clearHolidays } from '@/lib/holidays/holidayLoader';
import { getLanguage } from '@/lib/preferences/language';
import type { AccountService, ServiceContext } from '@/lib/services';

import type { Session } from './session';
import type { SessionManager } from './sessionManager';

export function createAccountService(
  context: ServiceContext,
  sessions: SessionManager,
): AccountService {
  const { adapters } = context;
  const anonymousApi = createApiClient(adapters);

  /** Runs `operation` on an empty queue, because a pending change belongs to one household. */
  async function changeMembership(
    operation: (session: Session, runSync: () => Promise<void>) => Promise<void>,
  ): Promise<void> {
    const session = await sessions.getSession();
    await session.coordinator.runExclusive(async (runSync) => {
      while (session.database.getState().queue.length > 0) await runSync();
      await operation(session, runSync);
    });
  }

  return {
    requestCode: (email) => anonymousApi.requestCode(email, getLanguage(context)),

    async verifyCode(email, code) {
      const session = await sessions.startSession(await anonymousApi.verifyCode(email, code));
      await session.coordinator.requestSync();
    },

    createHousehold: (profile) =>
      changeMembership(async ({ api }, runSync) => {
        await api.createHousehold(profile);
        await runSync();
      }),

    joinHousehold: (inviteCode, profile) =>
      changeMembership(async ({ api }, runSync) => {
        await api.joinHousehold(inviteCode, profile);
        await runSync();
      }),

    leaveHousehold: () =>
      changeMembership(async ({ api, database }) => {
        await api.leaveHousehold();
        await database.removeHousehold();
      }),

    async renewInviteCode() {
      const { api, coordinator } = await sessions.getSession();
      await api.renewInviteCode();
      await coordinator.runExclusive((runSync) => runSync());
    },

    async deleteAccount() {
      const { api, coordinator } = await sessions.getSession();
      // A concurrent sync would get a 401, which keeps the queue.
      await coordinator.runExclusive(async () => {
        await api.deleteAccount();
        await sessions.endSession({ keepsQueue: false });
      });
      await clearHolidays(context);
    },

    async signOut() {
      const session = await sessions.findSession();
      if (session === null) return;
      const api = createApiClient(adapters, { token: session.token });
      await sessions.endSession({ keepsQueue: true });
      // Offline, the token stays valid on the server, but the phone no longer holds it.
      await api.revokeToken().catch(() => undefined);
    },
  };
}
