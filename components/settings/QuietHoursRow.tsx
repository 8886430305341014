import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeChip } from '@/components/forms/DateTimeChip';
import { Column, FieldError, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import type { LocalTime } from '@/lib/domain/rows';

interface QuietHours {
  quietStart: LocalTime;
  quietEnd: LocalTime;
}

interface QuietHoursRowProps {
  value: QuietHours;
  onChange: (value: QuietHours) => void;
}

export function QuietHoursRow({ value, onChange }: QuietHoursRowProps): ReactElement {
  const { t } = useTranslation();
  const [isRefused, setIsRefused] = useState(false);

  function changeHours(hours: QuietHours): void {
    const isEmpty = hours.quietStart === hours.quietEnd;
    setIsRefused(isEmpty);
    if (!isEmpty) onChange(hours);
  }

  return (
    <Column gap="sm" style={styles.container}>
      <Row wraps>
        <Text tone="secondary">{t('settings.quietHours.from')}</Text>
        <DateTimeChip
          mode="time"
          label={t('settings.quietHours.start')}
          value={value.quietStart}
          onChange={(quietStart) => changeHours({ ...value, quietStart })}
        />
        <Text tone="secondary">{t('settings.quietHours.to')}</Text>
        <DateTimeChip
          mode="time"
          label={t('settings.quietHours.end')}
          value={value.quietEnd}
          onChange={(quietEnd) => changeHours({ ...value, quietEnd })}
        />
      </Row>
      {isRefused && <FieldError message={t('settings.quietHours.sameTimes')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xxl },
});
