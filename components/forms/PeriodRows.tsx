import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui';
import { useFormatter } from '@/contexts/LocaleContext';
import { endsOnNextDate } from '@/lib/domain/dates';
import { getScheduledMinutes } from '@/lib/domain/queries/shiftLength';
import type { ShiftPeriod } from '@/lib/domain/rules/shifts';

import { DateTimeRow } from './DateTimeRow';

interface PeriodRowsProps {
  period: ShiftPeriod;
  onChange: (period: ShiftPeriod) => void;
  startLabel?: string;
  endLabel?: string;
  /** The length to show. Defaults to the length on a date without a clock change. */
  minuteCount?: number;
}

/** The start and end rows of a `RowGroup`, with the period's length under the end. */
export function PeriodRows({
  period,
  onChange,
  startLabel,
  endLabel,
  minuteCount = getScheduledMinutes([period]),
}: PeriodRowsProps): ReactElement {
  const { t } = useTranslation();
  const duration = useFormatter().formatDuration(minuteCount);
  const { start, end } = period;
  const lengthKey = endsOnNextDate(start, end) ? 'overnightLength' : 'length';
  return (
    <>
      <DateTimeRow
        mode="time"
        label={startLabel ?? t('common.starts')}
        value={start}
        onChange={(time) => onChange({ start: time, end })}
      />
      <Divider />
      <DateTimeRow
        mode="time"
        label={endLabel ?? t('common.ends')}
        subtitle={t(`common.period.${lengthKey}`, { duration })}
        value={end}
        onChange={(time) => onChange({ start, end: time })}
      />
    </>
  );
}
