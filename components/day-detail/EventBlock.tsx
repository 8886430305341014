import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEventAppearance } from '@/components/schedule/useEventAppearance';
import { Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useOpenOccurrence } from '@/hooks/useOpenOccurrence';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { Lane } from '@/lib/domain/queries/lanes';
import type { Block } from '@/lib/domain/queries/timeline';
import type { Member } from '@/lib/domain/rows';
import type { Occurrence } from '@/lib/domain/rules/occurrences';
import { describeInterval } from '@/lib/formatting/describeTime';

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
  conflicts: readonly Conflict[];
}

export function EventBlock({ block, member, conflicts }: EventBlockProps): ReactElement {
  const context = useWordingContext();
  const openOccurrence = useOpenOccurrence();
  const { colour, boxStyle } = useEventAppearance(block.item, member, conflicts);
  const { event, start } = block.item;
  const times = describeInterval(block.item, context);
  const startTime = context.formatter.formatInstant(start, context.view.user.timeZone);
  const bounds = getVerticalBounds(block, MIN_EVENT_HEIGHT);
  const verticalSlop = Math.max(0, (MIN_TOUCH_SIZE - bounds.height) / 2);

  return (
    <Touchable
      label={[member.displayName, event.title, times].join(', ')}
      onPress={() => openOccurrence(block.item)}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      style={[styles.block, bounds, getLaneBounds(block), getCornerRadii(block), boxStyle]}
    >
      <BlockLabel
        title={event.title}
        details={[block.laneCount > 1 ? startTime : times]}
        colour={colour}
        availableHeight={bounds.height}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
});
