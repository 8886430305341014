import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DateTimePrompt } from '@/components/forms/DateTimeChip';
import { Field, ListRow, RowGroup, SegmentedControl } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalDate } from '@/lib/domain/rows';
import { findRangeError, moveStartDate, type PatternDraft } from '@/lib/forms/patternDraft';

interface DateRowProps {
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

function DateRow({ label, value, onChange }: DateRowProps): ReactElement {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        title={label}
        value={formatDate(value, 'weekdayDayMonthYear')}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePrompt
          mode="date"
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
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
