import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';

import { containsDate, createRange, type DateRange } from '../dates';
import type { HouseholdView, Schedule, Table } from '../householdView';
import { compareByStart, overlaps, subtractIntervals } from '../intervals';
import { memoizeByIdentity } from '../memoize';
import type { ConflictRow, LocalDate, Member } from '../rows';
import {
  type BusyPeriod,
  isOccurrenceOf,
  listBusyPeriods,
  preventsChildcare,
} from '../rules/busyTime';
import { type DetectedConflict, detectConflicts } from '../rules/detection';
import { listOccurrences } from '../rules/occurrences';
import { listCarePeriods } from '../rules/windows';
import { getDayInterval, getIntervalRange, getRangeInterval } from '../zones';

export interface Conflict extends DetectedConflict {
  isAcknowledged: boolean;
}

export interface MemberReasons {
  member: Member;
  /** Sorted by start, and empty for a member who is free. */
  reasons: BusyPeriod[];
}

const indexAcknowledgedRows = memoizeByIdentity((rows: Table<ConflictRow>) => {
  const acknowledgedRows = Array.from(rows.values()).filter((row) => row.state === 'acknowledged');
  return new Map(acknowledgedRows.map((row) => [row.fingerprint, row]));
});

function hasSameIntervals(row: ConflictRow, conflict: DetectedConflict): boolean {
  return (
    row.intervals.length === conflict.intervals.length &&
    row.intervals.every(({ start, end }, index) => {
      const interval = conflict.intervals[index];
      return Date.parse(start) === interval?.start && Date.parse(end) === interval.end;
    })
  );
}

/** Tells whether `conflict` is open and of a type that the coverage badge does not show. */
export function isOtherOpenConflict({ type, isAcknowledged }: Conflict): boolean {
  return type !== 'uncovered' && !isAcknowledged;
}

/** Returns the conflicts dated within `range`, sorted by start. */
export function listConflicts(view: HouseholdView, range: DateRange): Conflict[] {
  const acknowledgedRows = indexAcknowledgedRows(view.conflicts);
  return detectConflicts(view, range).map((conflict) => {
    const row = acknowledgedRows.get(conflict.fingerprint);
    return { ...conflict, isAcknowledged: row !== undefined && hasSameIntervals(row, conflict) };
  });
}

/** Returns the conflicts that are dated within `range`, or reach into it in the viewer's zone. */
export function listVisibleConflicts(view: HouseholdView, range: DateRange): Conflict[] {
  const viewerInterval = getRangeInterval(range, view.user.timeZone);
  const householdInterval = getRangeInterval(range, view.household.timeZone);
  const firstDay = getDayInterval(range.from, view.user.timeZone);
  // A conflict starts no earlier than its source does.
  const sources = [...listOccurrences(view, firstDay), ...listCarePeriods(view, firstDay)];
  const searchInterval = {
    start: Math.min(...[viewerInterval, householdInterval, ...sources].map(({ start }) => start)),
    end: Math.max(viewerInterval.end, householdInterval.end),
  };
  return listConflicts(view, getIntervalRange(searchInterval, view.household.timeZone)).filter(
    ({ date, intervals }) =>
      containsDate(range, date) || intervals.some((interval) => overlaps(interval, viewerInterval)),
  );
}

/** Returns the conflicts of the 60 dates from `today`. All callers share one result per view. */
export const listUpcomingConflicts = memoizeByIdentity(
  (view: HouseholdView, today: LocalDate): readonly Conflict[] =>
    listVisibleConflicts(view, createRange(today, CONFLICT_HORIZON_DAYS)),
);

/** Returns the conflicts within `range` that `after` has and `before` lacks, or has shorter. */
export function listAddedConflicts(
  before: Schedule,
  after: Schedule,
  range: DateRange,
): DetectedConflict[] {
  const existing = new Map(
    detectConflicts(before, range).map((conflict) => [conflict.fingerprint, conflict.intervals]),
  );
  return detectConflicts(after, range).filter(({ fingerprint, intervals }) =>
    intervals.some((item) => subtractIntervals(item, existing.get(fingerprint) ?? []).length > 0),
  );
}

function isReasonFor({ type, source, refIds }: DetectedConflict, period: BusyPeriod): boolean {
  if (source.kind === 'careNeed') return preventsChildcare(period);
  if (type === 'self_overlap') {
    return period.kind !== 'event' && refIds.includes(period.assignment.id);
  }
  return !isOccurrenceOf(period, source.event.id);
}

/** Returns what keeps each involved member busy during `conflict`. */
export function explainConflict(schedule: Schedule, conflict: DetectedConflict): MemberReasons[] {
  return schedule.members
    .filter((member) => conflict.userIds.includes(member.id))
    .map((member) => ({
      member,
      reasons: listBusyPeriods(schedule, member.id, conflict)
        .filter((period) => conflict.intervals.some((interval) => overlaps(interval, period)))
        .filter((period) => isReasonFor(conflict, period))
        .sort(compareByStart),
    }));
}
