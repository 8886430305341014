import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CalendarScreen } from '@/components/calendar/CalendarScreen';
import { dateSchema } from '@/lib/forms/dateSchema';

/** An invalid `date` shows today: the home screen has no screen to go back to. */
export default function CalendarRoute(): ReactElement {
  return <CalendarScreen date={dateSchema.safeParse(useLocalSearchParams().date).data} />;
}
