import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CareWindowEditor } from '@/components/care/CareWindowEditor';

export default function CaregiverRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  // No weekday is preselected, because a day left selected by mistake would look covered.
  return <CareWindowEditor entity="caregiverWindow" savedId={id} presetValues={{ weekdays: [] }} />;
}
