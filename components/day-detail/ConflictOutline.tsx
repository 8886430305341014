import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { Block } from '@/lib/domain/queries/timeline';

import { getCornerRadii, getVerticalBounds, MIN_EVENT_HEIGHT } from './timelineGeometry';

/** Spans the width of its parent. An acknowledged conflict is dashed. */
export function ConflictOutline({ block }: { block: Block<Conflict> }): ReactElement {
  const { foreground } = usePalette().tints.danger;
  const { type, isAcknowledged } = block.item;
  const isGap = type === 'uncovered';
  return (
    <View
      style={[
        styles.outline,
        getVerticalBounds(block, isGap ? 0 : MIN_EVENT_HEIGHT),
        getCornerRadii(block),
        { borderColor: foreground, borderStyle: isAcknowledged ? 'dashed' : 'solid' },
      ]}
    >
      {isGap && <View style={[styles.tint, { backgroundColor: foreground }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: -3,
    right: -3,
    borderWidth: 1.5,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  tint: { flex: 1, opacity: 0.08 },
});
