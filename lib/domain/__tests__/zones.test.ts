import { tzOffset } from '@date-fns/tz';

import { HOUR_MS, MINUTE_MS } from '../dates';
import { getDuration } from '../intervals';
import { getDayInterval, getOffset, toInstant, toLocalDate } from '../zones';

test('a nonexistent time moves forward by the gap', () => {
  expect(toInstant('2027-03-28', '02:30', 'Europe/Madrid')).toBe(Date.parse('2027-03-28T01:30Z'));
});

test('an ambiguous time is its first instant', () => {
  expect(toInstant('2027-10-31', '02:30', 'Europe/Madrid')).toBe(Date.parse('2027-10-31T00:30Z'));
});

test('the date at 23:30 in Toronto is the local one', () => {
  expect(toLocalDate(Date.parse('2027-01-15T04:30Z'), 'America/Toronto')).toBe('2027-01-14');
});

test('an unknown time zone throws', () => {
  expect(() => toLocalDate(0, 'Mars/Olympus')).toThrow(RangeError);
});

test.each([
  ['Europe/Madrid', '2027-03-28', 23],
  ['Europe/Madrid', '2027-10-31', 25],
  ['America/Santiago', '2027-09-05', 23],
  ['Australia/Lord_Howe', '2027-10-03', 23.5],
])('in %s, %s lasts %d hours', (timeZone, date, hourCount) => {
  expect(getDuration(getDayInterval(date, timeZone))).toBe(hourCount * HOUR_MS);
});

test('cached offsets equal uncached ones at every minute around a clock change', () => {
  const start = Date.parse('2027-03-27T00:00Z');
  const instants = Array.from({ length: 3 * 1440 }, (_, minute) => start + minute * MINUTE_MS);

  expect(instants.map((instant) => getOffset('Europe/Madrid', instant))).toEqual(
    instants.map((instant) => tzOffset('Europe/Madrid', new Date(instant)) * MINUTE_MS),
  );
});
