/** Connects the API client, the local database, the coordinator and the socket of one sign-in. */
import type { Unsubscribe } from '@/lib/adapters/types';
import { type ApiClient, createApiClient } from '@/lib/api/client';
import type { Credentials } from '@/lib/api/types';
import type { EditSource, ServiceContext } from '@/lib/services';

import { type Coordinator, createCoordinator } from './coordinator';
import { exchangeChanges } from './exchange';
import { subscribeToLiveUpdates } from './liveUpdates';
import { createLocalDatabase, type LocalDatabase } from './localDatabase';

export interface DeviceState {
  isConnected: boolean;
  /** True while the services are started and the app is on screen. */
  isActive: boolean;
}

export interface Session {
  token: string;
  api: ApiClient;
  database: LocalDatabase;
  coordinator: Coordinator;
  commitEdits(source: EditSource): Promise<void>;
  /** Polls, retries and listens to the socket only while the device is connected and active. */
  setDeviceState(deviceState: DeviceState): void;
  /** Stops all activity and discards the responses that are still on their way. */
  close(options: { keepsQueue: boolean }): Promise<void>;
}

export async function openSession(
  context: ServiceContext,
  { token, user }: Credentials,
  onUnauthorized: () => Promise<void>,
): Promise<Session> {
  const { adapters, stores } = context;
  const abortController = new AbortController();
  const api = createApiClient(adapters, { token, signal: abortController.signal, onUnauthorized });
  const database = createLocalDatabase(context, user);
  const coordinator = createCoordinator({
    clock: adapters.clock,
    exchangeChanges: () => exchangeChanges(context, api, database),
    setOffline,
  });
  let deviceState: DeviceState = { isConnected: true, isActive: false };
  let live: { householdId: string; unsubscribe: Unsubscribe } | null = null;

  const isRunning = () => deviceState.isConnected && deviceState.isActive;
  const requestSync = () => void coordinator.requestSync();

  function setOffline(isOffline: boolean): void {
    if (abortController.signal.aborted) return;
    stores.syncStatus.setState({ isOffline: isOffline || !deviceState.isConnected });
  }

  /** The server subscribes a socket to the household that its user has when it opens. */
  function updateLiveSubscription(): void {
    const householdId = isRunning() ? database.getState().replica?.household.id : undefined;
    if (householdId === live?.householdId) return;
    live?.unsubscribe();
    live = householdId
      ? { householdId, unsubscribe: subscribeToLiveUpdates(adapters, token, requestSync) }
      : null;
  }

  function setDeviceState(nextState: DeviceState): void {
    const wasRunning = isRunning();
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

    close(options) {
      abortController.abort();
      unsubscribeFromView();
      setDeviceState({ ...deviceState, isActive: false });
      return database.close(options);
    },
  };
}
