import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconButton, Notice, Row } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useNow';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { applyPattern, planExtension } from '@/lib/domain/commands/patterns';
import { addDays, countDaysBetween } from '@/lib/domain/dates';
import { type AppliedPattern, findEndingPattern } from '@/lib/domain/queries/patterns';
import type { LocalDate } from '@/lib/domain/rows';

const POSTPONEMENT_DAYS = 7;

/** A postponed offer returns after a week, or on the pattern's last date if that is sooner. */
function getReminderDate(today: LocalDate, lastDate: LocalDate): LocalDate {
  const remainingDayCount = Math.max(countDaysBetween(today, lastDate), 1);
  return addDays(today, Math.min(POSTPONEMENT_DAYS, remainingDayCount));
}

/** Offers to continue the viewer's pattern for a year when it is about to end. */
export function ExtensionOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const saveEdits = useSaveEdits();
  const [isSaving, setIsSaving] = useState(false);
  const today = useToday();
  const { preferences } = useServices().stores;
  const reminderDate = useStore(preferences, (state) => state.extensionReminderDate);
  const endingPattern = findEndingPattern(useHouseholdView(), today);
  if (!endingPattern || (reminderDate !== null && today < reminderDate)) return null;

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
        <Row style={styles.actions}>
          <Button
            label={t('calendar.extension.action')}
            isBusy={isSaving}
            onPress={() => extendPattern(endingPattern)}
          />
          <IconButton
            icon={X}
            variant="plain"
            label={t('calendar.extension.postpone')}
            onPress={() =>
              preferences.setState({
                extensionReminderDate: getReminderDate(today, appliedEndDate),
              })
            }
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: 0, marginRight: -SPACING.md },
});
