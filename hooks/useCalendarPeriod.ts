import { useRouter } from 'expo-router';

import { LIMITS } from '@/constants/limits';
import { useDeviceLocale } from '@/contexts/LocaleContext';
import {
  addDays,
  containsDate,
  type DateRange,
  getMonthRange,
  getWeekRange,
} from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';
import type { PreferencesState } from '@/lib/stores/createStores';

import { useToday } from './useNow';

type CalendarMode = PreferencesState['calendarMode'];

export interface CalendarPeriod {
  mode: CalendarMode;
  range: DateRange;
  /** Null at the first supported date. */
  showPrevious: (() => void) | null;
  /** Null at the last supported date. */
  showNext: (() => void) | null;
  showToday: () => void;
}

/**
 * Returns the month or week that contains `date`, or today when `date` is undefined. Moving to
 * another period sets the route's `date` param, from which the add menu starts.
 */
export function useCalendarPeriod(mode: CalendarMode, date?: LocalDate): CalendarPeriod {
  const router = useRouter();
  const today = useToday();
  const { firstWeekday } = useDeviceLocale();

  function getRange(dateInPeriod: LocalDate): DateRange {
    return mode === 'month'
      ? getMonthRange(dateInPeriod)
      : getWeekRange(dateInPeriod, firstWeekday);
  }

  function showPeriod(dateInPeriod: LocalDate): void {
    const period = getRange(dateInPeriod);
    const firstDate = period.from < LIMITS.minDate ? LIMITS.minDate : period.from;
    router.setParams({ date: containsDate(period, today) ? undefined : firstDate });
  }

  const range = getRange(date ?? today);
  return {
    mode,
    range,
    showPrevious: range.from > LIMITS.minDate ? () => showPeriod(addDays(range.from, -1)) : null,
    showNext: range.to < LIMITS.maxDate ? () => showPeriod(addDays(range.to, 1)) : null,
    showToday: () => showPeriod(today),
  };
}
