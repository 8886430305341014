import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { ServiceContext } from '@/lib/services';
import { readRecord, removeRecords, type Validator, writeRecords } from '@/lib/storage/records';
import type { Alert } from '@/lib/stores/createStores';

const ALERTS_KEY = 'alerts';

const alertsSchema: Validator<Alert[]> = z.array(
  z.object({
    category: z.enum(['reminders', 'conflicts', 'partnerChanges']),
    refId: z.string(),
    date: z.iso.date(),
    dueAt: z.number(),
    deliverAt: z.number(),
    isRead: z.boolean(),
  }),
);

interface AlertStorage {
  /** Returns the alerts of the `notifications` store, which the first call fills from storage. */
  load(): Promise<readonly Alert[]>;
  /** Updates the store at once, and then the storage. */
  save(alerts: readonly Alert[]): Promise<void>;
}

export function createAlertStorage({ adapters, stores }: ServiceContext): AlertStorage {
  let firstLoad: Promise<void> | undefined;

  async function readStoredAlerts(): Promise<void> {
    const alerts = await readRecord(adapters.storage, ALERTS_KEY, alertsSchema);
    if (alerts) stores.notifications.setState({ alerts });
  }

  async function load(): Promise<readonly Alert[]> {
    await (firstLoad ??= readStoredAlerts());
    return stores.notifications.getState().alerts;
  }

  return {
    load,
    async save(alerts) {
      if (isDeepEqual(alerts, stores.notifications.getState().alerts)) return;
      stores.notifications.setState({ alerts });
      if (alerts.length === 0) await removeRecords(adapters.storage, [ALERTS_KEY]);
      else await writeRecords(adapters.storage, [[ALERTS_KEY, alerts]]);
    },
  };
}
