import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatter } from '@/contexts/LocaleContext';
import { usePalette } from '@/contexts/ThemeContext';
import { toMinuteOfDay } from '@/lib/domain/dates';
import type { LocalTime } from '@/lib/domain/rows';

import { toOffset } from './timelineGeometry';

const GRID_TIMES = [
  '00:00',
  '03:00',
  '06:00',
  '09:00',
  '12:00',
  '15:00',
  '18:00',
  '21:00',
  '24:00',
];
const ROW_HEIGHT = 20;

interface HourGridProps {
  axisWidth: number;
  /** The label that the marker at this time would overlap is left out. */
  markerTime: LocalTime;
}

export function HourGrid({ axisWidth, markerTime }: HourGridProps): ReactElement {
  const { formatCompactTime } = useFormatter();
  const backgroundColor = usePalette().outline;
  const markerOffset = toOffset(toMinuteOfDay(markerTime));

  return (
    <View aria-hidden style={styles.grid}>
      {GRID_TIMES.map((time) => {
        const offset = toOffset(toMinuteOfDay(time));
        const isCovered = Math.abs(offset - markerOffset) < ROW_HEIGHT;
        return (
          <View key={time} style={[styles.row, { top: offset - ROW_HEIGHT / 2 }]}>
            <Text variant="caption" isCentred allowFontScaling={false} style={{ width: axisWidth }}>
              {!isCovered && formatCompactTime(time)}
            </Text>
            <View style={[styles.line, { backgroundColor }]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: 1 },
});
