import type { TFunction } from 'i18next';

import type { MonthCell, ShiftChip } from '@/lib/domain/queries/month';
import type { Member } from '@/lib/domain/rows';

import type { Formatter } from './createFormatter';

interface CalendarDay extends Pick<
  MonthCell,
  'date' | 'coverage' | 'eventCount' | 'hasOtherConflict'
> {
  isToday: boolean;
  holidayName: string | undefined;
  shifts: { member: Member | null; chip: ShiftChip }[];
}

/** Returns what a screen reader announces for a date of the month grid or the week view. */
export function describeCalendarDay(day: CalendarDay, t: TFunction, formatter: Formatter): string {
  const { date, isToday, shifts, coverage, holidayName, eventCount, hasOtherConflict } = day;
  return [
    formatter.formatDate(date, 'spoken'),
    isToday && t('calendar.day.today'),
    ...shifts.map(
      ({ member, chip }) =>
        member && chip && `${member.displayName}: ${chip === 'off' ? t('common.off') : chip.name}`,
    ),
    coverage !== 'none' && t(`calendar.day.${coverage}`),
    holidayName && t('calendar.day.holiday', { name: holidayName }),
    eventCount > 0 && t('calendar.day.events', { count: eventCount }),
    hasOtherConflict && t('calendar.day.conflict'),
  ]
    .filter(Boolean)
    .join(', ');
}
