import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  type DateRange,
  DAY_MS,
  DAYS_PER_WEEK,
  fromEpochDay,
  listDates,
} from '../dates';
import type { HouseholdView, Schedule, Table } from '../householdView';
import { createIntervalIndex } from '../intervalIndex';
import { type Interval, isEmpty } from '../intervals';
import { memoizeByIdentity } from '../memoize';
import type { CalendarEvent, LocalDate } from '../rows';
import { fromWallClock, getIntervalRange, getRangeInterval, toWallClock } from '../zones';

/** The local dates of one instant differ by at most two days between any two zones. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

type Frequency = CalendarEvent['repeat']['freq'];
type Events = Pick<Schedule, 'events' | 'household'>;

export type EventTiming = Pick<CalendarEvent, 'start' | 'end' | 'allDay' | 'timeZone'>;

export interface Occurrence extends Interval {
  kind: 'event';
  event: CalendarEvent;
  /** The local start date, which identifies the occurrence within its series. */
  date: LocalDate;
}

/** Returns the wall-clock times of the first occurrence, which an all-day event stores directly. */
const getFirstWallClock = memoizeByIdentity((event: EventTiming): Interval => {
  const convertInstant = (instant: number) =>
    event.allDay ? instant : toWallClock(instant, event.timeZone);
  return {
    start: convertInstant(Date.parse(event.start)),
    end: convertInstant(Date.parse(event.end)),
  };
});

/** Returns the local start date of the first occurrence, even if that one is excluded. */
export function getFirstDate(event: EventTiming): LocalDate {
  return fromEpochDay(Math.floor(getFirstWallClock(event).start / DAY_MS));
}

/** Returns the times of an occurrence that starts on `date`, whether or not the series has one. */
export function getOccurrenceInterval(
  event: EventTiming,
  date: LocalDate,
  allDayTimeZone: string,
): Interval {
  const offsetMs = countDaysBetween(getFirstDate(event), date) * DAY_MS;
  const first = getFirstWallClock(event);
  const timeZone = event.allDay ? allDayTimeZone : event.timeZone;
  return {
    start: fromWallClock(first.start + offsetMs, timeZone),
    end: fromWallClock(first.end + offsetMs, timeZone),
  };
}

/** Returns the occurrence of `event` that starts on `date`, by default its first. */
export function getOccurrence(
  event: CalendarEvent,
  householdTimeZone: string,
  date: LocalDate = getFirstDate(event),
): Occurrence {
  const hasFixedInstants = event.repeat.freq === 'none' && !event.allDay;
  const { start, end } = hasFixedInstants
    ? { start: Date.parse(event.start), end: Date.parse(event.end) }
    : getOccurrenceInterval(event, date, householdTimeZone);
  return { kind: 'event', event, date, start, end };
}

/** Returns the date of occurrence number `index`, counted from 0. */
export function getSeriesDate(
  firstDate: LocalDate,
  frequency: Frequency,
  index: number,
): LocalDate {
  if (frequency === 'monthly') return addMonths(firstDate, index);
  return addDays(firstDate, frequency === 'weekly' ? index * DAYS_PER_WEEK : index);
}

/** Inverts `getSeriesDate`. */
export function getSeriesIndex(
  firstDate: LocalDate,
  frequency: Frequency,
  date: LocalDate,
): number {
  if (frequency === 'monthly') return countMonthsBetween(firstDate, date);
  const dayCount = countDaysBetween(firstDate, date);
  return frequency === 'weekly' ? Math.floor(dayCount / DAYS_PER_WEEK) : dayCount;
}

/** Returns the start dates within `range` of the occurrences that are not excluded. */
export function listStartDates(event: CalendarEvent, range: DateRange): LocalDate[] {
  const { freq } = event.repeat;
  const firstDate = getFirstDate(event);
  const until = freq === 'none' ? firstDate : event.repeat.until;
  const lastDate = until !== null && until < range.to ? until : range.to;
  const dates = [];
  for (let index = Math.max(0, getSeriesIndex(firstDate, freq, range.from)); ; index++) {
    const date = getSeriesDate(firstDate, freq, index);
    if (date > lastDate) return dates;
    if (date >= range.from && !event.excludedDates.includes(date)) dates.push(date);
  }
}

function expandEvent(
  event: CalendarEvent,
  range: DateRange,
  householdTimeZone: string,
): Occurrence[] {
  const first = getFirstWallClock(event);
  const durationDays = Math.ceil((first.end - first.start) / DAY_MS);
  return listStartDates(event, { from: addDays(range.from, -durationDays), to: range.to })
    .map((date) => getOccurrence(event, householdTimeZone, date))
    .filter((occurrence) => !isEmpty(occurrence));
}

const indexOccurrences = memoizeByIdentity(
  (events: Table<CalendarEvent>, householdTimeZone: string) => {
    const rows = Array.from(events.values());
    return createIntervalIndex((block) => {
      const from = fromEpochDay(block.start / DAY_MS - 1);
      const to = fromEpochDay(block.end / DAY_MS);
      const dayAfter = addDays(to, 1);
      // ISO strings sort by time, so most rows are ruled out without being parsed.
      return rows
        .filter(
          (event) => event.start < dayAfter && (event.end > from || event.repeat.freq !== 'none'),
        )
        .flatMap((event) => expandEvent(event, { from, to }, householdTimeZone));
    });
  },
);

/** Returns the occurrences that overlap `interval`, sorted by start. */
export function listOccurrences({ events, household }: Events, interval: Interval): Occurrence[] {
  return indexOccurrences(events, household.timeZone)(interval);
}

/** Returns the dates on which the viewer sees `occurrence`. All-day dates are never converted. */
export function getDisplayRange(view: HouseholdView, occurrence: Occurrence): DateRange {
  const { timeZone } = occurrence.event.allDay ? view.household : view.user;
  return getIntervalRange(occurrence, timeZone);
}

/** Returns the occurrences that the viewer sees on each date of `range`. */
export function groupOccurrencesByDate(
  view: HouseholdView,
  range: DateRange,
): Map<LocalDate, Occurrence[]> {
  const groups = new Map(listDates(range).map((date): [LocalDate, Occurrence[]] => [date, []]));
  const { start, end } = getRangeInterval(range, view.user.timeZone);
  const margin = MAX_ZONE_DIFFERENCE_DAYS * DAY_MS;
  for (const occurrence of listOccurrences(view, { start: start - margin, end: end + margin })) {
    for (const date of listDates(getDisplayRange(view, occurrence))) {
      groups.get(date)?.push(occurrence);
    }
  }
  return groups;
}
