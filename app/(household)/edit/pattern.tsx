import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { PatternBuilder } from '@/components/patterns/PatternBuilder';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useToday } from '@/hooks/useNow';
import { listOwnPatterns } from '@/lib/domain/queries/patterns';
import { dateSchema } from '@/lib/forms/dateSchema';
import { getInitialStartDate } from '@/lib/forms/patternDraft';

export default function PatternRoute(): ReactElement {
  const today = useToday();
  const {
    id,
    preset,
    date = today,
  } = useLocalSearchParams<{ id?: string; preset?: string; date?: string }>();
  const view = useHouseholdView();
  // Read once, so that the builder outlives the deletion of its row.
  const [pattern] = useState(() => listOwnPatterns(view).find((row) => row.id === id));

  if ((id !== undefined && !pattern) || !dateSchema.safeParse(date).success)
    return <NotFoundScreen />;
  return (
    <PatternBuilder
      savedPattern={pattern}
      presetId={preset}
      startDate={getInitialStartDate(date, today)}
    />
  );
}
