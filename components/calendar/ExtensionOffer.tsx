import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { applyPattern, planExtension } from '@/lib/domain/commands/patterns';
import { type AppliedPattern, findEndingPattern } from '@/lib/domain/queries/patterns';

/** Offers to continue the viewer's pattern for a year when it is about to end. */
export function ExtensionOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const saveEdits = useSaveEdits();
  const [isSaving, setIsSaving] = useState(false);
  const endingPattern = findEndingPattern(useHouseholdView(), useToday());
  if (!endingPattern) return null;

  async function extendPattern(pattern: AppliedPattern): Promise<void> {
    setIsSaving(true);
    const extension = planExtension(pattern);
    const date = formatDate(extension.range.to, 'dayShortMonthYear');
    await saveEdits((view) => applyPattern(view, extension), {
      undoMessage: t('calendar.extension.done', { date }),
    });
    setIsSaving(false);
  }

  const { name, appliedEndDate } = endingPattern;
  return (
    <Notice
      icon={Repeat}
      tint="violet"
      text={t('calendar.extension.offer', { name, date: formatDate(appliedEndDate, 'dayMonth') })}
      action={
        <Button
          label={t('calendar.extension.action')}
          isBusy={isSaving}
          onPress={() => extendPattern(endingPattern)}
        />
      }
    />
  );
}
