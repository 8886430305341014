/** Holds one user's `LocalState`, and updates the storage and the stores from it. */
import isDeepEqual from 'fast-deep-equal';

import { describeError } from '@/lib/api/describeError';
import type { ChangeResult, SyncResponse } from '@/lib/api/types';
import type { User } from '@/lib/domain/rows';
import type { EditSource, ServiceContext } from '@/lib/services';
import { writeUser } from '@/lib/storage/credentialStorage';
import type { ViewUpdateCause } from '@/lib/stores/createStores';

import { buildChanges } from './changes';
import { type LocalState, publishState } from './localState';
import { createMutex } from './mutex';
import { createQueueStorage } from './queueStorage';
import { mergePull, type Replica } from './replica';
import { createReplicaCache } from './replicaCache';

export interface LocalDatabase {
  getState(): LocalState;
  /** Reads the replica and the queue, and publishes them. */
  load(): Promise<void>;
  commitEdits(source: EditSource): Promise<void>;
  /** Drops the rejected changes and marks the others as answered. */
  applyResults(results: readonly ChangeResult[]): Promise<void>;
  /** Merges the pulled rows and drops the answered changes, which the rows now include. */
  applyPull(response: SyncResponse): Promise<void>;
  /** Drops the replica of a household that the user has left. */
  removeHousehold(): Promise<void>;
  /** Stops publishing, waits for the writes in progress and deletes the stored replica. */
  close(options: { keepsQueue: boolean }): Promise<void>;
}

export function createLocalDatabase(context: ServiceContext, user: User): LocalDatabase {
  const { adapters, stores, i18n } = context;
  const replicaCache = createReplicaCache(adapters.storage, user.id);
  const queueStorage = createQueueStorage(adapters.storage, user.id);
  const runExclusive = createMutex();

  let state: LocalState = { user, replica: null, queue: [], statusByChangeId: new Map() };
  let storedUser = user;
  /** Changes that have left the queue, and stay in storage until a replica write succeeds. */
  let confirmedChangeIds: string[] = [];
  let hasCacheWriteFailed = false;
  let isClosed = false;

  function updateState(update: Partial<LocalState>, cause: ViewUpdateCause): void {
    state = { ...state, ...update };
    if (!isClosed) publishState(stores, state, cause);
  }

  /** A failure costs only offline use, so the rows stay on screen and the user is told once. */
  function storeConfirmedState(): Promise<void> {
    const { user: confirmedUser, replica } = state;
    return runExclusive(async () => {
      if (isClosed) return;
      try {
        if (!isDeepEqual(confirmedUser, storedUser))
          await writeUser(adapters.storage, confirmedUser);
        storedUser = confirmedUser;
        await (replica ? replicaCache.write(replica) : replicaCache.clear());
        await queueStorage.remove(confirmedChangeIds);
        confirmedChangeIds = [];
        hasCacheWriteFailed = false;
      } catch {
        if (!hasCacheWriteFailed) adapters.showToast({ text: i18n.t('sync.cacheWriteFailed') });
        hasCacheWriteFailed = true;
      }
    });
  }

  /** If this fails, the changes are sent after a restart, which loses nothing. */
  async function discardStoredChanges(changeIds: readonly string[]): Promise<void> {
    await queueStorage.remove(changeIds).catch(() => undefined);
  }

  function getPullCause(replica: Replica | null): ViewUpdateCause {
    return replica?.household.id === state.replica?.household.id ? 'pull' : 'firstPull';
  }

  async function appendEdits(source: EditSource): Promise<void> {
    const { view } = stores.replica.getState();
    if (view === null || state.replica === null) {
      throw new Error('commitEdits needs a signed-in member whose household has been loaded.');
    }
    const edits = typeof source === 'function' ? source(view) : source;
    const changes = buildChanges(edits, state.queue.at(-1), {
      view,
      now: adapters.clock.now(),
      cursor: state.replica.cursor,
      generateId: adapters.generateId,
    });
    try {
      await queueStorage.append(changes);
    } catch (error) {
      // On iOS, a failed write can leave some of its keys behind.
      await discardStoredChanges(changes.map(({ id }) => id));
      throw error;
    }
    updateState({ queue: [...state.queue, ...changes] }, 'localEdit');
  }

  return {
    getState: () => state,

    async load() {
      // AsyncStorage merges concurrent reads, so an unreadable shard would fail the queue's too.
      const { changes, unreadableIds } = await queueStorage.read();
      const replica = await replicaCache.read();
      const isCurrent = replica?.household.id === user.householdId;
      updateState({ replica: isCurrent ? replica : null, queue: changes }, 'cacheLoad');
      if (unreadableIds.length === 0) return;
      adapters.showToast({
        text: i18n.t('sync.unreadableChanges', { count: unreadableIds.length }),
      });
      await discardStoredChanges(unreadableIds);
    },

    async commitEdits(source) {
      try {
        await runExclusive(() => appendEdits(source));
      } catch (error) {
        adapters.showToast({ text: describeError(error, i18n.t) });
        throw error;
      }
    },

    async applyResults(results) {
      const statusByChangeId = new Map(state.statusByChangeId);
      const rejectedIds = new Set<string>();
      for (const { id, status } of results) {
        if (status === 'rejected') rejectedIds.add(id);
        else statusByChangeId.set(id, status);
      }
      const queue = state.queue.filter((change) => !rejectedIds.has(change.id));
      updateState({ queue, statusByChangeId }, 'rejection');
      await discardStoredChanges([...rejectedIds]);
    },

    async applyPull(response) {
      const replica = mergePull(state.replica, response, adapters.clock.now());
      const queue = state.queue.filter((change) => !state.statusByChangeId.has(change.id));
      confirmedChangeIds = [...confirmedChangeIds, ...state.statusByChangeId.keys()];
      updateState(
        { user: response.user, replica, queue, statusByChangeId: new Map() },
        getPullCause(replica),
      );
      await storeConfirmedState();
    },

    async removeHousehold() {
      updateState({ user: { ...state.user, householdId: null }, replica: null }, 'cleared');
      await storeConfirmedState();
    },

    close({ keepsQueue }) {
      isClosed = true;
      return runExclusive(async () => {
        await replicaCache.clear();
        if (!keepsQueue) await queueStorage.clear();
      });
    },
  };
}
