/** What the editor says about an event's conflicts. */
import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';

import { applyEdits } from '../applyEdits';
import { addDays, type DateRange, DAY_MS, listDates, MINUTE_MS } from '../dates';
import { createTable, type HouseholdView } from '../householdView';
import { compareByStart, getDuration, type Interval, overlaps } from '../intervals';
import { explainConflict, listAddedConflicts, type MemberReasons } from '../queries/conflicts';
import type { Member } from '../rows';
import { listBusyPeriods } from '../rules/busyTime';
import { detectConflicts, type DetectedConflict } from '../rules/detection';
import { listOccurrences, type Occurrence } from '../rules/occurrences';
import { requiresMember } from '../rules/participants';
import { getIntervalRange, getPeriodInterval, type Instant } from '../zones';

import { type EventFields, type EventTimes, getStoredInterval, toEventTimes } from './eventFields';
import { deleteEvent, type EventChange, saveEvent } from './events';

const SUGGESTION_COUNT = 3;
const SUGGESTION_HOURS = { start: '08:00', end: '20:00' };
const SUGGESTION_STEP_MS = 30 * MINUTE_MS;
const SUGGESTION_DISTANCE_MS = 14 * DAY_MS;
/** A conflict that an event adds or lengthens can be dated this many days outside the event. */
const MARGIN_DAYS = 2;

export interface ExplainedConflict {
  conflict: DetectedConflict;
  members: MemberReasons[];
}

function getCheckedRange({ startDate, endDate, repeat }: EventFields): DateRange {
  const daysAfter = repeat.freq === 'none' ? MARGIN_DAYS : CONFLICT_HORIZON_DAYS;
  return { from: addDays(startDate, -MARGIN_DAYS), to: addDays(endDate, daysAfter) };
}

function removeOriginal(view: HouseholdView, { occurrence, scope }: EventChange): HouseholdView {
  return occurrence ? applyEdits(view, deleteEvent(view, occurrence, scope)) : view;
}

/**
 * Returns the conflicts that exist with the edited event and not without it. A repeat is checked
 * for 60 days. The end in `change.fields` must be after the start.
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

/** Returns the other intervals as long as `original` within `searchWindow`, nearest first. */
function listCandidates(original: Interval, searchWindow: Interval, timeZone: string): Interval[] {
  const duration = getDuration(original);
  const candidates = [];
  for (const date of listDates(getIntervalRange(searchWindow, timeZone))) {
    const hours = getPeriodInterval(date, SUGGESTION_HOURS.start, SUGGESTION_HOURS.end, timeZone);
    for (let start = hours.start; start + duration <= hours.end; start += SUGGESTION_STEP_MS) {
      candidates.push({ start, end: start + duration });
    }
  }
  const getDistance = ({ start }: Interval) => Math.abs(start - original.start);
  return candidates
    .filter(({ start }) => start >= searchWindow.start && start !== original.start)
    .sort((first, second) => getDistance(first) - getDistance(second));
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
 * Returns the three nearest times after `now`, between 08:00 and 20:00, at which the edited
 * occurrence would create no conflict. They are sorted by start and do not overlap each other.
 */
export function suggestEventTimes(
  view: HouseholdView,
  change: EventChange,
  now: Instant,
): EventTimes[] {
  if (change.fields.allDay) return [];
  const { timeZone } = view.user;
  const original = getStoredInterval(change.fields, timeZone);
  const searchWindow = {
    start: Math.max(now, original.start - SUGGESTION_DISTANCE_MS),
    end: Math.max(now, original.start) + SUGGESTION_DISTANCE_MS,
  };
  const baseline = removeOriginal(view, { ...change, scope: 'one' });
  const singleFields: EventFields = { ...change.fields, repeat: { freq: 'none', until: null } };

  function isConflictFree(candidate: Interval): boolean {
    if (!areRequiredMembersFree(baseline, singleFields, candidate)) return false;
    const fields = { ...singleFields, ...toEventTimes(candidate, timeZone) };
    const candidateChange = { fields, newId: change.newId };
    return previewEventConflicts(keepEventsNear(baseline, candidate), candidateChange).length === 0;
  }

  const suggestions: Interval[] = [];
  for (const candidate of listCandidates(original, searchWindow, timeZone)) {
    if (suggestions.length === SUGGESTION_COUNT) break;
    const isDistinct = !suggestions.some((suggestion) => overlaps(suggestion, candidate));
    if (isDistinct && isConflictFree(candidate)) suggestions.push(candidate);
  }
  return suggestions.sort(compareByStart).map((interval) => toEventTimes(interval, timeZone));
}
