import CalendarRange from 'lucide-react-native/icons/calendar-range';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeChip, DateTimePrompt } from '@/components/forms/DateTimeChip';
import { Chip, Field, IconButton, ListRow, Row, RowGroup, SwitchRow } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import type { LocalDate } from '@/lib/domain/rows';

interface OptionalDateRowProps {
  label: string;
  value: LocalDate | null;
  /** Where the picker opens while there is no value. */
  initialDate: LocalDate;
  onChange: (value: LocalDate | null) => void;
}

function OptionalDateRow({
  label,
  value,
  initialDate,
  onChange,
}: OptionalDateRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const pickerProps = { mode: 'date', label, onChange } as const;
  const noDateText = t('care.dates.none');

  return (
    <>
      <ListRow
        title={label}
        trailing={
          value === null ? (
            <Chip
              label={noDateText}
              accessibilityLabel={`${label}, ${noDateText}`}
              onPress={() => setIsPicking(true)}
            />
          ) : (
            <Row gap="xs">
              <DateTimeChip {...pickerProps} value={value} dateStyle="dayShortMonthYear" />
              <IconButton
                icon={X}
                label={t('care.dates.clear', { label })}
                onPress={() => onChange(null)}
              />
            </Row>
          )
        }
      />
      {isPicking && (
        <DateTimePrompt {...pickerProps} value={initialDate} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

interface DateLimitFieldsProps {
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  error?: string;
  onChange: (name: 'startDate' | 'endDate', date: LocalDate | null) => void;
}

export function DateLimitFields({
  startDate,
  endDate,
  error,
  onChange,
}: DateLimitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isLimited, setIsLimited] = useState(startDate !== null || endDate !== null);

  function toggleLimits(value: boolean): void {
    setIsLimited(value);
    onChange('startDate', null);
    onChange('endDate', null);
  }

  return (
    <Field error={error}>
      <RowGroup>
        <SwitchRow
          icon={CalendarRange}
          title={t('care.dates.title')}
          subtitle={t('care.dates.subtitle')}
          value={isLimited}
          onChange={toggleLimits}
        />
        {isLimited && (
          <OptionalDateRow
            label={t('care.dates.first')}
            value={startDate}
            initialDate={today}
            onChange={(date) => onChange('startDate', date)}
          />
        )}
        {isLimited && (
          <OptionalDateRow
            label={t('care.dates.last')}
            value={endDate}
            initialDate={startDate ?? today}
            onChange={(date) => onChange('endDate', date)}
          />
        )}
      </RowGroup>
    </Field>
  );
}
