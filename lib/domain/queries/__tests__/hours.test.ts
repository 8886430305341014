import {
  ANA,
  ANA_MORNING,
  ANA_NIGHT,
  buildShiftType,
  buildViewWithShifts,
  LUIS_LATE,
} from '@/dev/factories';

import { summarizeHours } from '../hours';

function summarizeShifts(shifts) {
  return summarizeHours(buildViewWithShifts(shifts), ANA, shifts[0][1]);
}

test.each([
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])('a night shift across the clock change of %s counts %i hours', (date, hourCount) => {
  expect(summarizeShifts([[ANA_NIGHT, date]]).workedMinutes).toBe(hourCount * 60);
});

test('travel and sleep are not worked time', () => {
  const night = { ...ANA_NIGHT, travelMinutes: 30, sleepMinutes: 420 };

  expect(summarizeShifts([[night, '2027-03-03']]).workedMinutes).toBe(8 * 60);
});

test('a shift counts in full in the month in which it starts', () => {
  expect(summarizeShifts([[ANA_NIGHT, '2027-03-31']]).workedMinutes).toBe(8 * 60);
});

test.each([
  ['22:00', '06:00', 1],
  ['00:00', '08:00', 1],
  ['07:00', '07:00', 1],
  ['16:00', '00:30', 0],
])('%s to %s counts as %i nights', (start, end, nightCount) => {
  expect(summarizeShifts([[buildShiftType({ start, end }), '2027-03-03']]).nightCount).toBe(
    nightCount,
  );
});

test('Saturdays and Sundays are weekend days', () => {
  const shifts = ['2027-03-05', '2027-03-06', '2027-03-07'].map((date) => [ANA_MORNING, date]);

  expect(summarizeShifts(shifts).weekendDayCount).toBe(2);
});

test("the counts by type cover only the member's own shifts", () => {
  const { byShiftType } = summarizeShifts([
    [ANA_NIGHT, '2027-03-01'],
    [ANA_NIGHT, '2027-03-02'],
    [ANA_MORNING, '2027-03-05'],
    [LUIS_LATE, '2027-03-05'],
  ]);

  expect(byShiftType).toEqual([
    { shiftType: ANA_MORNING, shiftCount: 1, workedMinutes: 7 * 60 },
    { shiftType: ANA_NIGHT, shiftCount: 2, workedMinutes: 16 * 60 },
  ]);
});
