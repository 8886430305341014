import {
  ANA_MORNING,
  buildAssignment,
  buildEvent,
  buildView,
  buildViewWithShifts,
  LUIS,
  LUIS_LATE,
  parseLocal,
} from '@/dev/factories';
import { buildWordingContext } from '@/dev/factories/wording';
import { getMonthRange, getWeekRange } from '@/lib/domain/dates';

import { describePeriod, formatPeriodTitle } from '../describePeriod';

const MARCH = { mode: 'month', range: getMonthRange('2027-03-01') };

function buildWeek(date) {
  return { mode: 'week', range: getWeekRange(date, 1) };
}

function describeOn(today, period, view) {
  return describePeriod(period, parseLocal(`${today} 09:00`), buildWordingContext(view));
}

test.each([
  ['March 2027', MARCH],
  ['8–14 March', buildWeek('2027-03-10')],
  ['28 Dec – 3 Jan', buildWeek('2027-01-03')],
])('a period is titled "%s"', (expectedTitle, period) => {
  const { formatter } = buildWordingContext(buildView());

  expect(formatPeriodTitle(period, formatter)).toBe(expectedTitle);
});

describe('the tagline', () => {
  const viewWithConflict = buildViewWithShifts(
    [
      [ANA_MORNING, '2027-03-03'],
      [ANA_MORNING, '2027-03-04'],
      [LUIS_LATE, '2027-03-04'],
    ],
    { events: [buildEvent()] },
  );
  const viewWithDayOff = buildView({
    assignments: [buildAssignment(), buildAssignment({ userId: LUIS.id })],
  });

  test('counts the open conflicts', () => {
    expect(describeOn('2027-03-01', MARCH, viewWithConflict)).toBe('1 thing to sort out');
  });

  test('ignores the conflicts of past dates', () => {
    expect(describeOn('2027-03-04', MARCH, viewWithConflict)).toBe('nothing to sort out');
  });

  test.each([
    ['free together on 3 March', '2027-03-01', MARCH],
    ['free together on Wednesday', '2027-03-01', buildWeek('2027-03-01')],
    ['free together today', '2027-03-03', MARCH],
  ])('names the next shared day off as "%s"', (expectedTagline, today, period) => {
    expect(describeOn(today, period, viewWithDayOff)).toBe(expectedTagline);
  });

  test('does not reassure while shifts are missing', () => {
    expect(describeOn('2027-03-01', MARCH, buildView())).toBe('shifts still to add');
  });

  test('gives the year of a week in another year', () => {
    expect(describeOn('2027-03-01', buildWeek('2026-03-10'), buildView())).toBe(
      'looking back · 2026',
    );
  });

  test('marks a period that is over', () => {
    expect(describeOn('2027-04-01', MARCH, viewWithConflict)).toBe('looking back');
  });
});
