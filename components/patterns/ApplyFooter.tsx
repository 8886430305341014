import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldError, Notice } from '@/components/ui';
import { CONFLICT_HORIZON_DAYS, LIMITS } from '@/constants/limits';
import { findRangeError, isApplicable, type PatternDraft } from '@/lib/forms/patternDraft';

import { usePatternPreview } from './PatternPreviewContext';

interface ApplyFooterProps {
  draft: PatternDraft;
  isSubmitting: boolean;
  onApply: () => void;
}

/** The Apply button, under the error that disables it or the number of conflicts that it would add. */
export function ApplyFooter({ draft, isSubmitting, onApply }: ApplyFooterProps): ReactElement {
  const { t } = useTranslation();
  const preview = usePatternPreview();
  const conflictCount = preview?.addedConflictCount ?? 0;
  const error = findRangeError(draft);
  return (
    <>
      {error && (
        <FieldError message={t(`patterns.errors.${error}`, { count: LIMITS.patternRangeDays })} />
      )}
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
        isDisabled={!isApplicable(draft) || isSubmitting}
      />
    </>
  );
}
