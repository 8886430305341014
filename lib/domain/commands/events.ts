import { addDays } from '../dates';
import type { Draft, Edit } from '../edits';
import { addExcludedDates } from '../excludedDates';
import type { HouseholdView } from '../householdView';
import { isEmpty } from '../intervals';
import type { CalendarEvent, LocalDate } from '../rows';
import {
  type EventTiming,
  getFirstDate,
  listStartDates,
  type Occurrence,
} from '../rules/occurrences';
import { SHARED_OWNER_ID } from '../rules/participants';

import {
  convertRequires,
  type EventFields,
  getStoredInterval,
  toEventFields,
  toEventTiming,
} from './eventFields';
import { moveSeries, moveTiming, type Series, splitSeries } from './eventSeries';

const NO_REPEAT = { freq: 'none', until: null } as const;

/** "Only this one", "This and following" or "All". An event that does not repeat ignores it. */
export type EditScope = 'one' | 'following' | 'all';

export interface EventChange {
  fields: EventFields;
  /** The id for the row that the change creates, if it creates one. */
  newId: string;
  /** The occurrence that is being edited. A new event has none. */
  occurrence?: Occurrence;
  /** Defaults to "all". */
  scope?: EditScope;
}

export function canEditEvent({ user }: HouseholdView, { ownerId }: CalendarEvent): boolean {
  return ownerId === user.id || ownerId === SHARED_OWNER_ID;
}

export function canChangeOwner({ user }: HouseholdView, event: CalendarEvent): boolean {
  return (event.ownerId === SHARED_OWNER_ID ? event.createdBy : event.ownerId) === user.id;
}

function requireEditRights(view: HouseholdView, event: CalendarEvent, newOwnerId: string): void {
  if (!canEditEvent(view, event)) {
    throw new Error(`User ${view.user.id} may not edit event ${event.id}.`);
  }
  if (newOwnerId !== event.ownerId && !canChangeOwner(view, event)) {
    throw new Error(`User ${view.user.id} may not change the ownerId of event ${event.id}.`);
  }
}

function upsertEvent(row: Draft<CalendarEvent>): Edit {
  return { entity: 'event', op: 'upsert', row };
}

/** Returns "all" when `scope` selects every occurrence that the series has. */
function resolveScope(
  { event, date }: Pick<Occurrence, 'event' | 'date'>,
  scope: EditScope,
): EditScope {
  if (event.repeat.freq === 'none') return 'all';
  if (scope !== 'following') return scope;
  const earlierDates = listStartDates(event, { from: getFirstDate(event), to: addDays(date, -1) });
  return earlierDates.length === 0 ? 'all' : scope;
}

function endSeriesBefore(event: CalendarEvent, date: LocalDate): Edit[] {
  const { freq, until } = event.repeat;
  if (until !== null && until < date) return [];
  return [upsertEvent({ ...event, repeat: { freq, until: addDays(date, -1) } })];
}

/** Edits the row in `view`, which the partner may have changed since `occurrence` was read. */
export function deleteEvent(
  view: HouseholdView,
  occurrence: Occurrence,
  scope: EditScope = 'all',
): Edit[] {
  const { date } = occurrence;
  requireEditRights(view, occurrence.event, occurrence.event.ownerId);
  const event = view.events.get(occurrence.event.id);
  if (!event) return [];
  switch (resolveScope({ event, date }, scope)) {
    case 'one':
      return [
        upsertEvent({ ...event, excludedDates: addExcludedDates(event.excludedDates, [date]) }),
      ];
    case 'following':
      return endSeriesBefore(event, date);
    case 'all':
      return [{ entity: 'event', op: 'delete', id: event.id }];
  }
}

function hasChangedTimes(
  view: HouseholdView,
  occurrence: Occurrence,
  fields: EventFields,
): boolean {
  const original = toEventFields(view, occurrence);
  const keys = ['allDay', 'startDate', 'startTime', 'endDate', 'endTime'] as const;
  return keys.some((key) => fields[key] !== original[key]);
}

/** An event keeps the zone of the member who last set its times. */
function getTiming(view: HouseholdView, { fields, occurrence }: EventChange): EventTiming {
  if (occurrence && !hasChangedTimes(view, occurrence, fields)) {
    return moveTiming(occurrence.event, occurrence.date);
  }
  const interval = getStoredInterval(fields, view.user.timeZone);
  if (isEmpty(interval)) {
    const { startDate, startTime, endDate, endTime } = fields;
    throw new RangeError(`End ${endDate} ${endTime} is not after start ${startDate} ${startTime}.`);
  }
  return toEventTiming(interval, fields.allDay, view.user.timeZone);
}

/** Returns the times and skipped dates of the row that `change` saves. */
function getSeries(view: HouseholdView, change: EventChange, scope: EditScope): Series {
  const { fields, occurrence } = change;
  const timing = getTiming(view, change);
  const { freq } = fields.repeat;
  const continuesSeries =
    scope !== 'one' && freq !== 'none' && freq === occurrence?.event.repeat.freq;
  if (!continuesSeries) return { ...timing, excludedDates: [] };
  if (scope === 'following') return splitSeries(occurrence, timing);
  return hasChangedTimes(view, occurrence, fields)
    ? moveSeries(occurrence, timing)
    : occurrence.event;
}

/** Returns the row that holds the edited values: the event itself, or a copy by the viewer. */
function buildEventRow(view: HouseholdView, change: EventChange): Draft<CalendarEvent> {
  const { fields, newId, occurrence } = change;
  const scope = occurrence ? resolveScope(occurrence, change.scope ?? 'all') : 'all';
  const { id, createdBy } =
    occurrence && scope === 'all' ? occurrence.event : { id: newId, createdBy: view.user.id };
  const { start, end, allDay, timeZone, excludedDates } = getSeries(view, change, scope);
  return {
    id,
    householdId: view.household.id,
    createdBy,
    ownerId: fields.ownerId,
    title: fields.title,
    note: fields.note,
    start,
    end,
    allDay,
    timeZone,
    requires: convertRequires(fields.requires, view.user.id, createdBy),
    providesChildcare: fields.providesChildcare,
    reminderMinutes: fields.reminderMinutes,
    repeat: scope === 'one' || fields.repeat.freq === 'none' ? NO_REPEAT : fields.repeat,
    excludedDates,
  };
}

export function saveEvent(view: HouseholdView, change: EventChange): Edit[] {
  const { fields, occurrence, scope } = change;
  const row = buildEventRow(view, change);
  if (!occurrence) return [upsertEvent(row)];
  requireEditRights(view, occurrence.event, fields.ownerId);
  const isCopy = row.id !== occurrence.event.id;
  return isCopy ? [upsertEvent(row), ...deleteEvent(view, occurrence, scope)] : [upsertEvent(row)];
}
