import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/forms/DateTimeRow';
import { PeriodRows } from '@/components/forms/PeriodRows';
import { Field, RowGroup, SegmentedControl, SwitchRow } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import type { LocalDate } from '@/lib/domain/rows';
import type { CareWindowValues } from '@/lib/forms/careWindowForm';

import { DateLimitFields } from './DateLimitFields';
import { HouseholdTimeGroup } from './HouseholdTimeGroup';
import { SkippedDateList } from './SkippedDateList';
import { WeekdayPicker } from './WeekdayPicker';

interface CareWindowFieldsProps {
  values: CareWindowValues;
  errors: FieldErrors<CareWindowValues>;
  excludedDates: readonly LocalDate[];
  onChange: (changes: Partial<CareWindowValues>) => void;
}

/** The days and times on which a window applies. */
export function CareWindowFields({
  values,
  errors,
  excludedDates,
  onChange,
}: CareWindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { restoredDates } = values;
  const isWeekly = values.recurrence === 'weekly';

  return (
    <>
      <Field label={t('care.editor.when')} error={errors.weekdays?.message}>
        <SegmentedControl
          label={t('care.editor.when')}
          options={[
            { value: 'weekly', label: t('care.editor.weekly') },
            { value: 'once', label: t('care.editor.once') },
          ]}
          value={values.recurrence}
          onChange={(recurrence) => onChange({ recurrence })}
        />
        {isWeekly && (
          <WeekdayPicker value={values.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
        )}
      </Field>
      <HouseholdTimeGroup>
        {!isWeekly && (
          <DateTimeRow
            mode="date"
            label={t('care.editor.date')}
            value={values.date}
            onChange={(date) => onChange({ date })}
          />
        )}
        <PeriodRows period={values} onChange={onChange} />
      </HouseholdTimeGroup>
      {isWeekly && (
        <>
          <DateLimitFields values={values} error={errors.endDate?.message} onChange={onChange} />
          <SkippedDateList
            dates={excludedDates.filter((date) => date >= today && !restoredDates.includes(date))}
            onRestore={(date) => onChange({ restoredDates: [...restoredDates, date] })}
          />
        </>
      )}
      <RowGroup>
        <SwitchRow
          icon={Power}
          title={t('care.editor.active')}
          subtitle={t('care.editor.activeHint')}
          value={values.active}
          onChange={(active) => onChange({ active })}
        />
      </RowGroup>
    </>
  );
}
