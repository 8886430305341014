import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { Block, MemberColumn } from '@/lib/domain/queries/timeline';

import { WeekEventBar } from './WeekEventBar';
import { WeekShiftBar } from './WeekShiftBar';

const LANE_HEIGHT = 22;

interface WeekLaneProps {
  column: MemberColumn;
  conflicts: readonly Conflict[];
  gapBlocks: readonly Block<unknown>[];
  trackWidth: number;
}

/** One member's shifts on one line, and below them a line for each event. */
export function WeekLane({
  column,
  conflicts,
  gapBlocks,
  trackWidth,
}: WeekLaneProps): ReactElement {
  const { t } = useTranslation();
  const { member, chip, blocks } = column;
  const shiftBlocks = blocks.flatMap(({ item, ...block }) =>
    item.kind === 'event' ? [] : { ...block, item },
  );
  const eventBlocks = blocks.flatMap(({ item, ...block }) =>
    item.kind === 'event' ? { ...block, item } : [],
  );

  return (
    <View style={styles.lane}>
      {blocks.length === 0 && chip !== null && (
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.dayOff}
        >
          {chip === 'off' ? t('common.off') : chip.name}
        </Text>
      )}
      {shiftBlocks.length > 0 && (
        <View style={styles.shifts}>
          {shiftBlocks.map((block, index) => (
            <WeekShiftBar key={index} block={block} member={member} trackWidth={trackWidth} />
          ))}
        </View>
      )}
      {eventBlocks.map((block, index) => (
        <WeekEventBar
          key={index}
          block={block}
          member={member}
          conflicts={conflicts}
          gapBlocks={gapBlocks}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { minHeight: LANE_HEIGHT, justifyContent: 'center', gap: 2 },
  shifts: { height: LANE_HEIGHT },
  dayOff: { paddingLeft: SPACING.sm },
});
