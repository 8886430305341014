import {
  ANA,
  ANA_MORNING,
  ANA_NIGHT,
  buildAssignment,
  buildEvent,
  buildViewWithShifts,
  LUIS,
  LUIS_LATE,
  parseInterval,
  parseLocal,
} from '@/dev/factories';

import { findSharedAvailability } from '../sharedAvailability';

const DATE = '2027-03-03';
const ANA_OFF = buildAssignment({ userId: ANA.id, date: DATE });
const LUIS_OFF = buildAssignment({ userId: LUIS.id, date: DATE });

function findAvailability(shifts, rows, time = '00:00') {
  return findSharedAvailability(buildViewWithShifts(shifts, rows), parseLocal(`${DATE} ${time}`));
}

test('a date that both have off is a day off and not a stretch', () => {
  expect(findAvailability([], { assignments: [ANA_OFF, LUIS_OFF] })).toMatchObject({
    daysOff: [DATE],
    stretches: [],
  });
});

test('a date spent partly asleep after a night shift is only a stretch', () => {
  const shifts = [[{ ...ANA_NIGHT, sleepMinutes: 420 }, '2027-03-02']];

  expect(findAvailability(shifts, { assignments: [ANA_OFF, LUIS_OFF] })).toMatchObject({
    daysOff: [],
    stretches: [parseInterval(`${DATE} 13:00`, `${DATE} 23:00`)],
  });
});

test('an all-day event takes the day off', () => {
  const event = buildEvent({
    allDay: true,
    start: `${DATE}T00:00:00Z`,
    end: '2027-03-04T00:00:00Z',
  });

  const { daysOff } = findAvailability([], { assignments: [ANA_OFF, LUIS_OFF], events: [event] });

  expect(daysOff).toEqual([]);
});

test('free time shorter than two hours is left out', () => {
  const { stretches } = findAvailability([[LUIS_LATE, DATE]], { assignments: [ANA_OFF] });

  expect(stretches).toMatchObject([parseInterval(`${DATE} 08:00`, `${DATE} 14:00`)]);
});

test("today's stretch starts at the next quarter of an hour", () => {
  const { stretches } = findAvailability(
    [[ANA_MORNING, DATE]],
    { assignments: [LUIS_OFF] },
    '18:05',
  );

  expect(stretches).toMatchObject([parseInterval(`${DATE} 18:15`, `${DATE} 23:00`)]);
});

test('a date on which shifts are missing is not offered', () => {
  expect(findAvailability([], { assignments: [ANA_OFF] })).toMatchObject({
    daysOff: [],
    stretches: [],
  });
});
