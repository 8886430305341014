import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { DayScreen } from '@/components/day-detail/DayScreen';
import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { dateSchema, timeSchema } from '@/lib/forms/dateSchema';

const paramsSchema = z.object({ date: dateSchema, time: timeSchema.optional() });

export default function DayRoute(): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  if (!params) return <NotFoundScreen />;
  return <DayScreen key={params.time} date={params.date} initialTime={params.time} />;
}
