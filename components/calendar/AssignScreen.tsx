import { useRouter } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Button, IconButton, Screen } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useBulkAssignment } from '@/hooks/useBulkAssignment';
import { useCalendarPeriod } from '@/hooks/useCalendarPeriod';
import type { ShiftChip } from '@/lib/domain/queries/month';
import { listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';
import type { LocalDate, ShiftType } from '@/lib/domain/rows';

import { MonthView } from './MonthView';
import { NoShiftTypesScreen } from './NoShiftTypesScreen';
import { PeriodHeader } from './PeriodHeader';
import { ShiftPalette } from './ShiftPalette';

interface Selection {
  chip: ShiftChip;
  /** The types that existed when `chip` was selected. */
  knownTypes: ShiftType[];
}

/** A type created since the last selection is selected; so is the first type at the start. */
function resolveSelection({ chip, knownTypes }: Selection, shiftTypes: ShiftType[]): ShiftChip {
  const newType = shiftTypes.find(({ id }) => !knownTypes.some((known) => known.id === id));
  if (newType) return newType;
  if (chip === null || chip === 'off') return chip;
  return shiftTypes.find(({ id }) => id === chip.id) ?? 'off';
}

/** Assigns the selected shift to each tapped date, starting in the month of `date`. */
export function AssignScreen({ date }: { date?: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const period = useCalendarPeriod('month', date);
  const shiftTypes = listOwnShiftTypes(useHouseholdView());
  const [selection, setSelection] = useState<Selection>({
    chip: shiftTypes[0] ?? 'off',
    knownTypes: shiftTypes,
  });
  const chip = resolveSelection(selection, shiftTypes);
  const { changedDateCount, assignDate, undoLastStep } = useBulkAssignment(chip);

  function createShiftType(): void {
    setSelection({ chip, knownTypes: shiftTypes });
    router.push('/edit/shift-type');
  }

  function finishAssignment(): void {
    router.dismissTo({ pathname: '/', params: date ? { date } : {} });
  }

  if (shiftTypes.length === 0) return <NoShiftTypesScreen onCreate={createShiftType} />;

  const tagline =
    changedDateCount > 0
      ? t('calendar.assign.changed', { count: changedDateCount })
      : t('calendar.assign.hint');
  return (
    <Screen
      header={
        <>
          <PeriodHeader period={period} tagline={tagline} />
          <OfflineBanner />
        </>
      }
      footer={
        <ShiftPalette
          shiftTypes={shiftTypes}
          selectedChip={chip}
          onSelect={(selectedChip) => setSelection({ chip: selectedChip, knownTypes: shiftTypes })}
          onCreate={createShiftType}
          actions={
            <>
              <IconButton
                icon={Undo2}
                label={t('calendar.assign.undoLast')}
                isDisabled={changedDateCount === 0}
                onPress={undoLastStep}
              />
              <Button label={t('common.done')} onPress={finishAssignment} />
            </>
          }
        />
      }
    >
      <MonthView period={period} onPressDate={assignDate} />
    </Screen>
  );
}
