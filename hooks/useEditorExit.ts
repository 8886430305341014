import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from './useDialogs';
import { useGoBack } from './useGoBack';

/**
 * Asks before an editor with unsaved edits closes, by any means. The returned function leaves,
 * once and without asking, for use after a save or a delete; `navigate` defaults to going back.
 */
export function useEditorExit(hasUnsavedEdits: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { askConfirmation } = useDialogs();
  const isFinished = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const mayClose =
      isFinished.current ||
      (await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (mayClose) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    if (isFinished.current) return;
    isFinished.current = true;
    navigate();
  };
}
