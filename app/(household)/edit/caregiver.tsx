import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CareWindowEditor } from '@/components/care/CareWindowEditor';

export default function CaregiverRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <CareWindowEditor entity="caregiverWindow" savedId={id} />;
}
