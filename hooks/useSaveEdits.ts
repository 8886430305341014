import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { type CountLimitName, findExceededLimit } from '@/lib/domain/commands/countLimits';
import { planUndo } from '@/lib/domain/undo';
import { playSuccessHaptic, playWarningHaptic } from '@/lib/haptics';
import type { EditSource } from '@/lib/services';

interface SaveOptions {
  /** Shown in a toast whose Undo restores the rows that the edits replace. */
  undoMessage?: string;
  /** Plays the warning haptic instead of the success one. */
  addsConflicts?: boolean;
}

/** Resolves to false, having told the user, when the edits exceed a limit or cannot be stored. */
type SaveEdits = (source: EditSource, options?: SaveOptions) => Promise<boolean>;

export function useSaveEdits(): SaveEdits {
  const { t } = useTranslation();
  const { adapters, commitEdits } = useServices();

  return useCallback(
    async function saveEdits(source, { undoMessage, addsConflicts = false } = {}) {
      let undoEdits: EditSource = [];
      let exceededLimit: CountLimitName | undefined;
      try {
        await commitEdits((view) => {
          const edits = typeof source === 'function' ? source(view) : source;
          undoEdits = planUndo(view, edits);
          exceededLimit = findExceededLimit(view, edits);
          return exceededLimit ? [] : edits;
        });
      } catch {
        playWarningHaptic();
        return false;
      }

      if (exceededLimit) {
        adapters.showToast({
          text: t(`limits.${exceededLimit}`, { limit: LIMITS[exceededLimit] }),
        });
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
