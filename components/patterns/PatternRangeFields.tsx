import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/forms/DateTimeRow';
import { RowGroup, SegmentedControl } from '@/components/ui';
import { moveStartDate, type PatternDraft } from '@/lib/forms/patternDraft';

interface PatternRangeFieldsProps {
  draft: PatternDraft;
  onChange: (draft: PatternDraft) => void;
}

/** The dates that a pattern fills, and whether it replaces the manual edits among them. */
export function PatternRangeFields({ draft, onChange }: PatternRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { range, keepManualEdits } = draft;
  return (
    <>
      <RowGroup>
        <DateTimeRow
          mode="date"
          dateStyle="weekdayDayMonthYear"
          label={t('common.starts')}
          value={range.from}
          onChange={(from) => onChange(moveStartDate(draft, from))}
        />
        <DateTimeRow
          mode="date"
          dateStyle="weekdayDayMonthYear"
          label={t('common.ends')}
          value={range.to}
          onChange={(to) => onChange({ ...draft, range: { ...range, to } })}
        />
      </RowGroup>
      <SegmentedControl
        label={t('patterns.overwrite.title')}
        options={[
          { value: 'keep', label: t('patterns.overwrite.keep') },
          { value: 'replace', label: t('patterns.overwrite.replace') },
        ]}
        value={keepManualEdits ? 'keep' : 'replace'}
        onChange={(value) => onChange({ ...draft, keepManualEdits: value === 'keep' })}
      />
    </>
  );
}
