import { useCallback, useSyncExternalStore } from 'react';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { MINUTE_MS } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';
import { type Instant, toLocalDate } from '@/lib/domain/zones';

/** Re-renders when `select(now)` changes, checking each minute and on foregrounding. */
function useClockValue<Value>(select: (now: Instant) => Value): Value {
  const { adapters } = useServices();
  const { clock } = adapters;

  const subscribe = useCallback(
    (notify: () => void) => {
      let cancelTimer: () => void;
      function waitForNextMinute(): void {
        cancelTimer = clock.startTimer(
          () => {
            notify();
            waitForNextMinute();
          },
          MINUTE_MS - (clock.now() % MINUTE_MS),
        );
      }
      waitForNextMinute();
      const unsubscribe = adapters.subscribeToForeground(notify);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [adapters, clock],
  );

  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

/** Returns the start of the current minute. */
export function useNow(): Instant {
  return useClockValue((now) => now - (now % MINUTE_MS));
}

/** Returns today's date in the viewer's time zone. */
export function useToday(): LocalDate {
  const { timeZone } = useHouseholdView().user;
  return useClockValue((now) => toLocalDate(now, timeZone));
}
