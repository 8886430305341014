import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeChip } from '@/components/forms/DateTimeChip';
import { FormTextField } from '@/components/forms/FormTextField';
import { Chip, Field, ListRow, Row, RowGroup, SegmentedControl, SwitchRow } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useToday } from '@/hooks/useNow';
import type { WindowEntity } from '@/lib/domain/careWindows';
import { listRecentCaregiverNames } from '@/lib/domain/queries/care';
import type { LocalDate } from '@/lib/domain/rows';
import {
  type CareWindowValues,
  STARTING_POINT_KEYS,
  STARTING_POINTS,
} from '@/lib/forms/careWindowForm';

import { DateLimitFields } from './DateLimitFields';
import { PeriodFields } from './PeriodFields';
import { SkippedDateList } from './SkippedDateList';
import { WeekdayPicker } from './WeekdayPicker';

type Suggestion = Partial<CareWindowValues> & { name: string };

interface CareWindowFieldsProps {
  form: UseFormReturn<CareWindowValues>;
  entity: WindowEntity;
  isNew: boolean;
  excludedDates: readonly LocalDate[];
}

export function CareWindowFields({
  form,
  entity,
  isNew,
  excludedDates,
}: CareWindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const today = useToday();
  const { control } = form;
  const values = useWatch({ control, compute: (current: CareWindowValues) => current });
  const { errors, isSubmitted } = useFormState({ control });
  const isWeekly = values.recurrence === 'weekly';

  const suggestions: Suggestion[] =
    entity === 'careNeed'
      ? STARTING_POINT_KEYS.map((key) => ({
          name: t(`care.startingPoints.${key}`),
          ...STARTING_POINTS[key],
        }))
      : listRecentCaregiverNames(view).map((name) => ({ name }));

  function updateValues(update: Partial<CareWindowValues>): void {
    form.setValues(update, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        variant="title"
        isLabelHidden
        label={t(`care.${entity}.name`)}
        placeholder={t(`care.${entity}.namePlaceholder`)}
        returnKeyType="done"
      />
      {isNew && suggestions.length > 0 && (
        <Row wraps>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              isSelected={suggestion.name === values.name}
              onPress={() => updateValues(suggestion)}
              style={entity === 'careNeed' && styles.startingPoint}
            />
          ))}
        </Row>
      )}
      <Field label={t('care.editor.when')} error={errors.weekdays?.message}>
        <SegmentedControl
          label={t('care.editor.when')}
          options={[
            { value: 'weekly', label: t('care.editor.weekly') },
            { value: 'once', label: t('care.editor.once') },
          ]}
          value={values.recurrence}
          onChange={(recurrence) => updateValues({ recurrence })}
        />
        {isWeekly && (
          <WeekdayPicker
            value={values.weekdays}
            onChange={(weekdays) => updateValues({ weekdays })}
          />
        )}
      </Field>
      <PeriodFields
        start={values.start}
        end={values.end}
        onChange={(name, time) => updateValues({ [name]: time })}
        dateRow={
          !isWeekly && (
            <ListRow
              title={t('care.editor.date')}
              trailing={
                <DateTimeChip
                  mode="date"
                  label={t('care.editor.date')}
                  value={values.date}
                  onChange={(date) => updateValues({ date })}
                />
              }
            />
          )
        }
      />
      {isWeekly && (
        <>
          <DateLimitFields
            startDate={values.startDate}
            endDate={values.endDate}
            error={errors.endDate?.message}
            onChange={(name, date) => updateValues({ [name]: date })}
          />
          <SkippedDateList
            dates={excludedDates.filter(
              (date) => date >= today && !values.restoredDates.includes(date),
            )}
            onRestore={(date) => updateValues({ restoredDates: [...values.restoredDates, date] })}
          />
        </>
      )}
      <RowGroup>
        <SwitchRow
          icon={Power}
          title={t('care.editor.active')}
          subtitle={t('care.editor.activeHint')}
          value={values.active}
          onChange={(active) => updateValues({ active })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  startingPoint: { flexBasis: '40%', flexGrow: 1 },
});
