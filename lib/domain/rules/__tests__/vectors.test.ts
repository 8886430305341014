import {
  buildAssignment,
  buildCaregiverWindow,
  buildCareNeed,
  buildEvent,
  buildHousehold,
  buildShiftType,
  buildView,
} from '@/dev/factories';
import careNeeds from '@/test-vectors/care-needs.json';
import careOptions from '@/test-vectors/care-options.json';
import events from '@/test-vectors/events.json';
import recurrence from '@/test-vectors/recurrence.json';
import shiftOptions from '@/test-vectors/shift-options.json';
import shifts from '@/test-vectors/shifts.json';

import { compareStrings } from '../../collections';
import { clipIntervals } from '../../intervals';
import { getRangeInterval, toIsoInstant } from '../../zones';
import { listBusyPeriods } from '../busyTime';
import { getCoverage } from '../coverage';
import { detectConflicts } from '../detection';

const vectors = [shifts, shiftOptions, events, recurrence, careNeeds, careOptions].flat();

function loadSchedule(rows) {
  return buildView({
    household: buildHousehold({ timeZone: rows.timeZone }),
    members: rows.members,
    shiftTypes: rows.shiftTypes?.map(buildShiftType),
    assignments: rows.assignments?.map(buildAssignment),
    events: rows.events?.map(buildEvent),
    careNeeds: rows.careNeeds?.map(buildCareNeed),
    caregiverWindows: rows.caregiverWindows?.map(buildCaregiverWindow),
  });
}

function formatInterval({ start, end }) {
  return { start: toIsoInstant(start), end: toIsoInstant(end) };
}

function getSortKey({ date, type, refIds }) {
  return `${date}|${type}|${refIds}`;
}

describe('busy time', () => {
  test.each(vectors.filter(({ expected }) => expected.busy))('$name', (vector) => {
    const schedule = loadSchedule(vector.schedule);
    const interval = getRangeInterval(vector, schedule.household.timeZone);

    const busy = Object.keys(vector.expected.busy).map((memberId) => [
      memberId,
      clipIntervals(listBusyPeriods(schedule, memberId, interval), interval).map(formatInterval),
    ]);

    expect(Object.fromEntries(busy)).toEqual(vector.expected.busy);
  });
});

describe('conflicts', () => {
  test.each(vectors.filter(({ expected }) => expected.conflicts))('$name', (vector) => {
    const conflicts = detectConflicts(loadSchedule(vector.schedule), vector)
      .sort((first, second) => compareStrings(getSortKey(first), getSortKey(second)))
      .map((conflict) => ({ ...conflict, intervals: conflict.intervals.map(formatInterval) }));

    expect(conflicts).toMatchObject(vector.expected.conflicts);
  });
});

describe('coverage', () => {
  test.each(vectors.filter(({ expected }) => expected.coverage))('$name', (vector) => {
    const schedule = loadSchedule(vector.schedule);
    const conflicts = detectConflicts(schedule, vector);

    const coverage = Object.keys(vector.expected.coverage).map((date) => [
      date,
      getCoverage(schedule, date, conflicts),
    ]);

    expect(Object.fromEntries(coverage)).toEqual(vector.expected.coverage);
  });
});
