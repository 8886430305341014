import { createI18n } from '@/lib/i18n';
import { StorageWriteError } from '@/lib/storage/records';

import { ApiError } from '../ApiError';
import { describeError } from '../describeError';

const { t } = createI18n('en');
const buildError = (status, code, retryAfterMs = null) =>
  new ApiError({ status, code, message: 'A technical message.', retryAfterMs });

test.each([
  [404, 'not_found', 'Code not found'],
  [409, 'full', 'Household already has two members'],
  [410, 'expired', 'Code expired'],
  [
    400,
    'limit_exceeded',
    'Together you have more events, care needs or caregivers than one household can hold. Delete some, then try again.',
  ],
  [null, 'network', "Can't reach Twoshift. Check your connection and try again."],
  [503, 'email_unavailable', "We can't send e-mail right now. Try again in a few minutes."],
  [502, 'unknown', 'Twoshift is having trouble right now. Try again in a moment.'],
])('status %s with code %s reads "%s"', (status, code, expectedText) => {
  expect(describeError(buildError(status, code), t)).toBe(expectedText);
});

test.each([
  [null, 'later'],
  [5_000, 'in a minute'],
  [601_000, 'in 11 minutes'],
  [7_300_000, 'in 3 hours'],
])('a 429 with a delay of %s ms says to try again %s', (retryAfterMs, expectedDelay) => {
  expect(describeError(buildError(429, 'throttled', retryAfterMs), t)).toBe(
    `Too many attempts. Try again ${expectedDelay}.`,
  );
});

test('a failed storage write asks to free up storage', () => {
  expect(describeError(new StorageWriteError(), t)).toContain('Free up some storage');
});

test('any other error hides its technical message', () => {
  expect(describeError(new TypeError('x is undefined'), t)).toBe(
    'Something went wrong. Please try again.',
  );
});

test('the sentence is in the language of t', () => {
  expect(describeError(buildError(410, 'expired'), createI18n('es').t)).toBe(
    'El código ha caducado',
  );
});
