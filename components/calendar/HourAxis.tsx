import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useDeviceLocale, useFormatter } from '@/contexts/LocaleContext';
import { usePalette } from '@/contexts/ThemeContext';

const AXIS_HOURS = ['00', '06', '12', '18', '24'];
const LABEL_WIDTH = 52;

/** The hour labels above the week's tracks. */
export function HourAxis(): ReactElement {
  const { formatCompactTime } = useFormatter();
  const { uses24HourClock } = useDeviceLocale();
  return (
    <View aria-hidden style={styles.labels}>
      {AXIS_HOURS.map((hour) => (
        <Text
          key={hour}
          variant="caption"
          isCentred
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {uses24HourClock ? hour : formatCompactTime(`${hour}:00`)}
        </Text>
      ))}
    </View>
  );
}

/** A line under each label of the axis, across the parent's height. */
export function HourLines(): ReactElement {
  const backgroundColor = usePalette().outline;
  return (
    <View style={[StyleSheet.absoluteFill, styles.lines]}>
      {AXIS_HOURS.map((hour) => (
        <View key={hour} style={[styles.line, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -LABEL_WIDTH / 2,
  },
  label: { width: LABEL_WIDTH },
  lines: { flexDirection: 'row', justifyContent: 'space-between' },
  line: { width: 1, opacity: 0.7 },
});
