import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hatch } from '@/components/schedule/Hatch';
import { Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { useWordingContext } from '@/hooks/useWordingContext';
import { fromMinuteOfDay } from '@/lib/domain/dates';
import type { Lane } from '@/lib/domain/queries/lanes';
import type { Block } from '@/lib/domain/queries/timeline';
import type { Member } from '@/lib/domain/rows';
import type { ShiftSegment } from '@/lib/domain/rules/shifts';
import { toLocalTime } from '@/lib/domain/zones';
import { describeBusyPeriod } from '@/lib/formatting/describeBusyPeriod';
import { describeInstant } from '@/lib/formatting/describeTime';

import { BlockLabel } from './BlockLabel';
import {
  getCornerRadii,
  getLabelHeight,
  getLaneBounds,
  getVerticalBounds,
} from './timelineGeometry';

interface ShiftBlockProps {
  block: Block<ShiftSegment> & Lane;
  member: Member;
  outlineBlocks: readonly Block<unknown>[];
  /** Called by a tap on the label. A tap elsewhere on the block reaches the timeline behind it. */
  onEdit?: () => void;
}

/** Work is solid; travel and sleep are hatched. */
export function ShiftBlock({
  block,
  member,
  outlineBlocks,
  onEdit,
}: ShiftBlockProps): ReactElement {
  const context = useWordingContext();
  const { view, t, formatter } = context;
  const { item: segment } = block;
  const { foreground, fill } = usePalette().tints[segment.shiftType.colour];
  const isWork = segment.kind === 'work';

  const times = [fromMinuteOfDay(block.startMinute), toLocalTime(segment.end, view.user.timeZone)]
    .map(formatter.formatCompactTime)
    .join('–');
  const details = [times];
  if (isWork && block.startsEarlier) {
    details.push(t('day.timeline.since', { time: describeInstant(segment.start, context) }));
  }
  if (isWork && segment.assignment.startOverride !== null) details.push(t('day.timeline.changed'));

  const accessibilityLabel = [member.displayName, describeBusyPeriod(segment, t), ...details].join(
    ', ',
  );
  const label = (
    <BlockLabel
      title={segment.kind === 'work' ? segment.shiftType.name : t(`day.timeline.${segment.kind}`)}
      details={details}
      colour={foreground}
      availableHeight={getLabelHeight(block, outlineBlocks)}
    />
  );

  return (
    <View style={[styles.block, getVerticalBounds(block), getLaneBounds(block)]}>
      <View style={[styles.fill, getCornerRadii(block), isWork && { backgroundColor: fill }]}>
        {!isWork && <Hatch colour={fill} />}
      </View>
      {onEdit ? (
        <Touchable label={accessibilityLabel} onPress={onEdit} style={styles.editTarget}>
          {label}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={accessibilityLabel} style={styles.readOnlyLabel}>
          {label}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', pointerEvents: 'box-none' },
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  editTarget: { height: MIN_TOUCH_SIZE, maxHeight: '100%' },
  readOnlyLabel: { flex: 1, pointerEvents: 'none' },
});
