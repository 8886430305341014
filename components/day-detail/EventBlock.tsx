import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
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

/** An event in conflict is outlined in red, with dashes once that is acknowledged. */
export function EventBlock({ block, member, conflicts }: EventBlockProps): ReactElement {
  const context = useWordingContext();
  const palette = usePalette();
  const openOccurrence = useOpenOccurrence();
  const { event, date, start } = block.item;
  const ownConflicts = conflicts.filter(
    ({ refIds, source }) => refIds.includes(event.id) && source.date === date,
  );
  const hasConflict = ownConflicts.length > 0;
  const isAcknowledged = hasConflict && ownConflicts.every((conflict) => conflict.isAcknowledged);
  const times = describeInterval(block.item, context);
  const startTime = context.formatter.formatInstant(start, context.view.user.timeZone);
  const { foreground, fill } = palette.tints[hasConflict ? 'danger' : member.colour];
  const bounds = getVerticalBounds(block, MIN_EVENT_HEIGHT);
  const verticalSlop = Math.max(0, (MIN_TOUCH_SIZE - bounds.height) / 2);

  return (
    <Touchable
      label={[member.displayName, event.title, times].join(', ')}
      onPress={() => openOccurrence(block.item)}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      style={[
        styles.block,
        bounds,
        getLaneBounds(block),
        getCornerRadii(block),
        { backgroundColor: hasConflict ? fill : palette.surface, borderColor: foreground },
        hasConflict && styles.conflict,
        isAcknowledged && styles.acknowledged,
      ]}
    >
      <BlockLabel
        title={event.title}
        details={[block.laneCount > 1 ? startTime : times]}
        colour={foreground}
        availableHeight={bounds.height}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', borderWidth: 1 },
  conflict: { borderWidth: 2 },
  acknowledged: { borderStyle: 'dashed' },
});
