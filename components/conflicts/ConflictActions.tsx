import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useOpenOccurrence } from '@/hooks/useOpenOccurrence';
import { useSaveEdits } from '@/hooks/useSaveEdits';
import { acknowledgeConflict, reopenConflict } from '@/lib/domain/commands/conflicts';
import { canEditEvent } from '@/lib/domain/commands/events';
import type { Conflict } from '@/lib/domain/queries/conflicts';

interface ConflictActionsProps {
  conflict: Conflict;
  /** Tells this card's buttons from the others' for screen readers. */
  summary: string;
  onAddCover: (conflict: Conflict) => void;
}

export function ConflictActions({
  conflict,
  summary,
  onAddCover,
}: ConflictActionsProps): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const saveEdits = useSaveEdits();
  const openOccurrence = useOpenOccurrence();
  const { source, isAcknowledged } = conflict;

  function getLabels(label: string) {
    return { label, accessibilityLabel: `${label}: ${summary}` };
  }

  function handleAcknowledge(): void {
    const undoMessage = t('conflicts.acknowledgedToast');
    void saveEdits(acknowledgeConflict(view, conflict), { undoMessage });
  }

  function handleReopen(): void {
    void saveEdits(reopenConflict(view, conflict), { undoMessage: t('conflicts.reopenedToast') });
  }

  return (
    <Row wraps>
      {source.kind === 'careNeed' && (
        <Button {...getLabels(t('conflicts.addCover'))} onPress={() => onAddCover(conflict)} />
      )}
      {source.kind === 'event' && canEditEvent(view, source.event) && (
        <Button {...getLabels(t('conflicts.moveEvent'))} onPress={() => openOccurrence(source)} />
      )}
      <Button
        {...getLabels(t(isAcknowledged ? 'conflicts.reopen' : 'conflicts.acknowledge'))}
        variant="secondary"
        onPress={isAcknowledged ? handleReopen : handleAcknowledge}
      />
    </Row>
  );
}
