import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEventAppearance } from '@/components/schedule/useEventAppearance';
import { Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/contexts/ThemeContext';
import { MINUTES_PER_DAY } from '@/lib/domain/dates';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { Block } from '@/lib/domain/queries/timeline';
import type { Member } from '@/lib/domain/rows';
import type { Occurrence } from '@/lib/domain/rules/occurrences';

const BAR_THICKNESS = 7;

interface WeekEventBarProps {
  block: Block<Occurrence>;
  member: Member;
  conflicts: readonly Conflict[];
}

/** An event's line of the axis. The title goes before, in or after the bar, wherever is widest. */
export function WeekEventBar({ block, member, conflicts }: WeekEventBarProps): ReactElement {
  const { item: occurrence, startMinute, endMinute } = block;
  const { surface } = usePalette();
  const { colour } = useEventAppearance(occurrence, member, conflicts);
  const parts = [
    { minuteCount: startMinute, textColour: colour, style: styles.before },
    {
      minuteCount: endMinute - startMinute,
      textColour: surface,
      style: [styles.bar, { backgroundColor: colour }],
    },
    { minuteCount: MINUTES_PER_DAY - endMinute, textColour: colour },
  ];
  const minuteCounts = parts.map(({ minuteCount }) => minuteCount);
  const titleIndex = minuteCounts.indexOf(Math.max(...minuteCounts));

  return (
    <View style={styles.line}>
      {parts.map(({ minuteCount, textColour, style }, index) => (
        <View key={index} style={[style, { flex: minuteCount }]}>
          {index === titleIndex && (
            <Text
              variant="caption"
              colour={textColour}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {occurrence.event.title}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  before: { alignItems: 'flex-end' },
  bar: { minWidth: BAR_THICKNESS, minHeight: BAR_THICKNESS, borderRadius: RADIUS.chip },
  title: { maxWidth: '100%', paddingHorizontal: SPACING.xs, paddingVertical: 1, fontWeight: '600' },
});
