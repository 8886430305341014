import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { ServiceContext } from '@/lib/services';
import { readRecord, type Validator, writeList } from '@/lib/storage/records';
import type { Alert } from '@/lib/stores/createStores';

import { raisedAlertSchema } from './alerts';

const ALERTS_KEY = 'alerts';

const alertsSchema: Validator<Alert[]> = z.array(
  raisedAlertSchema.extend({ deliverAt: z.number() }),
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
      await writeList(adapters.storage, ALERTS_KEY, alerts);
    },
  };
}
