import type { ParseKeys, TFunction } from 'i18next';

import { MINUTE_MS } from '@/lib/domain/dates';
import { StorageWriteError } from '@/lib/storage/records';

import { ApiError } from './ApiError';

const MESSAGE_KEY_BY_CODE = new Map<string, ParseKeys>([
  ['network', 'api.network'],
  ['invalid_code', 'api.invalidCode'],
  ['email_unavailable', 'api.emailUnavailable'],
  ['not_found', 'api.codeNotFound'],
  ['full', 'api.householdFull'],
  ['expired', 'api.codeExpired'],
  ['already_member', 'api.alreadyMember'],
  ['limit_exceeded', 'api.joinLimitExceeded'],
]);

/** Returns the sentence that tells a user why an operation of `Services` failed. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof StorageWriteError) return t('sync.storageWriteFailed');
  if (!(error instanceof ApiError)) return t('api.unexpected');

  const messageKey = MESSAGE_KEY_BY_CODE.get(error.code);
  if (messageKey) return t(messageKey);
  if (error.status === 400) return t('api.invalidRequest');
  if (error.status === 401) return t('api.sessionEnded');
  if (error.status !== 429) return t('api.serverError');
  if (error.retryAfterMs === null) return t('api.rateLimited');

  const minuteCount = Math.max(1, Math.ceil(error.retryAfterMs / MINUTE_MS));
  return minuteCount <= 60
    ? t('api.rateLimitedMinutes', { count: minuteCount })
    : t('api.rateLimitedHours', { count: Math.ceil(minuteCount / 60) });
}
