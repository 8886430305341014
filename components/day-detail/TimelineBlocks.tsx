import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { usePalette } from '@/contexts/ThemeContext';
import { overlaps } from '@/lib/domain/intervals';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import { assignLanes } from '@/lib/domain/queries/lanes';
import {
  type Block,
  type DayTimeline,
  MIN_EVENT_BLOCK_MINUTES,
} from '@/lib/domain/queries/timeline';
import type { CaregiverPeriod, CarePeriod } from '@/lib/domain/rules/windows';

import { type CareBlock, CareLabel } from './CareLabel';
import { ConflictOutline } from './ConflictOutline';
import { EventBlock } from './EventBlock';
import { ShiftBlock } from './ShiftBlock';
import { COLUMN_GAP, getCornerRadii, getVerticalBounds } from './timelineGeometry';

const CARE_LANE_WIDTH = 22;
const MAX_CARE_LANE_COUNT = 3;

function listCareBlocks({ careBlocks, caregiverBlocks }: DayTimeline): CareBlock[] {
  return assignLanes<Block<CarePeriod | CaregiverPeriod>>(
    [...careBlocks, ...caregiverBlocks],
    ({ startMinute, endMinute }) => ({
      start: startMinute,
      end: Math.max(endMinute, startMinute + MIN_EVENT_BLOCK_MINUTES),
    }),
  );
}

/** An overnight need has two periods on one day, and a gap belongs to only one of them. */
function isGapOf(conflict: Conflict, period: CarePeriod | CaregiverPeriod): boolean {
  return conflict.refIds.includes(period.row.id) && overlaps(conflict, period);
}

/** Returns the width that the names of care needs and caregivers take beside the columns. */
export function getCareLabelsWidth(timeline: DayTimeline): number {
  const laneCount = Math.max(0, ...listCareBlocks(timeline).map((block) => block.laneCount));
  return Math.min(laneCount, MAX_CARE_LANE_COUNT) * CARE_LANE_WIDTH;
}

interface TimelineBlocksProps {
  timeline: DayTimeline;
  onEditShift: () => void;
}

/** Everything that the day holds. It is memoized, so dragging the picked time does not redraw it. */
export const TimelineBlocks = memo(function TimelineBlocks({
  timeline,
  onEditShift,
}: TimelineBlocksProps): ReactElement {
  const { user } = useHouseholdView();
  const backgroundColor = usePalette().controlFill;
  const { columns, careBlocks, conflicts } = timeline;
  // The block of a timed event shows its own conflicts.
  const outlineBlocks = timeline.conflictBlocks.filter(
    ({ item: { source } }) => source.kind === 'careNeed' || source.event.allDay,
  );
  const overlapBlocks = outlineBlocks.filter(({ item }) => item.type === 'self_overlap');
  const householdBlocks = outlineBlocks.filter(({ item }) => item.type !== 'self_overlap');

  return (
    <View style={styles.layer}>
      {careBlocks.map((block, index) => (
        <View
          key={index}
          style={[
            styles.shade,
            getVerticalBounds(block),
            getCornerRadii(block),
            { backgroundColor },
          ]}
        />
      ))}
      <View style={styles.columns}>
        {columns.map(({ member, assignment, blocks }) => (
          <View key={member.id} style={styles.column}>
            {blocks.map(({ item, ...block }, index) =>
              item.kind === 'event' ? (
                <EventBlock
                  key={index}
                  block={{ ...block, item }}
                  member={member}
                  conflicts={conflicts}
                />
              ) : (
                <ShiftBlock
                  key={index}
                  block={{ ...block, item }}
                  member={member}
                  outlineBlocks={outlineBlocks}
                  onEdit={
                    member.id === user.id && item.kind === 'work' && item.assignment === assignment
                      ? onEditShift
                      : undefined
                  }
                />
              ),
            )}
            {overlapBlocks
              .filter(({ item }) => item.userIds.includes(member.id))
              .map((block, index) => (
                <ConflictOutline key={index} block={block} />
              ))}
          </View>
        ))}
      </View>
      <View style={[styles.careLabels, { width: getCareLabelsWidth(timeline) }]}>
        {listCareBlocks(timeline).map((block, index) => (
          <CareLabel
            key={index}
            block={block}
            hasGap={conflicts.some((conflict) => isGapOf(conflict, block.item))}
          />
        ))}
      </View>
      {householdBlocks.map((block, index) => (
        <ConflictOutline key={index} block={block} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  shade: { position: 'absolute', left: -3, right: -3, pointerEvents: 'none' },
  columns: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP, pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
  careLabels: { marginLeft: 2, pointerEvents: 'box-none' },
});
