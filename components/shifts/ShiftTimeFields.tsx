import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodRows } from '@/components/forms/PeriodRows';
import { Field, RowGroup, SwitchRow } from '@/components/ui';
import { type ShiftTypeValues, suggestSecondPeriod } from '@/lib/forms/shiftTypeForm';

interface ShiftTimeFieldsProps {
  values: ShiftTypeValues;
  error?: string;
  onChange: (changes: Partial<ShiftTypeValues>) => void;
}

export function ShiftTimeFields({ values, error, onChange }: ShiftTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isDayOff, firstPeriod, secondPeriod } = values;
  return (
    <Field error={error}>
      <RowGroup>
        <SwitchRow
          title={t('shifts.dayOff')}
          subtitle={t('shifts.editor.dayOffHint')}
          value={isDayOff}
          onChange={(value) => onChange({ isDayOff: value })}
        />
        {!isDayOff && (
          <PeriodRows
            period={firstPeriod}
            onChange={(period) => onChange({ firstPeriod: period })}
          />
        )}
        {!isDayOff && (
          <SwitchRow
            title={t('shifts.editor.splitShift')}
            value={secondPeriod !== null}
            onChange={(isSplit) =>
              onChange({ secondPeriod: isSplit ? suggestSecondPeriod(firstPeriod) : null })
            }
          />
        )}
        {!isDayOff && secondPeriod && (
          <PeriodRows
            startLabel={t('shifts.editor.secondStart')}
            endLabel={t('shifts.editor.secondEnd')}
            period={secondPeriod}
            onChange={(period) => onChange({ secondPeriod: period })}
          />
        )}
      </RowGroup>
    </Field>
  );
}
