import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { useOpenOccurrence } from '@/hooks/useOpenOccurrence';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { Lane } from '@/lib/domain/queries/lanes';
import type { Block } from '@/lib/domain/queries/timeline';
import type { Member } from '@/lib/domain/rows';
import type { Occurrence } from '@/lib/domain/rules/occurrences';
import { describeInterval } from '@/lib/formatting/describeConflict';

import { BlockLabel } from './BlockLabel';
import {
  getCornerRadii,
  getLaneBounds,
  getVerticalBounds,
  MIN_EVENT_HEIGHT,
} from './timelineGeometry';

interface EventBlockProps {
  block: Block<Occurrence> & Lane;
  member: Member;
}

export function EventBlock({ block, member }: EventBlockProps): ReactElement {
  const context = useWordingContext();
  const palette = usePalette();
  const openOccurrence = useOpenOccurrence();
  const { title } = block.item.event;
  const times = describeInterval(block.item, context);
  const { foreground } = palette.tints[member.colour];
  const bounds = getVerticalBounds(block, MIN_EVENT_HEIGHT);
  const verticalSlop = Math.max(0, (MIN_TOUCH_SIZE - bounds.height) / 2);

  return (
    <Touchable
      label={[member.displayName, title, times].join(', ')}
      onPress={() => openOccurrence(block.item)}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      style={[
        styles.block,
        bounds,
        getLaneBounds(block),
        getCornerRadii(block),
        { backgroundColor: palette.surface, borderColor: foreground },
      ]}
    >
      <BlockLabel title={title} details={[times]} colour={foreground} blockHeight={bounds.height} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', borderWidth: 1 },
});
