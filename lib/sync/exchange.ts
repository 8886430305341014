import { hasStatus } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { ChangeResult } from '@/lib/api/types';
import type { ServiceContext } from '@/lib/services';

import type { LocalDatabase } from './localDatabase';
import { pullRows } from './pull';
import { pushChanges } from './push';

/** Pushes, pulls, and tells the user about each of their changes that did not hold. */
export async function exchangeChanges(
  { adapters, i18n }: ServiceContext,
  api: ApiClient,
  database: LocalDatabase,
): Promise<void> {
  function showRejections([first, ...others]: ChangeResult[]): void {
    if (!first) return;
    const text = i18n.t('sync.rejected', { count: others.length + 1, reason: first.message });
    adapters.showToast({ text });
  }
  const showSuperseded = () => adapters.showToast({ text: i18n.t('sync.superseded') });

  try {
    await pushChanges(api, database, showRejections);
  } catch (error) {
    // A batch that the server cannot process must not hide the partner's edits.
    if (hasStatus(error, 400, 413, 500)) await pullRows(api, database, showSuperseded);
    throw error;
  }
  await pullRows(api, database, showSuperseded);
}
