/** What the editor says about an event's conflicts. */
import { CONFLICT_HORIZON_DAYS, LIMITS } from '@/constants/limits';

import { applyEdits } from '../applyEdits';
import { compareStrings } from '../collections';
import {
  addDays,
  countDaysBetween,
  createRange,
  type DateRange,
  DAY_MS,
  listDates,
  MINUTE_MS,
} from '../dates';
import { createTable, type HouseholdView } from '../householdView';
import { compareByStart, getDuration, type Interval } from '../intervals';
import { explainConflict, listAddedConflicts, type MemberReasons } from '../queries/conflicts';
import type { LocalDate, Member } from '../rows';
import { listBusyPeriods } from '../rules/busyTime';
import { detectConflicts, type DetectedConflict } from '../rules/detection';
import { listOccurrences, type Occurrence } from '../rules/occurrences';
import { requiresMember } from '../rules/participants';
import {
  getIntervalRange,
  getPeriodInterval,
  type Instant,
  toInstant,
  toLocalDate,
} from '../zones';

import { type EventFields, type EventTimes, getStoredInterval, toEventTimes } from './eventFields';
import { deleteEvent, type EventChange, saveEvent } from './events';

const SUGGESTION_COUNT = 3;
const SUGGESTION_HOURS = { start: '08:00', end: '20:00' };
const SUGGESTION_STEP_MS = 30 * MINUTE_MS;
const SUGGESTION_DISTANCE_DAYS = 14;
/** A conflict that an event adds or lengthens can be dated this many days outside the event. */
const MARGIN_DAYS = 2;

export interface ExplainedConflict {
  conflict: DetectedConflict;
  members: MemberReasons[];
}

/** Returns whether the event, or its repeat, goes on after the 60 days that a preview checks. */
export function isPreviewTruncated({ startDate, endDate, repeat }: EventFields): boolean {
  const lastDate = repeat.freq === 'none' ? endDate : (repeat.until ?? LIMITS.maxDate);
  return countDaysBetween(startDate, lastDate) >= CONFLICT_HORIZON_DAYS;
}

function getCheckedRange(fields: EventFields): DateRange {
  const { startDate, endDate, repeat } = fields;
  const isShortSingleEvent = repeat.freq === 'none' && !isPreviewTruncated(fields);
  return {
    from: addDays(startDate, -MARGIN_DAYS),
    to: isShortSingleEvent
      ? addDays(endDate, MARGIN_DAYS)
      : createRange(startDate, CONFLICT_HORIZON_DAYS).to,
  };
}

function removeOriginal(view: HouseholdView, { occurrence, scope }: EventChange): HouseholdView {
  return occurrence ? applyEdits(view, deleteEvent(view, occurrence, scope)) : view;
}

/**
 * Returns the conflicts that exist with the edited event and not without it. Only its first 60 days
 * are checked. The end in `change.fields` must be after the start.
 */
export function previewEventConflicts(
  view: HouseholdView,
  change: EventChange,
): ExplainedConflict[] {
  const result = applyEdits(view, saveEvent(view, change));
  const range = getCheckedRange(change.fields);
  return listAddedConflicts(removeOriginal(view, change), result, range).map((conflict) => ({
    conflict,
    members: explainConflict(result, conflict),
  }));
}

/** Returns the conflicts in which a saved `occurrence` lacks someone whom it requires. */
export function listOccurrenceConflicts(
  view: HouseholdView,
  occurrence: Occurrence,
): ExplainedConflict[] {
  const { event, date } = occurrence;
  return detectConflicts(view, getIntervalRange(occurrence, view.household.timeZone))
    .filter(
      ({ source }) =>
        source.kind === 'event' && source.event.id === event.id && source.date === date,
    )
    .map((conflict) => ({ conflict, members: explainConflict(view, conflict) }));
}

/** Returns the dates from `today` on that are near `eventDate`, nearest first and then latest. */
function listCandidateDates(eventDate: LocalDate, today: LocalDate): LocalDate[] {
  const anchorDate = eventDate > today ? eventDate : today;
  const getDistance = (date: LocalDate) => Math.abs(countDaysBetween(anchorDate, date));
  return listDates({
    from: addDays(anchorDate, -SUGGESTION_DISTANCE_DAYS),
    to: addDays(anchorDate, SUGGESTION_DISTANCE_DAYS),
  })
    .filter((date) => date >= today)
    .sort(
      (first, second) => getDistance(first) - getDistance(second) || compareStrings(second, first),
    );
}

/** Returns the intervals on `date` that last as long as the event, nearest its start time first. */
function listCandidates(fields: EventFields, date: LocalDate, timeZone: string): Interval[] {
  const duration = getDuration(getStoredInterval(fields, timeZone));
  const hours = getPeriodInterval(date, SUGGESTION_HOURS.start, SUGGESTION_HOURS.end, timeZone);
  const candidates = [];
  for (let start = hours.start; start + duration <= hours.end; start += SUGGESTION_STEP_MS) {
    candidates.push({ start, end: start + duration });
  }
  const preferredStart = toInstant(date, fields.startTime, timeZone);
  const getDistance = ({ start }: Interval) => Math.abs(start - preferredStart);
  return candidates.sort((first, second) => getDistance(first) - getDistance(second));
}

/** Each candidate copies the events table, so this drops the rows that cannot matter. */
function keepEventsNear(view: HouseholdView, { start, end }: Interval): HouseholdView {
  const margin = MARGIN_DAYS * DAY_MS;
  const occurrences = listOccurrences(view, { start: start - margin, end: end + margin });
  return { ...view, events: createTable(occurrences.map(({ event }) => event)) };
}

function areRequiredMembersFree(view: HouseholdView, fields: EventFields, time: Interval): boolean {
  const isFree = ({ id }: Member) => listBusyPeriods(view, id, time).length === 0;
  if (fields.requires === 'either') return view.members.some(isFree);
  return view.members
    .filter(({ id }) => requiresMember({ requires: fields.requires, createdBy: view.user.id }, id))
    .every(isFree);
}

/**
 * Returns the nearest time after `now`, between 08:00 and 20:00, at which the edited occurrence
 * would create no conflict, on each of the three nearest dates that have one. They are sorted.
 */
export function suggestEventTimes(
  view: HouseholdView,
  change: EventChange,
  now: Instant,
): EventTimes[] {
  if (change.fields.allDay) return [];
  const { timeZone } = view.user;
  const original = getStoredInterval(change.fields, timeZone);
  const baseline = removeOriginal(view, { ...change, scope: 'one' });
  const singleFields: EventFields = { ...change.fields, repeat: { freq: 'none', until: null } };

  function isConflictFree(candidate: Interval): boolean {
    if (!areRequiredMembersFree(baseline, singleFields, candidate)) return false;
    const fields = { ...singleFields, ...toEventTimes(candidate, timeZone) };
    const candidateChange = { fields, newId: change.newId };
    return previewEventConflicts(keepEventsNear(baseline, candidate), candidateChange).length === 0;
  }

  const suggestions: Interval[] = [];
  for (const date of listCandidateDates(change.fields.startDate, toLocalDate(now, timeZone))) {
    if (suggestions.length === SUGGESTION_COUNT) break;
    const suggestion = listCandidates(change.fields, date, timeZone)
      .filter(({ start }) => start >= now && start !== original.start)
      .find(isConflictFree);
    if (suggestion) suggestions.push(suggestion);
  }
  return suggestions.sort(compareByStart).map((interval) => toEventTimes(interval, timeZone));
}
