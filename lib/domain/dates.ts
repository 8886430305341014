/** Calendar arithmetic on `YYYY-MM-DD` strings. No result depends on a time zone. */
import { memoize } from './memoize';
import type { LocalDate, LocalTime } from './rows';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** An inclusive range of dates. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export const toEpochDay = memoize((date: LocalDate): number => Date.parse(date) / DAY_MS);

export const fromEpochDay = memoize((epochDay: number): LocalDate =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `later` minus `earlier`, in days. */
export function countDaysBetween(earlier: LocalDate, later: LocalDate): number {
  return toEpochDay(later) - toEpochDay(earlier);
}

/** Returns the ISO weekday of `date`: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  const epochWeekday = 4;
  return (toEpochDay(date) + epochWeekday) % DAYS_PER_WEEK || DAYS_PER_WEEK;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const dates = [];
  const lastDay = toEpochDay(to);
  for (let day = toEpochDay(from); day <= lastDay; day++) dates.push(fromEpochDay(day));
  return dates;
}

export function containsDate({ from, to }: DateRange, date: LocalDate): boolean {
  return from <= date && date <= to;
}

/** Returns the range of `dayCount` dates that starts on `from`. */
export function createRange(from: LocalDate, dayCount: number): DateRange {
  return { from, to: addDays(from, dayCount - 1) };
}

/** Returns the number of months from January of year 0 to the month of `date`. */
function toMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

function getFirstDayOfMonth(monthIndex: number): number {
  return Date.UTC(Math.floor(monthIndex / MONTHS_PER_YEAR), monthIndex % MONTHS_PER_YEAR) / DAY_MS;
}

/** Returns the month of `later` minus the month of `earlier`, ignoring their days. */
export function countMonthsBetween(earlier: LocalDate, later: LocalDate): number {
  return toMonthIndex(later) - toMonthIndex(earlier);
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const monthIndex = toMonthIndex(date) + monthCount;
  const sameDay = getFirstDayOfMonth(monthIndex) + getDayOfMonth(date) - 1;
  return fromEpochDay(Math.min(sameDay, getFirstDayOfMonth(monthIndex + 1) - 1));
}

export function getMonthRange(date: LocalDate): DateRange {
  const monthIndex = toMonthIndex(date);
  return {
    from: fromEpochDay(getFirstDayOfMonth(monthIndex)),
    to: fromEpochDay(getFirstDayOfMonth(monthIndex + 1) - 1),
  };
}

/** Returns the week that contains `date`. `firstWeekday` is an ISO weekday. */
export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const daysIntoWeek = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return createRange(addDays(date, -daysIntoWeek), DAYS_PER_WEEK);
}

/** Returns the rows of the month that contains `date`, with null for other months' dates. */
export function listMonthWeeks(date: LocalDate, firstWeekday: number): (LocalDate | null)[][] {
  const month = getMonthRange(date);
  const weeks = [];
  const firstWeek = getWeekRange(month.from, firstWeekday);
  for (let from = firstWeek.from; from <= month.to; from = addDays(from, DAYS_PER_WEEK)) {
    const dates = listDates(createRange(from, DAYS_PER_WEEK));
    weeks.push(dates.map((weekDate) => (containsDate(month, weekDate) ? weekDate : null)));
  }
  return weeks;
}

export const toMinuteOfDay = memoize(
  (time: LocalTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)),
);

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

/** Tells whether a period from `start` to `end` ends on the date after it starts. */
export function endsOnNextDate(start: LocalTime, end: LocalTime): boolean {
  return end <= start;
}
