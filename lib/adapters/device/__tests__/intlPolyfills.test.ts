import { getOffset } from '@/lib/domain/zones';
import { createI18n } from '@/lib/i18n';

const nativeIntl = Intl;

// The polyfills write to the global Intl, so they get a copy that holds only what Hermes has.
beforeAll(() => {
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = nativeIntl;
  globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
  jest.requireActual('../intlPolyfills');
});

afterAll(() => {
  globalThis.Intl = nativeIntl;
});

test.each([
  ['UTC', '2027-07-01', 0],
  ['Europe/London', '2027-01-01', 0],
  ['Europe/Madrid', '2027-07-01', 120],
  ['Europe/Madrid', '2099-07-01', 120],
  ['America/St_Johns', '2027-01-01', -210],
  ['Asia/Calcutta', '2027-01-01', 330],
])('%s on %s is %i minutes ahead of UTC', (timeZone, date, expectedMinutes) => {
  expect(getOffset(timeZone, Date.parse(date))).toBe(expectedMinutes * 60_000);
});

test('Spanish plurals resolve', () => {
  const text = createI18n('es').t('sync.rejected', { count: 2, reason: '' });

  expect(text).toContain('2 cambios');
});
