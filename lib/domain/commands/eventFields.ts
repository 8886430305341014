/** Conversions between an event row and the values that the viewer edits. */
import { addDays, DAY_MS, toEpochDay } from '../dates';
import type { HouseholdView } from '../householdView';
import type { Interval } from '../intervals';
import type { CalendarEvent, LocalDate, LocalTime } from '../rows';
import { type EventTiming, getDisplayRange, type Occurrence } from '../rules/occurrences';
import { toInstant, toIsoInstant, toLocalDate, toLocalTime } from '../zones';

/** The times that an all-day event offers when it is switched to a timed one. */
const DEFAULT_TIMES = { startTime: '09:00', endTime: '10:00' };

/** Dates and times in the viewer's zone. */
export interface EventTimes {
  startDate: LocalDate;
  startTime: LocalTime;
  /** For an all-day event, its last date. */
  endDate: LocalDate;
  endTime: LocalTime;
}

/** Here `requires` is relative to the viewer, and not to the event's creator. */
export interface EventFields
  extends
    EventTimes,
    Pick<
      CalendarEvent,
      | 'title'
      | 'note'
      | 'allDay'
      | 'ownerId'
      | 'requires'
      | 'providesChildcare'
      | 'reminderMinutes'
      | 'repeat'
    > {}

/** Restates `requires`, which is relative to member `fromId`, relative to member `toId`. */
export function convertRequires(
  requires: CalendarEvent['requires'],
  fromId: string,
  toId: string,
): CalendarEvent['requires'] {
  if (fromId === toId) return requires;
  if (requires === 'me') return 'partner';
  return requires === 'partner' ? 'me' : requires;
}

export function toEventTimes({ start, end }: Interval, timeZone: string): EventTimes {
  return {
    startDate: toLocalDate(start, timeZone),
    startTime: toLocalTime(start, timeZone),
    endDate: toLocalDate(end, timeZone),
    endTime: toLocalTime(end, timeZone),
  };
}

/** Returns the values for a new event of the viewer's that spans `interval`. */
export function createEventFields({ user }: HouseholdView, interval: Interval): EventFields {
  return {
    ...toEventTimes(interval, user.timeZone),
    title: '',
    note: '',
    allDay: false,
    ownerId: user.id,
    requires: 'me',
    providesChildcare: false,
    reminderMinutes: user.defaultReminderMinutes,
    repeat: { freq: 'none', until: null },
  };
}

export function toEventFields(view: HouseholdView, occurrence: Occurrence): EventFields {
  const { event } = occurrence;
  const { from, to } = getDisplayRange(view, occurrence);
  const times = event.allDay
    ? { ...DEFAULT_TIMES, startDate: from, endDate: to }
    : toEventTimes(occurrence, view.user.timeZone);
  return {
    ...times,
    title: event.title,
    note: event.note,
    allDay: event.allDay,
    ownerId: event.ownerId,
    requires: convertRequires(event.requires, event.createdBy, view.user.id),
    providesChildcare: event.providesChildcare,
    reminderMinutes: event.reminderMinutes,
    repeat: event.repeat,
  };
}

/** Returns the row's `start` and `end`. The interval is empty when the values are out of order. */
export function getStoredInterval(
  { allDay, startDate, startTime, endDate, endTime }: EventTimes & { allDay: boolean },
  timeZone: string,
): Interval {
  if (allDay) {
    return { start: toEpochDay(startDate) * DAY_MS, end: toEpochDay(addDays(endDate, 1)) * DAY_MS };
  }
  return {
    start: toInstant(startDate, startTime, timeZone),
    end: toInstant(endDate, endTime, timeZone),
  };
}

export function toEventTiming(interval: Interval, allDay: boolean, timeZone: string): EventTiming {
  return { start: toIsoInstant(interval.start), end: toIsoInstant(interval.end), allDay, timeZone };
}
