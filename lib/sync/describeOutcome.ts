import type { ParseKeys, TFunction } from 'i18next';

import type { PendingChange, RejectedResult } from '@/lib/api/types';

export interface Rejection {
  change: PendingChange;
  code: RejectedResult['code'];
}

/** What became of the user's changes in one sync, apart from those that were applied. */
export interface SyncOutcome {
  rejections: Rejection[];
  hasSupersededChanges: boolean;
}

/** A result's `message` is technical English, so users get a sentence for its code instead. */
const REASON_KEY_BY_CODE: Record<Rejection['code'], ParseKeys> = {
  invalid: 'sync.rejectionReasons.invalid',
  forbidden: 'sync.rejectionReasons.forbidden',
  unknown_reference: 'sync.rejectionReasons.unknownReference',
  limit_exceeded: 'sync.rejectionReasons.limitExceeded',
  no_household: 'sync.rejectionReasons.noHousehold',
};

function findRowName({ payload }: PendingChange): string | null {
  if ('title' in payload) return payload.title;
  if ('label' in payload) return payload.label;
  if ('caregiverName' in payload) return payload.caregiverName;
  return 'name' in payload ? payload.name : null;
}

function describeRejections(first: Rejection, count: number, t: TFunction): string {
  const reason = t(REASON_KEY_BY_CODE[first.code]);
  const name = findRowName(first.change);
  return count === 1 && name
    ? t('sync.rejectedRow', { name, reason })
    : t('sync.rejected', { count, reason });
}

/** Returns the sentences that tell the user which of their changes were not kept. */
export function describeOutcome(
  { rejections, hasSupersededChanges }: SyncOutcome,
  t: TFunction,
): string[] {
  const sentences = rejections[0] ? [describeRejections(rejections[0], rejections.length, t)] : [];
  return hasSupersededChanges ? [...sentences, t('sync.superseded')] : sentences;
}
