import { toInstant, toLocalDate } from '../zones';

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
