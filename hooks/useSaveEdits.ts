import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { planUndo } from '@/lib/domain/undo';
import { playSuccessHaptic, playWarningHaptic } from '@/lib/haptics';
import type { EditSource } from '@/lib/services';

interface SaveOptions {
  /** Shown in a toast whose Undo restores the rows that the edits replace. */
  undoMessage?: string;
  /** Plays the warning haptic instead of the success one. */
  addsConflicts?: boolean;
}

/** Resolves to false when the edits could not be stored; `commitEdits` has then told the user. */
type SaveEdits = (source: EditSource, options?: SaveOptions) => Promise<boolean>;

export function useSaveEdits(): SaveEdits {
  const { t } = useTranslation();
  const { adapters, commitEdits } = useServices();

  return useCallback(
    async function saveEdits(source, { undoMessage, addsConflicts = false } = {}) {
      let undoEdits: EditSource = [];
      try {
        await commitEdits((view) => {
          const edits = typeof source === 'function' ? source(view) : source;
          undoEdits = planUndo(view, edits);
          return edits;
        });
      } catch {
        playWarningHaptic();
        return false;
      }

      if (addsConflicts) playWarningHaptic();
      else playSuccessHaptic();

      if (undoMessage !== undefined) {
        adapters.showToast({
          text: undoMessage,
          action: { label: t('common.undo'), onPress: () => void saveEdits(undoEdits) },
        });
      }
      return true;
    },
    [adapters, commitEdits, t],
  );
}
