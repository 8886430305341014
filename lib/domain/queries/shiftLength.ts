import { endsOnNextDate, MINUTES_PER_DAY, toMinuteOfDay } from '../dates';
import type { ShiftPeriod } from '../rules/shifts';

/** Returns the total length of `periods` on a date without a clock change. */
export function getScheduledMinutes(periods: readonly ShiftPeriod[]): number {
  return periods.reduce((total, { start, end }) => {
    const endMinute = toMinuteOfDay(end) + (endsOnNextDate(start, end) ? MINUTES_PER_DAY : 0);
    return total + endMinute - toMinuteOfDay(start);
  }, 0);
}
