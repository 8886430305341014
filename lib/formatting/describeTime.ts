import type { TFunction } from 'i18next';

import { countDaysBetween, DAY_MS } from '@/lib/domain/dates';
import { getDuration, type Interval } from '@/lib/domain/intervals';
import type { LocalDate } from '@/lib/domain/rows';
import { getDayInterval, type Instant, toLocalDate } from '@/lib/domain/zones';

import type { DateStyle } from './createFormatter';
import type { WordingContext } from './wordingContext';

/** Reads "Thu 07:00", or with `dateStyle` for example "4 Mar 07:00". */
export function describeInstant(
  instant: Instant,
  { view, formatter }: WordingContext,
  dateStyle: DateStyle = 'weekday',
): string {
  const { timeZone } = view.user;
  const date = formatter.formatDate(toLocalDate(instant, timeZone), dateStyle);
  return `${date} ${formatter.formatInstant(instant, timeZone)}`;
}

/**
 * Reads "15:00–20:00" or "All day". From 24 hours up it reads "Wed 07:00 – Fri 07:00", and from six
 * days up, when a weekday could stand for either end, "3 Mar 07:00 – 17 Mar 07:00".
 */
export function describeInterval(interval: Interval, context: WordingContext): string {
  const { view, t, formatter } = context;
  const { timeZone } = view.user;
  const { start, end } = interval;
  const day = getDayInterval(toLocalDate(start, timeZone), timeZone);
  if (start === day.start && end === day.end) return t('conflicts.allDay');

  const dayCount = getDuration(interval) / DAY_MS;
  if (dayCount < 1) return formatter.formatInterval(interval, timeZone);
  const dateStyle = dayCount < 6 ? 'weekday' : 'dayShortMonth';
  return [start, end].map((instant) => describeInstant(instant, context, dateStyle)).join(' – ');
}

/** Reads "today", "tomorrow", "yesterday", "in 3 days" or "3 days ago". */
export function describeRelativeDate(date: LocalDate, today: LocalDate, t: TFunction): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('day.today');
  return t(dayCount > 0 ? 'day.future' : 'day.past', { count: Math.abs(dayCount) });
}

/** Adds the year of `date` to `text`, unless it is the year of `today`. */
export function appendYear(text: string, date: LocalDate, today: LocalDate): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? text : `${text} · ${year}`;
}
