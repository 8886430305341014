/** Connects the API client, the local database, the coordinator and the socket of one sign-in. */
import type { Unsubscribe } from '@/lib/adapters/types';
import { type ApiClient, createApiClient } from '@/lib/api/client';
import type { Credentials } from '@/lib/api/types';
import type { EditSource, ServiceContext } from '@/lib/services';
import { type Coordinator, createCoordinator } from '@/lib/sync/coordinator';
import { describeOutcome, type SyncOutcome } from '@/lib/sync/describeOutcome';
import { exchangeChanges } from '@/lib/sync/exchange';
import { subscribeToLiveUpdates } from '@/lib/sync/liveUpdates';
import { createLocalDatabase, type LocalDatabase } from '@/lib/sync/localDatabase';
import { createNotices } from '@/lib/sync/notices';

export interface DeviceState {
  isConnected: boolean;
  /** True while the services are started and the app is on screen. */
  isActive: boolean;
}

export const INITIAL_DEVICE_STATE: DeviceState = { isConnected: true, isActive: false };

export interface Session {
  token: string;
  api: ApiClient;
  database: LocalDatabase;
  coordinator: Coordinator;
  commitEdits(source: EditSource): Promise<void>;
  /** Polls, retries and listens to the socket only while the device is connected and active. */
  setDeviceState(deviceState: DeviceState): void;
  /** Stops all activity and discards the responses to requests in flight. */
  close(options: { keepsQueue: boolean }): Promise<void>;
}

export async function openSession(
  context: ServiceContext,
  { token, user }: Credentials,
  onUnauthorized: () => Promise<void>,
): Promise<Session> {
  const { adapters, stores, i18n } = context;
  const abortController = new AbortController();
  const api = createApiClient(adapters, { token, signal: abortController.signal, onUnauthorized });
  const database = createLocalDatabase(context, user);
  const { showNotices, storeNotices, clearNotices } = createNotices(adapters, user.id);
  const coordinator = createCoordinator({
    clock: adapters.clock,
    exchangeChanges: () => exchangeChanges(api, database, reportOutcome),
    setOffline,
  });
  let deviceState = INITIAL_DEVICE_STATE;
  let liveSubscription: { householdId: string; unsubscribe: Unsubscribe } | null = null;

  const isRunning = () => deviceState.isConnected && deviceState.isActive;
  const requestSync = () => void coordinator.requestSync();

  function setOffline(isOffline: boolean): void {
    if (abortController.signal.aborted) return;
    stores.syncStatus.setState({ isOffline: isOffline || !deviceState.isConnected });
  }

  async function reportOutcome(outcome: SyncOutcome): Promise<void> {
    const sentences = describeOutcome(outcome, i18n.t);
    if (sentences.length === 0) return;
    await (deviceState.isActive ? showNotices(sentences) : storeNotices(sentences));
  }

  /** The server subscribes a socket to the household that its user has when it opens. */
  function updateLiveSubscription(): void {
    const householdId = isRunning() ? database.getState().replica?.household.id : undefined;
    if (householdId === liveSubscription?.householdId) return;
    liveSubscription?.unsubscribe();
    liveSubscription = householdId
      ? { householdId, unsubscribe: subscribeToLiveUpdates(adapters, token, requestSync) }
      : null;
  }

  function setDeviceState(nextState: DeviceState): void {
    const wasRunning = isRunning();
    if (nextState.isActive && !deviceState.isActive) void showNotices();
    deviceState = nextState;
    if (!deviceState.isConnected) setOffline(true);
    if (isRunning() === wasRunning) return;
    coordinator.setTimersEnabled(isRunning());
    updateLiveSubscription();
    if (isRunning()) requestSync();
  }

  await database.load();
  const unsubscribeFromView = stores.replica.subscribe(updateLiveSubscription);

  return {
    token,
    api,
    database,
    coordinator,
    setDeviceState,

    async commitEdits(source) {
      await database.commitEdits(source);
      if (deviceState.isConnected) requestSync();
    },

    async close(options) {
      abortController.abort();
      unsubscribeFromView();
      setDeviceState({ ...deviceState, isActive: false });
      await database.close(options);
      if (!options.keepsQueue) await clearNotices();
    },
  };
}
