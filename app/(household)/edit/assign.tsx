import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AssignScreen } from '@/components/calendar/AssignScreen';
import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { dateSchema } from '@/lib/forms/dateSchema';

export default function AssignRoute(): ReactElement {
  const date = dateSchema.optional().safeParse(useLocalSearchParams().date);
  return date.success ? <AssignScreen date={date.data} /> : <NotFoundScreen />;
}
