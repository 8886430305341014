import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { ShiftTypeEditor } from '@/components/shifts/ShiftTypeEditor';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useOpenedRow } from '@/hooks/useOpenedRow';
import { listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';

export default function ShiftTypeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const view = useHouseholdView();
  const shiftType = useOpenedRow(listOwnShiftTypes(view).find((row) => row.id === id));

  if (id !== undefined && !shiftType) return <NotFoundScreen />;
  return <ShiftTypeEditor savedType={shiftType} />;
}
