import type { TFunction } from 'i18next';

import type { EventFields } from '@/lib/domain/commands/eventFields';
import type { CalendarEvent, LocalDate, ReminderMinutes } from '@/lib/domain/rows';

import { capitalise, type DateStyle, type Formatter } from './createFormatter';

const REMINDER_MINUTES = [null, 10, 60, 1440] as const;

/** Reads "None" or "1 hour before". */
export function describeReminder(t: TFunction, minutes: ReminderMinutes | null): string {
  return t(`events.reminder.options.${minutes ?? 'none'}`);
}

export function listReminderOptions(
  t: TFunction,
): { value: ReminderMinutes | null; label: string }[] {
  return REMINDER_MINUTES.map((value) => ({ value, label: describeReminder(t, value) }));
}

/** Reads "Never", "Every week" or "Every week until 30 Jun 2027". */
export function describeRepeat(
  t: TFunction,
  formatter: Formatter,
  { freq, until }: CalendarEvent['repeat'],
): string {
  const frequency = t(`events.repeat.options.${freq}`);
  if (until === null) return frequency;
  const date = formatter.formatDate(until, 'dayShortMonthYear');
  return t('events.repeat.summary', { frequency, date });
}

/** A date shows its year only when that is not the current one. */
export function getEventDateStyle(date: LocalDate, today: LocalDate): DateStyle {
  return date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayShortMonth' : 'dayShortMonthYear';
}

/** Returns two lines: the date and its times, or the start and the end of a longer event. */
export function describeEventTimes(
  t: TFunction,
  { formatDate, formatTime, formatTimeRange }: Formatter,
  { allDay, startDate, startTime, endDate, endTime }: EventFields,
): [string, string] {
  const firstDate = capitalise(formatDate(startDate, 'spoken'));
  if (startDate === endDate) {
    return [firstDate, allDay ? t('events.allDay') : formatTimeRange(startTime, endTime)];
  }
  const date = formatDate(endDate, 'spoken');
  if (allDay) return [firstDate, t('events.details.untilDate', { date })];
  return [
    `${firstDate}, ${formatTime(startTime)}`,
    t('events.details.untilTime', { date, time: formatTime(endTime) }),
  ];
}
