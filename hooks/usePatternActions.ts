import { useTranslation } from 'react-i18next';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import {
  applyPattern,
  type PatternApplication,
  previewPattern,
  savePattern,
} from '@/lib/domain/commands/patterns';
import type { Pattern } from '@/lib/domain/rows';

import { useDialogs } from './useDialogs';
import { useSaveEdits } from './useSaveEdits';

/** Each action resolves to false when it is cancelled or fails; the user has then been told. */
interface PatternActions {
  applyPattern(application: PatternApplication): Promise<boolean>;
  savePattern(application: PatternApplication): Promise<boolean>;
  deletePattern(pattern: Pattern): Promise<boolean>;
}

export function usePatternActions(): PatternActions {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const saveEdits = useSaveEdits();
  const { askConfirmation } = useDialogs();

  function confirmReplacement(count: number): Promise<boolean> {
    return askConfirmation({
      title: t('patterns.replacement.title', { count }),
      message: t('patterns.replacement.message', { count }),
      confirmLabel: t('patterns.overwrite.replace'),
      isDestructive: true,
    });
  }

  return {
    async applyPattern(application) {
      const preview = previewPattern(view, application);
      const { dayCount, lostManualEditCount, addedConflictCount } = preview;
      if (lostManualEditCount > 0 && !(await confirmReplacement(lostManualEditCount))) return false;
      return saveEdits((latest) => applyPattern(latest, application), {
        undoMessage: t('patterns.applied', { count: dayCount }),
        addsConflicts: addedConflictCount > 0,
      });
    },

    savePattern(application) {
      return saveEdits((latest) => savePattern(latest, application), {
        undoMessage: t('patterns.saved', { name: application.pattern.name }),
      });
    },

    async deletePattern({ id, name }) {
      const isConfirmed = await askConfirmation({
        title: t('patterns.deletion.title', { name }),
        message: t('patterns.deletion.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      return isConfirmed && saveEdits([{ entity: 'pattern', op: 'delete', id }]);
    },
  };
}
