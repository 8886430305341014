/** Calendar arithmetic on `YYYY-MM-DD` strings. No result depends on a time zone. */
import type { LocalDate, LocalTime } from './rows';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

/** An inclusive range of dates. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `later` minus `earlier`, in days. */
export function countDaysBetween(earlier: LocalDate, later: LocalDate): number {
  return toEpochDay(later) - toEpochDay(earlier);
}

/** Returns the ISO weekday of `date`: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const firstDay = toEpochDay(from);
  const length = toEpochDay(to) - firstDay + 1;
  return Array.from({ length }, (_, index) => fromEpochDay(firstDay + index));
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
