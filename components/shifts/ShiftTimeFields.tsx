import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeChip } from '@/components/forms/DateTimeChip';
import { Divider, FieldError, ListRow, RowGroup, SwitchRow } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { endsOnNextDate } from '@/lib/domain/dates';
import { getScheduledMinutes } from '@/lib/domain/queries/shiftLength';
import type { ShiftPeriod } from '@/lib/domain/rules/shifts';
import { type ShiftTypeValues, suggestSecondPeriod } from '@/lib/forms/shiftTypeForm';

interface PeriodRowsProps {
  startLabel: string;
  endLabel: string;
  period: ShiftPeriod;
  onChange: (period: ShiftPeriod) => void;
}

function PeriodRows({ startLabel, endLabel, period, onChange }: PeriodRowsProps): ReactElement {
  const { t } = useTranslation();
  const duration = useFormatter().formatDuration(getScheduledMinutes([period]));
  const isOvernight = endsOnNextDate(period.start, period.end);
  return (
    <>
      <ListRow
        title={startLabel}
        trailing={
          <DateTimeChip
            mode="time"
            label={startLabel}
            value={period.start}
            onChange={(start) => onChange({ ...period, start })}
          />
        }
      />
      <Divider />
      <ListRow
        title={endLabel}
        subtitle={t(isOvernight ? 'shifts.editor.overnightLength' : 'shifts.editor.length', {
          duration,
        })}
        trailing={
          <DateTimeChip
            mode="time"
            label={endLabel}
            value={period.end}
            onChange={(end) => onChange({ ...period, end })}
          />
        }
      />
    </>
  );
}

export function ShiftTimeFields({
  form: { control, setValue, trigger },
}: {
  form: UseFormReturn<ShiftTypeValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { field: isDayOff } = useController({ control, name: 'isDayOff' });
  const { field: firstPeriod } = useController({ control, name: 'firstPeriod' });
  const { field: secondPeriod, fieldState } = useController({ control, name: 'secondPeriod' });
  const hasTimes = !isDayOff.value;

  function changePeriod(name: 'firstPeriod' | 'secondPeriod', period: ShiftPeriod | null): void {
    setValue(name, period, { shouldDirty: true });
    void trigger('secondPeriod');
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('shifts.dayOff')}
          subtitle={t('shifts.editor.dayOffHint')}
          value={isDayOff.value}
          onChange={isDayOff.onChange}
        />
        {hasTimes && (
          <PeriodRows
            startLabel={t('common.starts')}
            endLabel={t('common.ends')}
            period={firstPeriod.value}
            onChange={(period) => changePeriod('firstPeriod', period)}
          />
        )}
        {hasTimes && (
          <SwitchRow
            title={t('shifts.editor.splitShift')}
            value={secondPeriod.value !== null}
            onChange={(isSplit) =>
              changePeriod('secondPeriod', isSplit ? suggestSecondPeriod(firstPeriod.value) : null)
            }
          />
        )}
        {hasTimes && secondPeriod.value && (
          <PeriodRows
            startLabel={t('shifts.editor.secondStart')}
            endLabel={t('shifts.editor.secondEnd')}
            period={secondPeriod.value}
            onChange={(period) => changePeriod('secondPeriod', period)}
          />
        )}
      </RowGroup>
      {hasTimes && <FieldError message={fieldState.error?.message} />}
    </>
  );
}
