import type { TFunction } from 'i18next';

import { getSingleDate, type WindowFields } from '@/lib/domain/careWindows';

import { capitalise, type Formatter } from './createFormatter';

const WEEKDAY_SET_NAMES = new Map([
  ['1234567', 'everyDay'],
  ['12345', 'weekdays'],
  ['67', 'weekends'],
] as const);

type WeeklyTimes = Pick<WindowFields, 'weekdays' | 'start' | 'end'>;

function describeWeekdays(t: TFunction, { formatWeekday }: Formatter, weekdays: number[]): string {
  for (const [digits, name] of WEEKDAY_SET_NAMES) {
    if (weekdays.join('') === digits) return t(`care.days.${name}`);
  }
  const style = weekdays.length === 1 ? 'weekdayLong' : 'weekday';
  return capitalise(weekdays.map((weekday) => formatWeekday(weekday, style)).join(', '));
}

/** Reads "Weekdays · 15:00–20:00". */
export function describeWeeklyTimes(
  t: TFunction,
  formatter: Formatter,
  { weekdays, start, end }: WeeklyTimes,
): string {
  return `${describeWeekdays(t, formatter, weekdays)} · ${formatter.formatTimeRange(start, end)}`;
}

/** Reads "7 Jan 2027 – 22 Jun 2027", or null for a window with neither date. */
function describeDateLimits(
  t: TFunction,
  { formatDate }: Formatter,
  { startDate, endDate }: Pick<WindowFields, 'startDate' | 'endDate'>,
): string | null {
  const from = startDate && formatDate(startDate, 'dayShortMonthYear');
  const to = endDate && formatDate(endDate, 'dayShortMonthYear');
  if (from && to) return `${from} – ${to}`;
  if (from) return t('care.dates.from', { date: from });
  return to && t('care.dates.until', { date: to });
}

export function describeCareWindow(
  t: TFunction,
  formatter: Formatter,
  window: WindowFields,
): string {
  const date = getSingleDate(window);
  if (date !== null) {
    return `${capitalise(formatter.formatDate(date))} · ${formatter.formatTimeRange(window.start, window.end)}`;
  }
  return [describeWeeklyTimes(t, formatter, window), describeDateLimits(t, formatter, window)]
    .filter(Boolean)
    .join('\n');
}
