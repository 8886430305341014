import type { ApiClient } from '@/lib/api/client';

import type { LocalDatabase } from './localDatabase';

/** Fetches the rows written since the replica's cursor, or all of them without a replica. */
export async function pullRows(api: ApiClient, database: LocalDatabase): Promise<void> {
  const { replica } = database.getState();
  let response = await api.pullRows(replica?.cursor);
  // A cursor means nothing in another household.
  if (!response.isSnapshot && response.household?.id !== replica?.household.id) {
    response = await api.pullRows();
  }
  await database.applyPull(response);
}
