import type { TFunction } from 'i18next';

import { hasStatus } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { RejectedResult } from '@/lib/api/types';
import type { ServiceContext } from '@/lib/services';

import type { LocalDatabase } from './localDatabase';
import { pullRows } from './pull';
import { pushChanges } from './push';

function describeRejection({ code, message }: RejectedResult, t: TFunction): string {
  switch (code) {
    case 'forbidden':
      return t('sync.rejectionReasons.forbidden');
    case 'unknown_reference':
      return t('sync.rejectionReasons.unknownReference');
    case 'no_household':
      return t('sync.rejectionReasons.noHousehold');
    default:
      // Only the server's message names the field or the limit.
      return message;
  }
}

/** Pushes, pulls, and tells the user about each of their changes that did not hold. */
export async function exchangeChanges(
  { adapters, i18n }: ServiceContext,
  api: ApiClient,
  database: LocalDatabase,
): Promise<void> {
  function showRejections([first, ...others]: RejectedResult[]): void {
    if (!first) return;
    const text = i18n.t('sync.rejected', {
      count: others.length + 1,
      reason: describeRejection(first, i18n.t),
    });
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
