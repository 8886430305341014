import * as fc from 'fast-check';

import {
  ANA,
  buildCaregiverWindow,
  buildCareNeed,
  buildEvent,
  buildHousehold,
  buildShift,
  buildShiftType,
  buildView,
  LUIS,
} from '@/dev/factories';

import { addDays, createRange, fromMinuteOfDay, listDates, MINUTE_MS } from '../../dates';
import { toIsoInstant } from '../../zones';
import { detectConflicts } from '../detection';

import { DAY, listBrokenRules } from './minuteModel';

/** A Monday. A block of the interval index ends during its week. */
const FIRST_DATE = '2027-03-15';
const DAY_COUNT = 5;
const FIRST_INSTANT = Date.parse(FIRST_DATE);
const MEMBERS = [ANA, LUIS].map((member) => ({ ...member, timeZone: 'UTC' }));

/** Whole hours make boundaries coincide; the rest exercise single minutes. */
function generateMinutes(min, max) {
  const hours = fc.integer({ min: Math.ceil(min / 60), max: Math.floor(max / 60) });
  return fc.oneof(
    hours.map((hour) => hour * 60),
    fc.integer({ min, max }),
  );
}

function addIds(prefix) {
  return (items) => items.map((item, index) => ({ ...item, id: `${prefix}-${index}` }));
}

const member = fc.constantFrom(0, 1);
const period = { start: generateMinutes(0, DAY - 1), end: generateMinutes(0, DAY - 1) };
const shift = fc.record({
  ...period,
  member,
  day: fc.integer({ min: -2, max: DAY_COUNT }),
  travel: generateMinutes(0, 180),
  sleep: generateMinutes(0, 720),
});
const event = fc.record({
  creator: member,
  start: generateMinutes(-DAY, DAY_COUNT * DAY),
  duration: generateMinutes(1, 300),
  isDaily: fc.boolean(),
  requires: fc.constantFrom('me', 'partner', 'both', 'either', 'none'),
  providesChildcare: fc.boolean(),
});
const window = fc.record({ ...period, weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]) });
const models = fc.record({
  shifts: fc
    .uniqueArray(shift, { selector: (item) => `${item.member}|${item.day}`, minLength: 3 })
    .map(addIds('shift')),
  events: fc.array(event, { maxLength: 5 }).map(addIds('event')),
  careNeeds: fc.array(window, { maxLength: 2 }).map(addIds('need')),
  caregivers: fc.array(window, { maxLength: 1 }),
});

function formatPeriod({ start, end }) {
  return { start: fromMinuteOfDay(start), end: fromMinuteOfDay(end) };
}

function toSchedule({ shifts, events, careNeeds, caregivers }) {
  const shiftTypes = shifts.map((item) =>
    buildShiftType({
      ...formatPeriod(item),
      ownerId: MEMBERS[item.member].id,
      travelMinutes: item.travel,
      sleepMinutes: item.sleep,
    }),
  );
  return buildView({
    members: MEMBERS,
    household: buildHousehold({ timeZone: 'UTC' }),
    shiftTypes,
    assignments: shifts.map(({ id, day }, index) =>
      buildShift(shiftTypes[index], addDays(FIRST_DATE, day), { id }),
    ),
    events: events.map((item) =>
      buildEvent({
        ...item,
        createdBy: MEMBERS[item.creator].id,
        timeZone: 'UTC',
        start: toIsoInstant(FIRST_INSTANT + item.start * MINUTE_MS),
        end: toIsoInstant(FIRST_INSTANT + (item.start + item.duration) * MINUTE_MS),
        repeat: { freq: item.isDaily ? 'daily' : 'none', until: null },
      }),
    ),
    careNeeds: careNeeds.map((item) => buildCareNeed({ ...item, ...formatPeriod(item) })),
    caregiverWindows: caregivers.map((item) =>
      buildCaregiverWindow({ ...item, ...formatPeriod(item) }),
    ),
  });
}

function listDetectedRules(conflicts, minute) {
  const instant = FIRST_INSTANT + minute * MINUTE_MS;
  return conflicts
    .filter(({ intervals }) =>
      intervals.some(({ start, end }) => start <= instant && instant < end),
    )
    .map(({ type, refIds }) => `${type}|${refIds}`);
}

test('detection agrees with a minute-by-minute check', () => {
  const minutes = Array.from({ length: DAY_COUNT * DAY }, (_, minute) => minute);

  fc.assert(
    fc.property(models, (model) => {
      const range = createRange(addDays(FIRST_DATE, -1), DAY_COUNT + 1);
      const conflicts = detectConflicts(toSchedule(model), range);

      const firstMismatch = minutes.find(
        (minute) =>
          listDetectedRules(conflicts, minute).sort().join() !==
          listBrokenRules(model, minute).sort().join(),
      );

      expect(firstMismatch).toBeUndefined();
    }),
    { seed: 20270308, numRuns: 100 },
  );
});

test('the conflicts of a range are those of its dates, detected one at a time', () => {
  const range = createRange(FIRST_DATE, DAY_COUNT);

  fc.assert(
    fc.property(models, (model) => {
      const conflictsByDate = listDates(range).map((date) =>
        detectConflicts(toSchedule(model), { from: date, to: date }),
      );
      const getTimes = ({ fingerprint, intervals }) => ({ fingerprint, intervals });

      expect(conflictsByDate.flat().map(getTimes)).toEqual(
        detectConflicts(toSchedule(model), range).map(getTimes),
      );
    }),
    { seed: 20270308, numRuns: 100 },
  );
});
