import isDeepEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';

import { PeriodRows } from '@/components/forms/PeriodRows';
import { Button, RowGroup, Text } from '@/components/ui';
import { useWordingContext } from '@/hooks/useWordingContext';
import { MINUTE_MS } from '@/lib/domain/dates';
import { getDuration } from '@/lib/domain/intervals';
import type { LocalDate, ShiftType } from '@/lib/domain/rows';
import { listShiftPeriods, type ShiftPeriod } from '@/lib/domain/rules/shifts';
import { getPeriodInterval } from '@/lib/domain/zones';
import { describeShiftPeriods } from '@/lib/formatting/describeShiftType';

interface ShiftTimesFormProps {
  date: LocalDate;
  shiftType: ShiftType;
  initialPeriod: ShiftPeriod;
  isOverridden: boolean;
  /** Null restores the times of the type. */
  onSave: (period: ShiftPeriod | null) => void;
}

/** Every pair of times is a valid period, so there is nothing to validate. */
export function ShiftTimesForm({
  date,
  shiftType,
  initialPeriod,
  isOverridden,
  onSave,
}: ShiftTimesFormProps): ReactElement {
  const { view, t, formatter } = useWordingContext();
  const [period, setPeriod] = useState(initialPeriod);
  const usualPeriods = listShiftPeriods(shiftType);
  const interval = getPeriodInterval(date, period.start, period.end, view.user.timeZone);
  const minuteCount = Math.max(0, getDuration(interval)) / MINUTE_MS;

  return (
    <>
      <RowGroup>
        <PeriodRows period={period} onChange={setPeriod} minuteCount={minuteCount} />
      </RowGroup>
      <Text variant="secondary">
        {t(usualPeriods.length > 1 ? 'day.times.splitHint' : 'day.times.hint', {
          shift: shiftType.name,
          times: describeShiftPeriods(t, formatter, usualPeriods),
        })}
      </Text>
      <Button
        size="large"
        label={t('common.save')}
        onPress={() => onSave(isDeepEqual([period], usualPeriods) ? null : period)}
      />
      {isOverridden && (
        <Button variant="plain" label={t('day.times.reset')} onPress={() => onSave(null)} />
      )}
    </>
  );
}
