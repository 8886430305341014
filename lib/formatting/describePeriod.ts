import { countMonthsBetween, type DateRange, getDayOfMonth, listDates } from '@/lib/domain/dates';
import { listConflicts } from '@/lib/domain/queries/conflicts';
import { isSharedDayOff } from '@/lib/domain/queries/sharedAvailability';
import { listMembersWithMissingShifts } from '@/lib/domain/rules/assignments';
import { type Instant, toLocalDate } from '@/lib/domain/zones';
import type { PreferencesState } from '@/lib/stores/createStores';

import { capitalise, type Formatter } from './createFormatter';
import { appendYear } from './describeTime';
import type { WordingContext } from './wordingContext';

interface Period {
  mode: PreferencesState['calendarMode'];
  range: DateRange;
}

/** Reads "March 2027", "8–14 March" or "29 Mar – 4 Apr". */
export function formatPeriodTitle({ mode, range }: Period, { formatDate }: Formatter): string {
  const { from, to } = range;
  if (mode === 'month') return capitalise(formatDate(from, 'monthYear'));
  if (countMonthsBetween(from, to) === 0) {
    return `${getDayOfMonth(from)}–${getDayOfMonth(to)} ${formatDate(to, 'month')}`;
  }
  return `${formatDate(from, 'dayShortMonth')} – ${formatDate(to, 'dayShortMonth')}`;
}

/** Returns the most pressing fact about what remains of the period. */
function describeRemainder(
  { mode, range }: Period,
  now: Instant,
  { view, t, formatter }: WordingContext,
): string {
  const today = toLocalDate(now, view.user.timeZone);
  if (range.to < today) return t('calendar.tagline.past');

  const remainder = { from: range.from < today ? today : range.from, to: range.to };
  const count = listConflicts(view, remainder).filter((item) => !item.isAcknowledged).length;
  if (count > 0) return t('calendar.tagline.conflicts', { count });

  const dates = listDates(remainder);
  const dayOff = view.members.length > 1 && dates.find((date) => isSharedDayOff(view, date, now));
  if (dayOff === today) return t('calendar.tagline.togetherToday');
  if (dayOff) {
    const day = formatter.formatDate(dayOff, mode === 'week' ? 'weekdayLong' : 'dayMonth');
    return t('calendar.tagline.together', { day });
  }

  const hasMissingShifts = listMembersWithMissingShifts(view, remainder.from).length > 0;
  return t(hasMissingShifts ? 'calendar.tagline.missingShifts' : 'calendar.tagline.clear');
}

/** Returns the line under the calendar's title. It holds the year, which a week's title lacks. */
export function describePeriod(period: Period, now: Instant, context: WordingContext): string {
  const text = describeRemainder(period, now, context);
  if (period.mode === 'month') return text;
  return appendYear(text, period.range.to, toLocalDate(now, context.view.user.timeZone));
}
