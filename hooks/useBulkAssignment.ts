import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { assignShift, clearAssignment } from '@/lib/domain/commands/assignments';
import type { Edit } from '@/lib/domain/edits';
import type { HouseholdView } from '@/lib/domain/householdView';
import { getShiftChip, type ShiftChip } from '@/lib/domain/queries/month';
import type { LocalDate } from '@/lib/domain/rows';
import { invertEdits } from '@/lib/domain/undo';
import { playSelectionHaptic, playWarningHaptic } from '@/lib/haptics';

import { useSaveEdits } from './useSaveEdits';

interface UndoStep {
  date: LocalDate;
  edits: Edit[];
}

interface BulkAssignment {
  /** The number of distinct dates among the steps that have not been undone. */
  changedDateCount: number;
  /** Keeps its identity while `chip` does, so memoized cells can take it as a prop. */
  assignDate: (date: LocalDate) => Promise<void>;
  undoLastStep: () => Promise<void>;
}

function buildEdits(view: HouseholdView, date: LocalDate, chip: ShiftChip): Edit[] {
  if (getShiftChip(view, view.user.id, date) === chip) return [];
  if (chip === null) return clearAssignment(view, date);
  return assignShift(view, date, chip === 'off' ? null : chip.id);
}

/**
 * Saves `chip` on one date at a time; a null `chip` clears. However the screen closes, a toast then
 * offers to undo every step.
 */
export function useBulkAssignment(chip: ShiftChip): BulkAssignment {
  const { t } = useTranslation();
  const { adapters, commitEdits } = useServices();
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  // Newest first, which is the order in which the steps are undone.
  const [steps, setSteps] = useState<UndoStep[]>([]);
  const changedDateCount = new Set(steps.map(({ date }) => date)).size;

  const assignDate = useCallback(
    async (date: LocalDate) => {
      playSelectionHaptic();
      let undoEdits: Edit[] = [];
      try {
        await commitEdits((view) => {
          const edits = buildEdits(view, date, chip);
          undoEdits = invertEdits(view, edits);
          return edits;
        });
      } catch {
        // `commitEdits` has shown the failure in a toast.
        playWarningHaptic();
        return;
      }
      if (undoEdits.length > 0) setSteps((earlier) => [{ date, edits: undoEdits }, ...earlier]);
    },
    [chip, commitEdits],
  );

  async function undoLastStep(): Promise<void> {
    const [lastStep] = steps;
    if (lastStep && (await saveEdits(lastStep.edits))) {
      setSteps((current) => current.filter((step) => step !== lastStep));
    }
  }

  function offerFullUndo(): void {
    if (changedDateCount === 0) return;
    adapters.showToast({
      text: t('calendar.assign.changed', { count: changedDateCount }),
      action: {
        label: t('common.undo'),
        onPress: () => void saveEdits(steps.flatMap(({ edits }) => edits)),
      },
    });
  }

  useEffect(() => navigation.addListener('beforeRemove', offerFullUndo));

  return { changedDateCount, assignDate, undoLastStep };
}
