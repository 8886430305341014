import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useHolidays } from '@/hooks/useHolidays';
import type { DayTimeline } from '@/lib/domain/queries/timeline';

import { ClockChangeNotice } from './ClockChangeNotice';
import { EventRows } from './EventRows';
import { MissingShiftsCard } from './MissingShiftsCard';

/** What concerns the whole day, above the timeline. */
export const AllDayItems = memo(function AllDayItems({
  timeline,
}: {
  timeline: DayTimeline;
}): ReactElement {
  const { date, coverage, allDayEvents } = timeline;
  const holidayName = useHolidays(date).get(date);
  return (
    <>
      {holidayName !== undefined && <Notice icon={Star} tint="amber" text={holidayName} />}
      <ClockChangeNotice date={date} />
      {allDayEvents.length > 0 && <EventRows occurrences={allDayEvents} />}
      {coverage === 'provisional' && <MissingShiftsCard date={date} />}
    </>
  );
});
