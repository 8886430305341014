import {
  ANA,
  ANA_LATE,
  ANA_MORNING,
  buildAssignment,
  buildCaregiverWindow,
  buildCareNeed,
  buildEvent,
  buildViewWithShifts,
  LUIS,
  LUIS_LATE,
} from '@/dev/factories';
import { buildWordingContext } from '@/dev/factories/wording';

import { describeDayOutlook } from '../describeDayOutlook';

const DATE = '2027-03-03';
const careNeeds = [buildCareNeed()];

function describeToday(shiftTypes, rows = {}) {
  const shifts = shiftTypes.map((shiftType) => [shiftType, DATE]);
  const context = buildWordingContext(buildViewWithShifts(shifts, rows));
  const { title, details } = describeDayOutlook(DATE, 'today', context);
  return [title, ...details];
}

describe('a date with a care need', () => {
  test('names the partner who is free', () => {
    const assignments = [buildAssignment({ userId: LUIS.id })];

    expect(describeToday([ANA_LATE], { careNeeds, assignments })).toEqual([
      'Today is covered',
      'Luis is free 15:00–20:00',
      'You work 14:00–22:00',
    ]);
  });

  test('addresses the viewer who is free', () => {
    const assignments = [buildAssignment()];

    expect(describeToday([LUIS_LATE], { careNeeds, assignments })).toEqual([
      'Today is covered',
      'You can cover 15:00–20:00',
      "You're off",
    ]);
  });

  test('names the caregiver', () => {
    const caregiverWindows = [buildCaregiverWindow()];

    expect(describeToday([ANA_LATE, LUIS_LATE], { careNeeds, caregiverWindows })).toContain(
      'Grandma covers 15:00–20:00',
    );
  });

  test('gives the times of its gap', () => {
    const caregiverWindows = [buildCaregiverWindow({ end: '17:00' })];

    expect(describeToday([ANA_LATE, LUIS_LATE], { careNeeds, caregiverWindows })).toEqual([
      'Today needs someone',
      'Nobody is free 17:00–20:00',
      'You work 14:00–22:00',
    ]);
  });

  test('says once that both members lack shifts', () => {
    expect(describeToday([], { careNeeds })).toEqual([
      'Today is covered so far',
      'Neither of you has shifts in yet',
    ]);
  });

  test('says whose shifts are missing', () => {
    expect(describeToday([ANA_LATE], { careNeeds })).toEqual([
      'Today is covered so far',
      "Luis's shifts aren't in yet",
      'You work 14:00–22:00',
    ]);
  });
});

describe('a date without a care need', () => {
  test("gives both members' hours", () => {
    expect(describeToday([ANA_MORNING, LUIS_LATE])).toEqual([
      'You work today',
      'Morning 08:00–15:00',
      'Luis works 14:00–22:00',
    ]);
  });

  test("gives the partner's hours in the viewer's zone", () => {
    const members = [ANA, { ...LUIS, timeZone: 'Europe/Lisbon' }];

    expect(describeToday([LUIS_LATE], { members })).toContain('Luis works 15:00–23:00');
  });

  test('tells a sole member who is off nothing about a partner', () => {
    const rows = { members: [ANA], assignments: [buildAssignment()] };

    expect(describeToday([], rows)).toEqual(["You're off today"]);
  });

  test('does not call a date without shifts a day off', () => {
    expect(describeToday([], { members: [ANA] })).toEqual(['No shift entered for today']);
  });

  test('counts its other conflicts', () => {
    expect(describeToday([ANA_MORNING], { events: [buildEvent()] })).toContain(
      '1 conflict to sort out',
    );
  });
});
