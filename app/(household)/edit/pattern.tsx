import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { PatternBuilder } from '@/components/patterns/PatternBuilder';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useToday } from '@/hooks/useNow';
import { useOpenedRow } from '@/hooks/useOpenedRow';
import { listOwnPatterns } from '@/lib/domain/queries/patterns';
import { dateSchema } from '@/lib/forms/dateSchema';
import { getInitialStartDate } from '@/lib/forms/patternDraft';

const paramsSchema = z.object({ id: z.string(), preset: z.string(), date: dateSchema }).partial();

export default function PatternRoute(): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  const view = useHouseholdView();
  const today = useToday();
  const pattern = useOpenedRow(listOwnPatterns(view).find((row) => row.id === params?.id));

  if (!params || (params.id !== undefined && !pattern)) return <NotFoundScreen />;
  return (
    <PatternBuilder
      savedPattern={pattern}
      presetId={params.preset}
      startDate={getInitialStartDate(params.date ?? today, today)}
    />
  );
}
