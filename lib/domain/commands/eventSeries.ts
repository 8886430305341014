/** Where a series starts, and which dates it skips, after one of its occurrences is edited. */
import { addDays, addMonths, countDaysBetween, getDayOfMonth } from '../dates';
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

/** Returns the series' first date once `occurrence` has moved to `newDate`. */
function getMovedFirstDate({ event, date }: Occurrence, newDate: LocalDate): LocalDate {
  const firstDate = getFirstDate(event);
  return event.repeat.freq === 'monthly' && newDate !== date
    ? addMonths(newDate, -getSeriesIndex(firstDate, 'monthly', date))
    : addDays(firstDate, countDaysBetween(date, newDate));
}

/** Moves the whole series so that `occurrence` has `timing`. Skipped occurrences stay skipped. */
export function moveSeries(occurrence: Occurrence, timing: EventTiming): Series {
  const { event } = occurrence;
  const { freq } = event.repeat;
  const firstDate = getMovedFirstDate(occurrence, getFirstDate(timing));
  return {
    ...moveTiming(timing, firstDate),
    excludedDates: event.excludedDates.map((date) =>
      getSeriesDate(firstDate, freq, getSeriesIndex(getFirstDate(event), freq, date)),
    ),
  };
}

/** Returns the series of `occurrence` and those after it, where `occurrence` has `timing`. */
export function splitSeries(occurrence: Occurrence, timing: EventTiming): Series {
  const moved = moveSeries(occurrence, timing);
  const firstDate = getFirstDate(moved);
  const date = getFirstDate(timing);
  const excludedDates = moved.excludedDates.filter((excludedDate) => excludedDate > date);
  const isInShortMonth =
    occurrence.event.repeat.freq === 'monthly' && getDayOfMonth(date) < getDayOfMonth(firstDate);
  if (!isInShortMonth) return { ...timing, excludedDates };

  // Starting on 28 February would move a series of the 31st to the 28th. It starts a month earlier
  // instead, with that occurrence skipped.
  const previousDate = addMonths(firstDate, getSeriesIndex(firstDate, 'monthly', date) - 1);
  return { ...moveTiming(timing, previousDate), excludedDates: [previousDate, ...excludedDates] };
}
