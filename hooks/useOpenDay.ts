import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { LocalDate, LocalTime } from '@/lib/domain/rows';

/** Returns a function that opens Day detail. Unlike `push`, a double tap opens it only once. */
export function useOpenDay(): (date: LocalDate, time?: LocalTime) => void {
  const router = useRouter();
  return useCallback(
    (date, time) =>
      router.navigate({ pathname: '/day/[date]', params: time ? { date, time } : { date } }),
    [router],
  );
}
