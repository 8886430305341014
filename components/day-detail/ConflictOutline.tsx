import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { Block } from '@/lib/domain/queries/timeline';

import { getCornerRadii, getVerticalBounds } from './timelineGeometry';

/** Spans the width of its parent. An acknowledged conflict is dashed. */
export function ConflictOutline({ block }: { block: Block<Conflict> }): ReactElement {
  const { foreground } = usePalette().tints.danger;
  const { isAcknowledged } = block.item;
  return (
    <View
      style={[
        styles.outline,
        getVerticalBounds(block),
        getCornerRadii(block),
        { borderColor: foreground, borderStyle: isAcknowledged ? 'dashed' : 'solid' },
      ]}
    >
      <View style={[styles.tint, { backgroundColor: foreground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: -3,
    right: -3,
    borderWidth: 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  tint: { flex: 1, opacity: 0.08 },
});
