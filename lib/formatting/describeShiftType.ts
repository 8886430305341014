import type { TFunction } from 'i18next';

import { endsOnNextDate } from '@/lib/domain/dates';
import type { Draft } from '@/lib/domain/edits';
import { getScheduledMinutes } from '@/lib/domain/queries/shiftLength';
import type { ShiftType } from '@/lib/domain/rows';
import { listShiftPeriods, type ShiftPeriod } from '@/lib/domain/rules/shifts';

import type { Formatter } from './createFormatter';

/** Reads "22:00–06:00 next day", or "09:00–13:00, 17:00–21:00" for a split shift. */
export function describeShiftPeriods(
  t: TFunction,
  { formatTimeRange }: Formatter,
  periods: readonly ShiftPeriod[],
): string {
  return periods
    .map(({ start, end }) => {
      const times = formatTimeRange(start, end);
      return endsOnNextDate(start, end) ? t('shifts.summary.overnight', { times }) : times;
    })
    .join(', ');
}

/** Reads "22:00–06:00 next day · 7 h sleep". A type without travel or sleep gives its length. */
export function describeShiftType(
  t: TFunction,
  formatter: Formatter,
  shiftType: Draft<ShiftType>,
): string {
  if (shiftType.isDayOff) return t('shifts.dayOff');

  const { formatDuration } = formatter;
  const { travelMinutes, sleepMinutes } = shiftType;
  const periods = listShiftPeriods(shiftType);
  const details = [];
  if (travelMinutes > 0) {
    details.push(t('shifts.summary.travel', { duration: formatDuration(travelMinutes) }));
  }
  if (sleepMinutes > 0) {
    details.push(t('shifts.summary.sleep', { duration: formatDuration(sleepMinutes) }));
  }
  if (details.length === 0) details.push(formatDuration(getScheduledMinutes(periods)));
  // No-break spaces keep each detail on one line.
  const unbrokenDetails = details.map((detail) => detail.replaceAll(' ', '\u00a0'));
  return [describeShiftPeriods(t, formatter, periods), ...unbrokenDetails].join(' · ');
}
