import { createI18n } from '@/lib/i18n';

import { createFormatter } from '../createFormatter';

function buildFormatter({ language = 'en', uses24HourClock = true } = {}) {
  return createFormatter({ t: createI18n(language).t, language, uses24HourClock });
}

test.each([
  ['en', 'Wed 10 March'],
  ['es', 'mié 10 de marzo'],
])('a date in %s reads "%s"', (language, expected) => {
  expect(buildFormatter({ language }).formatDate('2027-03-10')).toBe(expected);
});

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['11:00', '11:00\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['23:30', '11:30\u00a0PM'],
])('%s on a 12-hour clock reads "%s"', (time, expected) => {
  expect(buildFormatter({ uses24HourClock: false }).formatTime(time)).toBe(expected);
});

test.each([
  ['18:00', false, '6\u00a0PM'],
  ['18:30', false, '6:30\u00a0PM'],
  ['18:00', true, '18:00'],
])('compact %s with uses24HourClock %s reads "%s"', (time, uses24HourClock, expected) => {
  expect(buildFormatter({ uses24HourClock }).formatCompactTime(time)).toBe(expected);
});

test('weekday 7 is Sunday', () => {
  expect(buildFormatter().formatWeekday(7)).toBe('Sun');
});

test.each([
  [30, '30 min'],
  [480, '8 h'],
  [450, '7 h 30 min'],
])('%i minutes read "%s"', (minuteCount, expected) => {
  expect(buildFormatter().formatDuration(minuteCount)).toBe(expected);
});
