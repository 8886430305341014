import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useDeferredValue } from 'react';

import { HouseholdViewContext, useHouseholdView } from '@/contexts/HouseholdViewContext';

/** Lets an edit reach the focused screen first. Hidden screens follow in an interruptible render. */
export function ScreenViewProvider({ children }: PropsWithChildren): ReactElement {
  const view = useHouseholdView();
  const deferredView = useDeferredValue(view);
  const isFocused = useIsFocused();
  return (
    <HouseholdViewContext value={isFocused ? view : deferredView}>{children}</HouseholdViewContext>
  );
}
