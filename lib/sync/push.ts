import { LIMITS } from '@/constants/limits';
import { hasStatus } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { ChangeResult } from '@/lib/api/types';

import type { Rejection } from './describeOutcome';
import type { LocalDatabase } from './localDatabase';
import { listUnsentChanges } from './localState';

/** Sends the unsent changes in commit order, a batch at a time. */
export async function pushChanges(
  api: ApiClient,
  database: LocalDatabase,
  onRejected: (rejection: Rejection) => void,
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
    batch.forEach((change, index) => {
      const result = results[index];
      if (result?.status === 'rejected') onRejected({ change, code: result.code });
    });
    changes = changes.slice(batch.length);
  }
}
