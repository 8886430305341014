import { createContext, use } from 'react';

import type { HouseholdView } from '@/lib/domain/householdView';

export const HouseholdViewContext = createContext<HouseholdView | null>(null);

/** Returns the current view. Routes under `app/(household)` render only once there is one. */
export function useHouseholdView(): HouseholdView {
  const view = use(HouseholdViewContext);
  if (!view) throw new Error('useHouseholdView was called outside HouseholdViewContext.');
  return view;
}
