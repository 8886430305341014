import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { type Conflict, listUpcomingConflicts } from '@/lib/domain/queries/conflicts';

import { useToday } from './useNow';

/** Returns the open and acknowledged conflicts of the next 60 days, sorted by start. */
export function useUpcomingConflicts(): readonly Conflict[] {
  return listUpcomingConflicts(useHouseholdView(), useToday());
}
