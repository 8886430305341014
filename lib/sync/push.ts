import { LIMITS } from '@/constants/limits';
import { hasStatus } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { ChangeResult, RejectedResult } from '@/lib/api/types';

import type { LocalDatabase } from './localDatabase';
import { listUnsentChanges } from './localState';

/** Sends the unsent changes in commit order, a batch at a time. */
export async function pushChanges(
  api: ApiClient,
  database: LocalDatabase,
  onRejected: (results: RejectedResult[]) => void,
): Promise<void> {
  let changes = listUnsentChanges(database.getState());
  let batchSize: number = LIMITS.batchSize;

  while (changes.length > 0) {
    const batch = changes.slice(0, batchSize);
    let results: ChangeResult[];
    try {
      results = await api.pushChanges(batch);
    } catch (error) {
      // Rows with long lists of excluded dates can exceed the limit on a request's size.
      if (!hasStatus(error, 413) || batch.length === 1) throw error;
      batchSize = Math.ceil(batch.length / 2);
      continue;
    }
    await database.applyResults(results);
    onRejected(results.filter((result) => result.status === 'rejected'));
    changes = changes.slice(batch.length);
  }
}
