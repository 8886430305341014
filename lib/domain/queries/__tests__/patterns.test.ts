import { buildPattern, buildView, LUIS } from '@/dev/factories';

import { findEndingPattern } from '../patterns';

const pattern = buildPattern({ appliedStartDate: '2027-01-01', appliedEndDate: '2027-03-31' });

test.each([
  ['2027-02-28', null],
  ['2027-03-01', pattern],
  ['2027-03-31', pattern],
  ['2027-04-01', null],
])('a pattern is offered only in its last 30 days: %s', (today, expected) => {
  expect(findEndingPattern(buildView({ patterns: [pattern] }), today)).toBe(expected);
});

test('a pattern that another one outlasts is not offered', () => {
  const successor = buildPattern({ appliedStartDate: '2027-04-01', appliedEndDate: '2027-12-31' });

  expect(findEndingPattern(buildView({ patterns: [pattern, successor] }), '2027-03-15')).toBeNull();
});

test("the partner's pattern is not offered", () => {
  const view = buildView({ patterns: [{ ...pattern, ownerId: LUIS.id }] });

  expect(findEndingPattern(view, '2027-03-15')).toBeNull();
});
