import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeChip } from '@/components/forms/DateTimeChip';
import { Field, ListRow, RowGroup, SegmentedControl } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { LocalDate } from '@/lib/domain/rows';
import { findRangeError, moveStartDate, type PatternDraft } from '@/lib/forms/patternDraft';

interface DateRowProps {
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

function DateRow(props: DateRowProps): ReactElement {
  return (
    <ListRow
      title={props.label}
      trailing={<DateTimeChip mode="date" dateStyle="weekdayDayMonthYear" {...props} />}
    />
  );
}

interface PatternRangeFieldsProps {
  draft: PatternDraft;
  onChange: (draft: PatternDraft) => void;
}

/** The dates that a pattern fills, and whether it replaces the manual edits among them. */
export function PatternRangeFields({ draft, onChange }: PatternRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { range, keepManualEdits } = draft;
  const error = findRangeError(range);
  return (
    <>
      <Field
        error={
          error ? t(`patterns.errors.${error}`, { count: LIMITS.patternRangeDays }) : undefined
        }
      >
        <RowGroup>
          <DateRow
            label={t('common.starts')}
            value={range.from}
            onChange={(from) => onChange(moveStartDate(draft, from))}
          />
          <DateRow
            label={t('common.ends')}
            value={range.to}
            onChange={(to) => onChange({ ...draft, range: { ...range, to } })}
          />
        </RowGroup>
      </Field>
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
