import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionalDateRow } from '@/components/forms/OptionalDateRow';
import { Field, RowGroup, SwitchRow } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import type { CareWindowValues } from '@/lib/forms/careWindowForm';

interface DateLimitFieldsProps {
  values: CareWindowValues;
  error?: string;
  onChange: (changes: Partial<CareWindowValues>) => void;
}

export function DateLimitFields({ values, error, onChange }: DateLimitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { startDate, endDate } = values;
  const [isLimited, setIsLimited] = useState(startDate !== null || endDate !== null);

  function toggleLimits(value: boolean): void {
    setIsLimited(value);
    onChange({ startDate: null, endDate: null });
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
            emptyText={t('care.dates.none')}
            clearLabel={t('care.dates.removeFirst')}
            onChange={(date) => onChange({ startDate: date })}
          />
        )}
        {isLimited && (
          <OptionalDateRow
            label={t('care.dates.last')}
            value={endDate}
            initialDate={startDate ?? today}
            emptyText={t('care.dates.none')}
            clearLabel={t('care.dates.removeLast')}
            onChange={(date) => onChange({ endDate: date })}
          />
        )}
      </RowGroup>
    </Field>
  );
}
