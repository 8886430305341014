/** Opens and closes the current session, one transition at a time. */
import type { Credentials } from '@/lib/api/types';
import type { ServiceContext } from '@/lib/services';
import {
  clearCredentials,
  readCredentials,
  writeCredentials,
} from '@/lib/storage/credentialStorage';
import { publishSignedOut } from '@/lib/sync/localState';
import { createMutex } from '@/lib/sync/mutex';

import { type DeviceState, INITIAL_DEVICE_STATE, openSession, type Session } from './session';

export interface SessionManager {
  /** Returns the open session, or null, once the transitions in progress have finished. */
  findSession(): Promise<Session | null>;
  getSession(): Promise<Session>;
  /** Opens the stored session, if there is one and none is open. */
  restoreSession(): Promise<void>;
  startSession(credentials: Credentials): Promise<Session>;
  endSession(options: { keepsQueue: boolean }): Promise<void>;
  updateDeviceState(update: Partial<DeviceState>): void;
}

export function createSessionManager(context: ServiceContext): SessionManager {
  const { adapters, stores, i18n } = context;
  const runExclusive = createMutex();
  let session: Session | null = null;
  let deviceState = INITIAL_DEVICE_STATE;

  async function handleUnauthorized(): Promise<void> {
    await endSession({ keepsQueue: true });
    adapters.showToast({ text: i18n.t('api.sessionEnded') });
  }

  async function activateSession(credentials: Credentials): Promise<Session> {
    session = await openSession(context, credentials, handleUnauthorized);
    session.setDeviceState(deviceState);
    return session;
  }

  async function closeSession(options: { keepsQueue: boolean }): Promise<void> {
    if (session === null) return;
    const closing = session.close(options);
    session = null;
    publishSignedOut(stores);
    await closing.finally(() => clearCredentials(adapters));
  }

  const endSession = (options: { keepsQueue: boolean }) =>
    runExclusive(() => closeSession(options));
  const findSession = () => runExclusive(async () => session);

  return {
    findSession,
    endSession,

    async getSession() {
      const currentSession = await findSession();
      if (currentSession === null) throw new Error('The operation needs a signed-in user.');
      return currentSession;
    },

    restoreSession: () =>
      runExclusive(async () => {
        if (session !== null) return;
        try {
          const credentials = await readCredentials(adapters);
          if (credentials) await activateSession(credentials);
        } catch {
          // Nothing is deleted, so the session returns when the storage is readable again.
          adapters.showToast({ text: i18n.t('sync.storageReadFailed') });
        }
        if (stores.session.getState().status === 'restoring') publishSignedOut(stores);
      }),

    startSession: (credentials) =>
      runExclusive(async () => {
        await closeSession({ keepsQueue: true });
        await writeCredentials(adapters, credentials);
        return activateSession(credentials);
      }),

    updateDeviceState(update) {
      deviceState = { ...deviceState, ...update };
      session?.setDeviceState(deviceState);
    },
  };
}
