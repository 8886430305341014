import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CareWindowEditor } from '@/components/care/CareWindowEditor';
import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useOpenedRow } from '@/hooks/useOpenedRow';

export default function CaregiverRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { caregiverWindows } = useHouseholdView();
  const window = useOpenedRow(id ? caregiverWindows.get(id) : undefined);

  if (id !== undefined && !window) return <NotFoundScreen />;
  // No weekday is preselected, because a day left selected by mistake would look covered.
  return (
    <CareWindowEditor
      entity="caregiverWindow"
      savedWindow={window}
      presetValues={{ weekdays: [] }}
    />
  );
}
