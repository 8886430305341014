import { buildView, parseInterval } from '@/dev/factories';
import { buildWordingContext } from '@/dev/factories/wording';

import { describeInterval, describeRelativeDate } from '../describeTime';

const context = buildWordingContext(buildView());

test.each([
  ['2027-03-03 22:00', '2027-03-04 06:00', '22:00–06:00'],
  ['2027-03-28 00:00', '2027-03-29 00:00', 'All day'],
  ['2027-03-03 07:00', '2027-03-04 07:00', 'Wed 07:00 – Thu 07:00'],
  ['2027-03-03 07:00', '2027-03-17 07:00', '3 Mar 07:00 – 17 Mar 07:00'],
])('the interval from %s to %s reads "%s"', (start, end, expected) => {
  expect(describeInterval(parseInterval(start, end), context)).toBe(expected);
});

test.each([
  ['2027-02-28', '3 days ago'],
  ['2027-03-02', 'yesterday'],
  ['2027-03-03', 'today'],
  ['2027-03-04', 'tomorrow'],
  ['2027-03-06', 'in 3 days'],
])('on 2027-03-03, %s reads "%s"', (date, expected) => {
  expect(describeRelativeDate(date, '2027-03-03', context.t)).toBe(expected);
});
