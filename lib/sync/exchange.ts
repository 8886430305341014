import { hasStatus } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';

import type { SyncOutcome } from './describeOutcome';
import type { LocalDatabase } from './localDatabase';
import { pullRows } from './pull';
import { pushChanges } from './push';

/** Pushes and pulls. `reportOutcome` is called once, also when a request fails. */
export async function exchangeChanges(
  api: ApiClient,
  database: LocalDatabase,
  reportOutcome: (outcome: SyncOutcome) => Promise<void>,
): Promise<void> {
  const outcome: SyncOutcome = { rejections: [], hasSupersededChanges: false };

  async function confirmChanges(): Promise<void> {
    const statuses = [...database.getState().statusByChangeId.values()];
    await pullRows(api, database);
    outcome.hasSupersededChanges = statuses.includes('superseded');
  }

  async function sendChanges(): Promise<void> {
    try {
      await pushChanges(api, database, (rejection) => outcome.rejections.push(rejection));
    } catch (error) {
      // A batch that the server cannot process must not hide the partner's edits.
      if (hasStatus(error, 400, 413, 500)) await confirmChanges();
      throw error;
    }
  }

  try {
    await sendChanges();
    await confirmChanges();
  } finally {
    await reportOutcome(outcome);
  }
}
