/**
 * Where a series starts, and which dates it skips, after one of its occurrences is edited.
 *
 * A monthly series takes its day from its start, so a series of the 31st cannot start in February.
 * It starts a month earlier instead, with that occurrence skipped.
 */
import { addDays, countDaysBetween, getDayOfMonth } from '../dates';
import type { CalendarEvent, LocalDate } from '../rows';
import {
  type EventTiming,
  getFirstDate,
  getOccurrenceInterval,
  getSeriesDate,
  getSeriesIndex,
  type Occurrence,
} from '../rules/occurrences';

import { toEventTiming } from './eventFields';

export type Series = EventTiming & Pick<CalendarEvent, 'excludedDates'>;

/** Returns `timing` moved to start on `date`, with the same local times. */
export function moveTiming(timing: EventTiming, date: LocalDate): EventTiming {
  return toEventTiming(getOccurrenceInterval(timing, date, 'UTC'), timing.allDay, timing.timeZone);
}

/** Returns a date of the series after `occurrence` moves to `newDate`, on the series' own day. */
function getAnchor({ event, date }: Occurrence, newDate: LocalDate) {
  const firstDate = getFirstDate(event);
  return event.repeat.freq === 'monthly' && newDate !== date
    ? { date: newDate, index: getSeriesIndex(firstDate, 'monthly', date) }
    : { date: addDays(firstDate, countDaysBetween(date, newDate)), index: 0 };
}

/** Returns the series from occurrence number `firstIndex`, moved so that `occurrence` has `timing`. */
function buildSeries(occurrence: Occurrence, timing: EventTiming, firstIndex: number): Series {
  const { event } = occurrence;
  const { freq } = event.repeat;
  const anchor = getAnchor(occurrence, getFirstDate(timing));
  const getMovedDate = (index: number) => getSeriesDate(anchor.date, freq, index - anchor.index);
  const excludedDates = event.excludedDates
    .map((date) => getSeriesIndex(getFirstDate(event), freq, date))
    .filter((index) => index >= firstIndex)
    .map(getMovedDate);

  const firstDate = getMovedDate(firstIndex);
  if (freq === 'monthly' && getDayOfMonth(firstDate) < getDayOfMonth(anchor.date)) {
    const earlierDate = getMovedDate(firstIndex - 1);
    return { ...moveTiming(timing, earlierDate), excludedDates: [earlierDate, ...excludedDates] };
  }
  return { ...moveTiming(timing, firstDate), excludedDates };
}

/** Moves the whole series so that `occurrence` has `timing`. Skipped occurrences stay skipped. */
export function moveSeries(occurrence: Occurrence, timing: EventTiming): Series {
  return buildSeries(occurrence, timing, 0);
}

/** Like `moveSeries`, without the occurrences before `occurrence`. */
export function splitSeries(occurrence: Occurrence, timing: EventTiming): Series {
  const { event, date } = occurrence;
  const index = getSeriesIndex(getFirstDate(event), event.repeat.freq, date);
  return buildSeries(occurrence, timing, index);
}
