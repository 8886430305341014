import { compareStrings, groupBy } from '../collections';
import { containsDate, type DateRange } from '../dates';
import type { Schedule } from '../householdView';
import {
  clipIntervals,
  compareByStart,
  intersectIntervals,
  type Interval,
  subtractIntervals,
} from '../intervals';
import { memoize, memoizeByIdentity } from '../memoize';
import type { ConflictRow, LocalDate, Member } from '../rows';
import { getRangeInterval, toLocalDate } from '../zones';

import { isOccurrenceOf, listBusyPeriods, preventsChildcare } from './busyTime';
import { listOccurrences, type Occurrence } from './occurrences';
import { requiresMember } from './participants';
import { listShiftSegments } from './shifts';
import { type CarePeriod, listCaregiverPeriods, listCarePeriods } from './windows';

/** The intervals at which one care period or occurrence breaks a rule. */
interface Violation {
  type: ConflictRow['type'];
  source: CarePeriod | Occurrence;
  refIds: string[];
  userIds: string[];
  intervals: Interval[];
}

/** The violations with one type, date and `refIds`. `start` and `end` span its intervals. */
export interface DetectedConflict extends Violation, Interval {
  date: LocalDate;
  fingerprint: string;
}

/** Returns the parts of `period` in which neither a caregiver nor one of `members` is there. */
export function listGaps(
  schedule: Schedule,
  period: Interval,
  members: readonly Member[],
): Interval[] {
  let gaps = [{ start: period.start, end: period.end }];
  for (const { id } of members) {
    gaps = gaps.flatMap((gap) =>
      clipIntervals(listBusyPeriods(schedule, id, gap).filter(preventsChildcare), gap),
    );
  }
  return gaps.flatMap((gap) => subtractIntervals(gap, listCaregiverPeriods(schedule, gap)));
}

function listMemberIds(schedule: Schedule): string[] {
  return schedule.members.map((member) => member.id).sort();
}

function checkCarePeriod(schedule: Schedule, period: CarePeriod): Violation[] {
  const intervals = listGaps(schedule, period, schedule.members);
  if (intervals.length === 0) return [];
  const userIds = listMemberIds(schedule);
  return [{ type: 'uncovered', source: period, refIds: [period.row.id], userIds, intervals }];
}

function checkSelfOverlap(schedule: Schedule, occurrence: Occurrence): Violation[] {
  const member = schedule.members.find(({ id }) => requiresMember(occurrence.event, id));
  if (!member) return [];
  const segments = listShiftSegments(schedule, member.id, occurrence);
  if (segments.length === 0) return [];
  return Array.from(
    groupBy(segments, ({ assignment }) => assignment.id),
    ([assignmentId, assignmentSegments]) => ({
      type: 'self_overlap',
      source: occurrence,
      refIds: [occurrence.event.id, assignmentId].sort(),
      userIds: [member.id],
      intervals: clipIntervals(assignmentSegments, occurrence),
    }),
  );
}

function listUnavailableIntervals(schedule: Schedule, occurrence: Occurrence): Interval[] {
  const { event, start, end } = occurrence;
  const busyByMember = schedule.members.map(({ id }) =>
    listBusyPeriods(schedule, id, occurrence).filter((period) => !isOccurrenceOf(period, event.id)),
  );
  if (event.requires === 'both') return clipIntervals(busyByMember.flat(), occurrence);
  if (event.allDay) return intersectIntervals(occurrence, busyByMember);
  return busyByMember.every((periods) => periods.length > 0) ? [{ start, end }] : [];
}

function checkRequiredMembers(schedule: Schedule, occurrence: Occurrence): Violation[] {
  const intervals = listUnavailableIntervals(schedule, occurrence);
  if (intervals.length === 0) return [];
  const refIds = [occurrence.event.id];
  const userIds = listMemberIds(schedule);
  return [{ type: 'required_unavailable', source: occurrence, refIds, userIds, intervals }];
}

function checkOccurrence(schedule: Schedule, occurrence: Occurrence): Violation[] {
  switch (occurrence.event.requires) {
    case 'me':
    case 'partner':
      return checkSelfOverlap(schedule, occurrence);
    case 'both':
    case 'either':
      return checkRequiredMembers(schedule, occurrence);
    case 'none':
      return [];
  }
}

/** Assigns each interval to the household date on which it starts. */
function groupViolations(violations: Violation[], timeZone: string): DetectedConflict[] {
  const conflicts = new Map<string, DetectedConflict>();
  for (const { type, source, refIds, userIds, intervals } of violations) {
    for (const interval of intervals) {
      const { start, end } = interval;
      const date = toLocalDate(start, timeZone);
      const fingerprint = `${type}|${date}|${refIds.join(',')}`;
      let conflict = conflicts.get(fingerprint);
      if (!conflict) {
        conflict = { type, source, refIds, userIds, intervals: [], date, fingerprint, start, end };
        conflicts.set(fingerprint, conflict);
      }
      conflict.intervals.push(interval);
      conflict.end = Math.max(conflict.end, end);
    }
  }
  return Array.from(conflicts.values());
}

/** The month, the 60-day list and Day detail overlap, so they share the checks of one schedule. */
const getChecker = memoizeByIdentity((schedule: Schedule) =>
  memoize((source: Violation['source']) =>
    source.kind === 'event' ? checkOccurrence(schedule, source) : checkCarePeriod(schedule, source),
  ),
);

/** Returns the conflicts dated within `range`, sorted by start. */
export function detectConflicts(schedule: Schedule, range: DateRange): DetectedConflict[] {
  const { timeZone } = schedule.household;
  const interval = getRangeInterval(range, timeZone);
  const checkSource = getChecker(schedule);
  const sources = [...listCarePeriods(schedule, interval), ...listOccurrences(schedule, interval)];
  const violations = sources.flatMap(checkSource);
  return groupViolations(violations, timeZone)
    .filter((conflict) => containsDate(range, conflict.date))
    .sort(
      (first, second) =>
        compareByStart(first, second) || compareStrings(first.fingerprint, second.fingerprint),
    );
}
