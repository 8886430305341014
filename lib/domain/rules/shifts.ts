import { addDays, listDates, MINUTE_MS } from '../dates';
import type { Schedule } from '../householdView';
import { createIntervalIndex } from '../intervalIndex';
import { type Interval, isEmpty } from '../intervals';
import { memoizeByIdentity } from '../memoize';
import type { Assignment, LocalTime, Member, ShiftType } from '../rows';
import { getIntervalRange, getPeriodInterval } from '../zones';

import { getAssignment, getShiftType } from './assignments';

/** A 24-hour shift with its travel and sleep can end two dates after its assignment. */
const MAX_DAYS_AFTER_ASSIGNMENT = 2;
/** Travel to a shift that starts at midnight begins on the previous date. */
const MAX_DAYS_BEFORE_ASSIGNMENT = 1;

export interface ShiftPeriod {
  start: LocalTime;
  end: LocalTime;
}

export interface ShiftSegment extends Interval {
  kind: 'work' | 'travel' | 'sleep';
  assignment: Assignment;
  shiftType: ShiftType;
}

function toPeriods(start?: LocalTime | null, end?: LocalTime | null): ShiftPeriod[] {
  return start && end ? [{ start, end }] : [];
}

/** Returns the periods worked in a shift of `shiftType`, with any override of `assignment`. */
export function listShiftPeriods(
  shiftType: Pick<
    ShiftType,
    'isDayOff' | 'start' | 'end' | 'secondPeriodStart' | 'secondPeriodEnd'
  >,
  assignment?: Assignment | null,
): ShiftPeriod[] {
  if (shiftType.isDayOff) return [];
  const override = toPeriods(assignment?.startOverride, assignment?.endOverride);
  if (override.length > 0) return override;
  return toPeriods(shiftType.start, shiftType.end).concat(
    toPeriods(shiftType.secondPeriodStart, shiftType.secondPeriodEnd),
  );
}

/** Returns the segments of one assignment, in order and without overlaps. */
export const expandAssignment = memoizeByIdentity(
  (assignment: Assignment, shiftType: ShiftType, timeZone: string): readonly ShiftSegment[] => {
    const periods = listShiftPeriods(shiftType, assignment)
      .map(({ start, end }) => getPeriodInterval(assignment.date, start, end, timeZone))
      .filter((period) => !isEmpty(period));
    const travelDuration = shiftType.travelMinutes * MINUTE_MS;
    const segments: ShiftSegment[] = [];
    const addSegment = (kind: ShiftSegment['kind'], earliestStart: number, end: number) => {
      const start = Math.max(earliestStart, segments.at(-1)?.end ?? earliestStart);
      if (start < end) segments.push({ kind, start, end, assignment, shiftType });
    };

    periods.forEach(({ start, end }, index) => {
      const nextPeriod = periods[index + 1];
      const arrival = Math.min(end + travelDuration, nextPeriod?.start ?? Infinity);
      addSegment('travel', start - travelDuration, start);
      addSegment('work', start, end);
      addSegment('travel', end, arrival);
      if (!nextPeriod) addSegment('sleep', arrival, arrival + shiftType.sleepMinutes * MINUTE_MS);
    });
    return segments;
  },
);

function loadSegments(
  shifts: Pick<Schedule, 'assignments' | 'shiftTypes'>,
  member: Member,
  interval: Interval,
): ShiftSegment[] {
  const { from, to } = getIntervalRange(interval, member.timeZone);
  return listDates({
    from: addDays(from, -MAX_DAYS_AFTER_ASSIGNMENT),
    to: addDays(to, MAX_DAYS_BEFORE_ASSIGNMENT),
  }).flatMap((date) => {
    const assignment = getAssignment(shifts, member.id, date);
    const shiftType = getShiftType(shifts, assignment);
    return assignment && shiftType ? expandAssignment(assignment, shiftType, member.timeZone) : [];
  });
}

const indexSegmentsByMember = memoizeByIdentity(
  (
    assignments: Schedule['assignments'],
    shiftTypes: Schedule['shiftTypes'],
    members: Schedule['members'],
  ) =>
    new Map(
      members.map((member) => [
        member.id,
        createIntervalIndex((block) => loadSegments({ assignments, shiftTypes }, member, block)),
      ]),
    ),
);

/** Returns the member's work, travel and sleep that overlap `interval`, sorted by start. */
export function listShiftSegments(
  { assignments, shiftTypes, members }: Schedule,
  memberId: string,
  interval: Interval,
): ShiftSegment[] {
  return indexSegmentsByMember(assignments, shiftTypes, members).get(memberId)?.(interval) ?? [];
}
