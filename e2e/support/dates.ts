/** The server runs on the real clock, so tests choose dates relative to today. */
import { TIME_ZONE } from '@/dev/factories';
import { addDays, DAYS_PER_WEEK, getWeekday } from '@/lib/domain/dates';
import { toLocalDate } from '@/lib/domain/zones';

export const WEEKDAY = {
  monday: 1,
  tuesday: 2,
  wednesday: 3,
  thursday: 4,
  friday: 5,
  saturday: 6,
  sunday: 7,
};

export function getToday(): string {
  return toLocalDate(Date.now(), TIME_ZONE);
}

/** Returns the date of `weekday` in the week that starts next Monday. */
export function getDateNextWeek(weekday: number): string {
  const today = getToday();
  return addDays(today, DAYS_PER_WEEK - getWeekday(today) + weekday);
}
