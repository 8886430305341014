/** Conversions between instants and wall-clock values. The device's own zone is never used. */
import { tzOffset } from '@date-fns/tz';

import {
  addDays,
  type DateRange,
  DAY_MS,
  endsOnNextDate,
  fromEpochDay,
  fromMinuteOfDay,
  MINUTE_MS,
  toEpochDay,
  toMinuteOfDay,
} from './dates';
import type { Interval } from './intervals';
import { memoize } from './memoize';
import type { IsoInstant, LocalDate, LocalTime } from './rows';

/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Instant = number;

/** A local date and time, encoded as the instant at which a UTC clock shows them. */
type WallClock = number;

/** No zone changes its offset twice within this long, in the supported years. */
const SPAN_MS = 6 * DAY_MS;

function readOffset(timeZone: string, instant: Instant): number {
  const offsetMinutes = tzOffset(timeZone, new Date(instant));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`timeZone "${timeZone}" has no UTC offset at instant ${instant}.`);
  }
  return offsetMinutes * MINUTE_MS;
}

/** Returns the first minute in `span` at which the offset is no longer `offsetBefore`. */
function findOffsetChange(timeZone: string, span: Interval, offsetBefore: number): Instant {
  let { start, end } = span;
  while (end - start > MINUTE_MS) {
    const middle = Math.floor((start + end) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffset(timeZone, middle) === offsetBefore) start = middle;
    else end = middle;
  }
  return end;
}

/** `tzOffset` formats a date with `Intl`, which is too slow to call for every conversion. */
const getSpanCache = memoize((timeZone: string) => {
  const getStartOffset = memoize((index: number) => readOffset(timeZone, index * SPAN_MS));
  return memoize((index: number) => {
    const span = { start: index * SPAN_MS, end: (index + 1) * SPAN_MS };
    const before = getStartOffset(index);
    const after = getStartOffset(index + 1);
    const changesAt = before === after ? span.end : findOffsetChange(timeZone, span, before);
    return { before, after, changesAt };
  });
});

/** Returns how many milliseconds `timeZone` is ahead of UTC at `instant`. */
export function getOffset(timeZone: string, instant: Instant): number {
  const span = getSpanCache(timeZone)(Math.floor(instant / SPAN_MS));
  return instant < span.changesAt ? span.before : span.after;
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  return instant + getOffset(timeZone, instant);
}

/** A nonexistent time moves forward by the gap; an ambiguous time is its first instant. */
export function fromWallClock(wallClock: WallClock, timeZone: string): Instant {
  const earlierOffset = getOffset(timeZone, wallClock - DAY_MS);
  if (getOffset(timeZone, wallClock - earlierOffset) === earlierOffset) {
    return wallClock - earlierOffset;
  }
  const laterOffset = getOffset(timeZone, wallClock + DAY_MS);
  const timeExists = getOffset(timeZone, wallClock - laterOffset) === laterOffset;
  return wallClock - (timeExists ? laterOffset : earlierOffset);
}

export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  return fromWallClock(toEpochDay(date) * DAY_MS + toMinuteOfDay(time) * MINUTE_MS, timeZone);
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return fromEpochDay(Math.floor(toWallClock(instant, timeZone) / DAY_MS));
}

export function toLocalMinute(instant: Instant, timeZone: string): number {
  return Math.floor((toWallClock(instant, timeZone) % DAY_MS) / MINUTE_MS);
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  return fromMinuteOfDay(toLocalMinute(instant, timeZone));
}

/** Formats `instant` without its milliseconds. */
export function toIsoInstant(instant: Instant): IsoInstant {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}

/** Returns the interval of a period that starts on `date`. A clock change can leave it empty. */
export function getPeriodInterval(
  date: LocalDate,
  start: LocalTime,
  end: LocalTime,
  timeZone: string,
): Interval {
  const endDate = endsOnNextDate(start, end) ? addDays(date, 1) : date;
  return { start: toInstant(date, start, timeZone), end: toInstant(endDate, end, timeZone) };
}

/** Returns the interval from the first midnight of `range` to the midnight after it. */
export function getRangeInterval({ from, to }: DateRange, timeZone: string): Interval {
  return {
    start: toInstant(from, '00:00', timeZone),
    end: toInstant(addDays(to, 1), '00:00', timeZone),
  };
}

export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return getRangeInterval({ from: date, to: date }, timeZone);
}

/** Returns the local dates that `interval` overlaps. */
export function getIntervalRange({ start, end }: Interval, timeZone: string): DateRange {
  return { from: toLocalDate(start, timeZone), to: toLocalDate(end - 1, timeZone) };
}
