/** Conversions between instants and wall-clock values. The device's own zone is never used. */
import { tzOffset } from '@date-fns/tz';

import {
  DAY_MS,
  fromEpochDay,
  fromMinuteOfDay,
  MINUTE_MS,
  toEpochDay,
  toMinuteOfDay,
} from './dates';
import type { LocalDate, LocalTime } from './rows';

/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Instant = number;

/** Returns how many milliseconds `timeZone` is ahead of UTC at `instant`. */
export function getOffset(timeZone: string, instant: Instant): number {
  const offsetMinutes = tzOffset(timeZone, new Date(instant));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`timeZone "${timeZone}" has no UTC offset at instant ${instant}.`);
  }
  return offsetMinutes * MINUTE_MS;
}

/** A nonexistent time moves forward by the gap; an ambiguous time is its first instant. */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  const wallClock = toEpochDay(date) * DAY_MS + toMinuteOfDay(time) * MINUTE_MS;
  const earlierOffset = getOffset(timeZone, wallClock - DAY_MS);
  const laterOffset = getOffset(timeZone, wallClock + DAY_MS);
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => getOffset(timeZone, wallClock - offset) === offset,
  );
  return wallClock - (validOffset ?? earlierOffset);
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return fromEpochDay(Math.floor((instant + getOffset(timeZone, instant)) / DAY_MS));
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  const wallClock = instant + getOffset(timeZone, instant);
  return fromMinuteOfDay(Math.floor((wallClock % DAY_MS) / MINUTE_MS));
}
