import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { RADIUS } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useFormatter } from '@/contexts/LocaleContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useNow';
import { getDayOfMonth } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';
import { capitalise } from '@/lib/formatting/createFormatter';

export const DATE_STACK_WIDTH = 52;

/** A weekday above its day of the month, which is on a disc when `date` is today. */
export function DateStack({ date }: { date: LocalDate }): ReactElement {
  const palette = usePalette();
  const { formatDate } = useFormatter();
  const isToday = useToday() === date;
  return (
    <View style={styles.stack}>
      <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {capitalise(formatDate(date, 'weekday'))}
      </Text>
      <View style={[styles.dayNumber, isToday && { backgroundColor: palette.primary }]}>
        <Text
          variant="cardTitle"
          colour={isToday ? palette.primaryContrast : undefined}
          maxFontSizeMultiplier={1.1}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: DATE_STACK_WIDTH, alignItems: 'center', justifyContent: 'center' },
  dayNumber: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
