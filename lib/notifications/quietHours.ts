import { addDays } from '@/lib/domain/dates';
import type { User } from '@/lib/domain/rows';
import { getPeriodInterval, type Instant, toLocalDate } from '@/lib/domain/zones';

/** Returns the end of the user's quiet hours if they contain `dueAt`, and otherwise `dueAt`. */
export function getDeliveryTime(dueAt: Instant, { notificationPrefs, timeZone }: User): Instant {
  const { quietStart, quietEnd } = notificationPrefs;
  if (quietStart === null || quietEnd === null) return dueAt;
  const date = toLocalDate(dueAt, timeZone);
  const quietPeriod = [addDays(date, -1), date]
    .map((startDate) => getPeriodInterval(startDate, quietStart, quietEnd, timeZone))
    .find(({ start, end }) => start <= dueAt && dueAt < end);
  return quietPeriod?.end ?? dueAt;
}
