import {
  ANA,
  ANA_LATE,
  ANA_MORNING,
  buildAssignment,
  buildCaregiverWindow,
  buildCareNeed,
  buildViewWithShifts,
  LUIS,
  LUIS_LATE,
  parseInterval,
} from '@/dev/factories';

import { summarizeDay } from '../daySummary';

const DATE = '2027-03-03';

function summarizeShifts(shiftTypes, rows) {
  const shifts = shiftTypes.map((shiftType) => [shiftType, DATE]);
  return summarizeDay(buildViewWithShifts(shifts, { careNeeds: [buildCareNeed()], ...rows }), DATE);
}

function parseTimes(start, end) {
  return parseInterval(`${DATE} ${start}`, `${DATE} ${end}`);
}

test('the member who is free covers the whole period', () => {
  expect(summarizeShifts([ANA_MORNING, LUIS_LATE]).covers).toEqual([
    { kind: 'member', member: ANA, ...parseTimes('15:00', '20:00') },
  ]);
});

test('a caregiver hands over to the member who comes home', () => {
  const caregiverWindows = [buildCaregiverWindow({ end: '17:00' })];

  const { covers } = summarizeShifts([{ ...ANA_LATE, end: '17:00' }, LUIS_LATE], {
    caregiverWindows,
  });

  expect(covers).toEqual([
    { kind: 'caregiver', caregiverName: 'Grandma', ...parseTimes('15:00', '17:00') },
    { kind: 'member', member: ANA, ...parseTimes('17:00', '20:00') },
  ]);
});

test('a member known to be off is preferred to one whose shifts are missing', () => {
  const { covers } = summarizeShifts([], { assignments: [buildAssignment({ userId: LUIS.id })] });

  expect(covers).toMatchObject([{ member: LUIS }]);
});

test('a provisional day names whose shifts are missing', () => {
  expect(summarizeShifts([ANA_LATE])).toMatchObject({
    coverage: 'provisional',
    membersWithMissingShifts: [LUIS],
  });
});

test('an uncovered day lists its gap', () => {
  expect(summarizeShifts([ANA_LATE, LUIS_LATE]).gaps).toMatchObject([parseTimes('15:00', '20:00')]);
});
