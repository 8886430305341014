import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShiftTile } from '@/components/schedule/ShiftChip';
import { Card, Column, Divider, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/contexts/LocaleContext';
import { usePalette } from '@/contexts/ThemeContext';
import type { MonthlyHours, ShiftTypeHours } from '@/lib/domain/queries/hours';

interface CountTileProps {
  unit: 'shifts' | 'nights' | 'weekendDays';
  count: number;
}

function CountTile({ unit, count }: CountTileProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().controlFill;
  return (
    <Column accessible fills style={[styles.countTile, { backgroundColor }]}>
      <Text variant="sheetTitle">{count}</Text>
      <Text variant="caption" isCentred>
        {t(`shifts.hours.${unit}`, { count })}
      </Text>
    </Column>
  );
}

function ShiftTypeLine({
  shiftType,
  shiftCount,
  workedMinutes,
  totalMinutes,
}: ShiftTypeHours & { totalMinutes: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { foreground, fill } = usePalette().tints[shiftType.colour];
  const share = workedMinutes / Math.max(totalMinutes, 1);
  return (
    <Row accessible gap="md">
      <ShiftTile shiftType={shiftType} />
      <Column gap="xs" fills>
        <Row>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {shiftType.name}
          </Text>
          <Text variant="secondary">
            {t('shifts.hours.shiftCount', { count: shiftCount })} · {formatDuration(workedMinutes)}
          </Text>
        </Row>
        <View style={[styles.bar, { backgroundColor: fill }]}>
          <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: foreground }]} />
        </View>
      </Column>
    </Row>
  );
}

export function HoursCard({ month, hours }: { month: string; hours: MonthlyHours }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <Card>
      <Column accessible aria-live="polite">
        <Text variant="label">{month}</Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatDuration(hours.workedMinutes)}
        </Text>
        <Text variant="secondary">{t('shifts.hours.caption')}</Text>
      </Column>
      <Row style={styles.counts}>
        <CountTile unit="shifts" count={hours.shiftCount} />
        <CountTile unit="nights" count={hours.nightCount} />
        <CountTile unit="weekendDays" count={hours.weekendDayCount} />
      </Row>
      <Divider />
      {hours.byShiftType.map((typeHours) => (
        <ShiftTypeLine
          key={typeHours.shiftType.id}
          {...typeHours}
          totalMinutes={hours.workedMinutes}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'stretch' },
  countTile: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  name: { flex: 1 },
  bar: { height: 6, borderRadius: RADIUS.round },
});
