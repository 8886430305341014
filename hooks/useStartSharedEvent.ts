import { useRouter } from 'expo-router';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import type { Interval } from '@/lib/domain/intervals';
import type { LocalDate } from '@/lib/domain/rows';
import { toLocalTime } from '@/lib/domain/zones';

/** Returns a function that opens the editor on a new shared event. A null `interval` is all day. */
export function useStartSharedEvent(): (date: LocalDate, interval: Interval | null) => void {
  const router = useRouter();
  const { timeZone } = useHouseholdView().user;
  return (date, interval) => {
    const times = interval && {
      time: toLocalTime(interval.start, timeZone),
      endTime: toLocalTime(interval.end, timeZone),
    };
    const params = { date, shared: '1', ...(times ?? { allDay: '1' }) };
    router.navigate({ pathname: '/edit/event', params });
  };
}
