import Bed from 'lucide-react-native/icons/bed';
import Car from 'lucide-react-native/icons/car';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, type Option, RowGroup, SelectRow } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useFormatter } from '@/contexts/LocaleContext';
import { NIGHT_SLEEP_MINUTES } from '@/lib/domain/commands/presets';
import { endsOnNextDate } from '@/lib/domain/dates';
import type { ShiftTypeValues } from '@/lib/forms/shiftTypeForm';

const TRAVEL_MINUTES = [0, 5, 10, 15, 20, 30, 45, 60, 90, 120, LIMITS.travelMinutes];
const SLEEP_MINUTES = [0, 120, 180, 240, 300, 360, 420, 480, 540, 600, LIMITS.sleepMinutes];

interface TravelAndSleepFieldsProps {
  values: ShiftTypeValues;
  onChange: (changes: Partial<ShiftTypeValues>) => void;
}

export function TravelAndSleepFields({
  values,
  onChange,
}: TravelAndSleepFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { travelMinutes, sleepMinutes } = values;
  const lastPeriod = values.secondPeriod ?? values.firstPeriod;
  const isOvernight = endsOnNextDate(lastPeriod.start, lastPeriod.end);

  function listOptions(minuteCounts: readonly number[], currentValue: number): Option<number>[] {
    return Array.from(new Set([...minuteCounts, currentValue]))
      .sort((first, second) => first - second)
      .map((value) => ({
        value,
        label: value === 0 ? t('shifts.editor.none') : formatDuration(value),
      }));
  }

  return (
    <>
      {isOvernight && sleepMinutes === 0 && (
        <Notice
          icon={Moon}
          tint="violet"
          text={t('shifts.editor.sleepSuggestion')}
          action={
            <Button
              label={t('shifts.editor.addSleep', { duration: formatDuration(NIGHT_SLEEP_MINUTES) })}
              onPress={() => onChange({ sleepMinutes: NIGHT_SLEEP_MINUTES })}
            />
          }
        />
      )}
      <RowGroup>
        <SelectRow
          icon={Car}
          title={t('shifts.editor.travel')}
          subtitle={t('shifts.editor.travelHint')}
          options={listOptions(TRAVEL_MINUTES, travelMinutes)}
          value={travelMinutes}
          onChange={(value) => onChange({ travelMinutes: value })}
        />
        <SelectRow
          icon={Bed}
          title={t('shifts.editor.sleep')}
          subtitle={t('shifts.editor.sleepHint')}
          options={listOptions(SLEEP_MINUTES, sleepMinutes)}
          value={sleepMinutes}
          onChange={(value) => onChange({ sleepMinutes: value })}
        />
      </RowGroup>
    </>
  );
}
