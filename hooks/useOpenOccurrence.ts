import { useRouter } from 'expo-router';

import type { Occurrence } from '@/lib/domain/rules/occurrences';

/** Returns a function that opens an occurrence in the event editor. */
export function useOpenOccurrence(): (occurrence: Occurrence) => void {
  const router = useRouter();
  return ({ event, date }) =>
    router.navigate({ pathname: '/edit/event', params: { id: event.id, occurrence: date } });
}
