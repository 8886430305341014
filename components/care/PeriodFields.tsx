import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeChip } from '@/components/forms/DateTimeChip';
import { Field, ListRow, RowGroup } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { endsOnNextDate } from '@/lib/domain/dates';
import type { LocalTime } from '@/lib/domain/rows';
import { getTimeZoneLabel } from '@/lib/locations/timeZones';

interface PeriodFieldsProps {
  start: LocalTime;
  end: LocalTime;
  onChange: (name: 'start' | 'end', time: LocalTime) => void;
  dateRow?: ReactNode;
}

/** The start and end of a window, which are in the household's time zone. */
export function PeriodFields({ start, end, onChange, dateRow }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { user, household } = useHouseholdView();
  const { timeZone } = household;
  return (
    <Field
      hint={
        timeZone === user.timeZone
          ? undefined
          : t('care.editor.householdZone', { timeZone: getTimeZoneLabel(timeZone, t) })
      }
    >
      <RowGroup>
        {dateRow}
        <ListRow
          title={t('common.starts')}
          trailing={
            <DateTimeChip
              mode="time"
              label={t('common.starts')}
              value={start}
              onChange={(time) => onChange('start', time)}
            />
          }
        />
        <ListRow
          title={t('common.ends')}
          subtitle={endsOnNextDate(start, end) ? t('care.editor.nextDay') : undefined}
          trailing={
            <DateTimeChip
              mode="time"
              label={t('common.ends')}
              value={end}
              onChange={(time) => onChange('end', time)}
            />
          }
        />
      </RowGroup>
    </Field>
  );
}
