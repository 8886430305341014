/**
 * What has been raised since the last reconciliation. It is stored too: once a pull is cached, the
 * next process has no earlier view from which to detect its alerts.
 */
import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { Adapters } from '@/lib/adapters/types';
import type { Instant } from '@/lib/domain/zones';
import { readRecord, writeList } from '@/lib/storage/records';
import type { ReplicaState } from '@/lib/stores/createStores';

import { type RaisedAlert, raisedAlertSchema } from './alerts';
import { detectAlerts, type ViewUpdate } from './detectAlerts';

const BACKLOG_KEY = 'alertBacklog';

const backlogSchema = z.array(raisedAlertSchema);

interface AlertBacklog {
  addUpdate(state: ReplicaState, previous: ReplicaState): void;
  /** Reads what an earlier process left, on the first call. */
  load(): Promise<void>;
  /** Returns the raised alerts, and a function that removes them but not later ones. */
  peek(now: Instant): { raisedAlerts: RaisedAlert[]; removeAlerts(): void };
  save(): Promise<void>;
  clear(): Promise<void>;
}

export function createAlertBacklog({ storage, clock }: Adapters): AlertBacklog {
  let updates: ViewUpdate[] = [];
  let restoredAlerts: RaisedAlert[] = [];
  let storedAlerts: RaisedAlert[] = [];
  let firstLoad: Promise<void> | undefined;

  async function readStoredAlerts(): Promise<void> {
    storedAlerts = (await readRecord(storage, BACKLOG_KEY, backlogSchema)) ?? [];
    restoredAlerts = storedAlerts;
  }

  const load = () => (firstLoad ??= readStoredAlerts());
  const listAlerts = (now: Instant) => [...restoredAlerts, ...detectAlerts(updates, now)];

  async function save(): Promise<void> {
    await load();
    // By the next launch, the event of an overdue reminder has probably started.
    const alerts = listAlerts(clock.now()).filter(({ category }) => category !== 'reminders');
    if (isDeepEqual(alerts, storedAlerts)) return;
    await writeList(storage, BACKLOG_KEY, alerts);
    storedAlerts = alerts;
  }

  return {
    load,
    save,

    addUpdate({ view: after, cause }, { view: before }) {
      const isChange = before && after && cause !== 'firstPull';
      updates = isChange ? [...updates, { before, after, isPull: cause === 'pull' }] : [];
    },

    peek(now) {
      const peekedUpdates = updates;
      return {
        raisedAlerts: listAlerts(now),
        removeAlerts() {
          restoredAlerts = [];
          updates = updates.filter((update) => !peekedUpdates.includes(update));
        },
      };
    },

    async clear() {
      await load();
      restoredAlerts = [];
      await save();
    },
  };
}
