import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { addDays, toMinuteOfDay } from '@/lib/domain/dates';
import type { LocalDate, LocalTime } from '@/lib/domain/rows';
import { type Instant, toLocalTime } from '@/lib/domain/zones';
import type { en } from '@/locales/en';

/** A key of `common.dateFormats`, which holds a date-fns pattern for each language. */
export type DateStyle = keyof typeof en.common.dateFormats;

export interface Formatter {
  /** The default style reads "Wed 10 March". */
  formatDate(date: LocalDate, style?: DateStyle): string;
  /** `weekday` is an ISO weekday: 1 is Monday. */
  formatWeekday(weekday: number, style?: DateStyle): string;
  formatTime(time: LocalTime): string;
  /** For axes and blocks. On a 12-hour clock, a whole hour reads "6 PM". */
  formatCompactTime(time: LocalTime): string;
  formatTimeRange(start: LocalTime, end: LocalTime): string;
  formatInstant(instant: Instant, timeZone: string): string;
  formatInterval(interval: { start: Instant; end: Instant }, timeZone: string): string;
  /** Reads "8 h", "30 min" or "7 h 30 min". */
  formatDuration(minuteCount: number): string;
}

interface FormatterOptions {
  t: TFunction;
  language: string;
  uses24HourClock: boolean;
}

const REFERENCE_SUNDAY = '2024-01-07';

/** Spanish writes weekdays and months in lower case, except at the start of a phrase. */
export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter({ t, language, uses24HourClock }: FormatterOptions): Formatter {
  const locale = language === 'es' ? es : enGB;

  function formatDate(date: LocalDate, style: DateStyle = 'weekdayDayMonth'): string {
    return format(parseISO(date), t(`common.dateFormats.${style}`), { locale });
  }

  function formatTime(time: LocalTime): string {
    if (uses24HourClock) return time;
    const hour = Math.floor(toMinuteOfDay(time) / 60) % 24;
    const clockTime = `${hour % 12 || 12}${time.slice(2)}`;
    return t(hour < 12 ? 'common.time.am' : 'common.time.pm', { time: clockTime });
  }

  function formatCompactTime(time: LocalTime): string {
    return uses24HourClock ? time : formatTime(time).replace(':00', '');
  }

  function formatTimeRange(start: LocalTime, end: LocalTime): string {
    return `${formatTime(start)}–${formatTime(end)}`;
  }

  function formatDuration(minuteCount: number): string {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) return t('common.duration.minutes', { minutes });
    if (minutes === 0) return t('common.duration.hours', { hours });
    return t('common.duration.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatDate,
    formatTime,
    formatCompactTime,
    formatTimeRange,
    formatDuration,
    formatWeekday: (weekday, style = 'weekday') =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatInstant: (instant, timeZone) => formatTime(toLocalTime(instant, timeZone)),
    formatInterval: ({ start, end }, timeZone) =>
      formatTimeRange(toLocalTime(start, timeZone), toLocalTime(end, timeZone)),
  };
}
