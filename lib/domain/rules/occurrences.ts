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

export interface Occurrence extends Interval {
  kind: 'event';
  event: CalendarEvent;
  /** The local start date, which identifies the occurrence within its series. */
  date: LocalDate;
}

/** Returns the wall-clock times of the first occurrence, which an all-day event stores directly. */
const getFirstWallClock = memoizeByIdentity((event: CalendarEvent): Interval => {
  const convert = (instant: number) =>
    event.allDay ? instant : toWallClock(instant, event.timeZone);
  return { start: convert(Date.parse(event.start)), end: convert(Date.parse(event.end)) };
});

/** Returns the local start date of the first occurrence, even if that one is excluded. */
export function getFirstDate(event: CalendarEvent): LocalDate {
  return fromEpochDay(Math.floor(getFirstWallClock(event).start / DAY_MS));
}

/** Returns the occurrence that starts on `date`, without checking that the series has one. */
export function getOccurrence(
  event: CalendarEvent,
  date: LocalDate,
  householdTimeZone: string,
): Occurrence {
  const shift = countDaysBetween(getFirstDate(event), date) * DAY_MS;
  if (shift === 0 && !event.allDay) {
    return {
      kind: 'event',
      event,
      date,
      start: Date.parse(event.start),
      end: Date.parse(event.end),
    };
  }
  const first = getFirstWallClock(event);
  const timeZone = event.allDay ? householdTimeZone : event.timeZone;
  const start = fromWallClock(first.start + shift, timeZone);
  return { kind: 'event', event, date, start, end: fromWallClock(first.end + shift, timeZone) };
}

/** Returns the date of occurrence number `index`, counted from 0. */
function getSeriesDate(firstDate: LocalDate, frequency: Frequency, index: number): LocalDate {
  if (frequency === 'monthly') return addMonths(firstDate, index);
  return addDays(firstDate, frequency === 'weekly' ? index * DAYS_PER_WEEK : index);
}

function countPeriodsBetween(firstDate: LocalDate, frequency: Frequency, date: LocalDate): number {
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
  for (let index = Math.max(0, countPeriodsBetween(firstDate, freq, range.from)); ; index++) {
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
    .map((date) => getOccurrence(event, date, householdTimeZone))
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
