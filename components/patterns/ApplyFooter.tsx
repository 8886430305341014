import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';

import { usePatternPreview } from './PatternPreviewContext';

interface ApplyFooterProps {
  isDisabled: boolean;
  onApply: () => void;
}

/** The Apply button, under the number of conflicts that it would add. */
export function ApplyFooter({ isDisabled, onApply }: ApplyFooterProps): ReactElement {
  const { t } = useTranslation();
  const preview = usePatternPreview();
  const conflictCount = preview?.addedConflictCount ?? 0;
  return (
    <>
      {conflictCount > 0 && (
        <Notice
          icon={TriangleAlert}
          text={t('patterns.preview.conflicts', {
            count: conflictCount,
            dayCount: CONFLICT_HORIZON_DAYS,
          })}
        />
      )}
      <Button
        size="large"
        label={preview ? t('patterns.applyTo', { count: preview.dayCount }) : t('patterns.apply')}
        onPress={onApply}
        isDisabled={isDisabled}
      />
    </>
  );
}
