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

import { getTitlePosition } from './weekGeometry';

const BAR_THICKNESS = 7;

interface WeekEventBarProps {
  block: Block<Occurrence>;
  member: Member;
  conflicts: readonly Conflict[];
  gapBlocks: readonly Block<unknown>[];
}

/** An event's line of the axis. The title goes before, inside or after the bar. */
export function WeekEventBar({
  block,
  member,
  conflicts,
  gapBlocks,
}: WeekEventBarProps): ReactElement {
  const { item: occurrence, startMinute, endMinute } = block;
  const { surface } = usePalette();
  const { colour } = useEventAppearance(occurrence, member, conflicts);
  const parts = [
    { position: 'before', minuteCount: startMinute, textColour: colour, style: styles.before },
    {
      position: 'inside',
      minuteCount: endMinute - startMinute,
      textColour: surface,
      style: [styles.bar, { backgroundColor: colour }],
    },
    { position: 'after', minuteCount: MINUTES_PER_DAY - endMinute, textColour: colour },
  ];
  const titlePosition = getTitlePosition(block, gapBlocks);

  return (
    <View style={styles.line}>
      {parts.map(({ position, minuteCount, textColour, style }) => (
        <View key={position} style={[style, { flex: minuteCount }]}>
          {position === titlePosition && (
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
