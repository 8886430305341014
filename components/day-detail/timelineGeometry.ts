import type { ViewStyle } from 'react-native';

import { fromMinuteOfDay, MINUTES_PER_DAY } from '@/lib/domain/dates';
import type { Lane } from '@/lib/domain/queries/lanes';
import { type Block, MIN_EVENT_BLOCK_MINUTES } from '@/lib/domain/queries/timeline';
import type { LocalTime } from '@/lib/domain/rows';

export const PICK_STEP_MINUTES = 15;
const LAST_PICKABLE_MINUTE = MINUTES_PER_DAY - PICK_STEP_MINUTES;

const POINTS_PER_MINUTE = 22 / 60;
export const TIMELINE_HEIGHT = MINUTES_PER_DAY * POINTS_PER_MINUTE;
export const MIN_EVENT_HEIGHT = MIN_EVENT_BLOCK_MINUTES * POINTS_PER_MINUTE;
export const COLUMN_GAP = 6;
const LANE_GAP_PERCENT = 2;
const BLOCK_RADIUS = 8;

interface VerticalBounds {
  top: number;
  height: number;
}

/** Returns the distance of `minuteOfDay` from the top of the timeline, in points. */
export function toOffset(minuteOfDay: number): number {
  return minuteOfDay * POINTS_PER_MINUTE;
}

/** Returns the pickable time that is nearest to `offset`, which may lie outside the timeline. */
export function toPickableTime(offset: number): LocalTime {
  const minute = Math.round(offset / POINTS_PER_MINUTE / PICK_STEP_MINUTES) * PICK_STEP_MINUTES;
  return fromMinuteOfDay(Math.min(Math.max(minute, 0), LAST_PICKABLE_MINUTE));
}

export function getVerticalBounds(block: Block<unknown>, minHeight = 0): VerticalBounds {
  const height = Math.max(toOffset(block.endMinute - block.startMinute), minHeight);
  return { top: toOffset(block.startMinute), height };
}

/** Returns the height from the top of `block` to the first outline edge that leaves it a line. */
export function getLabelHeight(
  block: Block<unknown>,
  outlineBlocks: readonly Block<unknown>[],
): number {
  const edgeMinutes = outlineBlocks
    .flatMap(({ startMinute, endMinute }) => [startMinute, endMinute])
    .filter((minute) => minute >= block.startMinute + MIN_EVENT_BLOCK_MINUTES);
  return toOffset(Math.min(block.endMinute, ...edgeMinutes) - block.startMinute);
}

export function getLaneBounds({ lane, laneCount }: Lane): Pick<ViewStyle, 'left' | 'width'> {
  const stride = (100 + LANE_GAP_PERCENT) / laneCount;
  return { left: `${lane * stride}%`, width: `${stride - LANE_GAP_PERCENT}%` };
}

/** An edge at which the item continues into another day is square. */
export function getCornerRadii({ startsEarlier, endsLater }: Block<unknown>): ViewStyle {
  const topRadius = startsEarlier ? 0 : BLOCK_RADIUS;
  const bottomRadius = endsLater ? 0 : BLOCK_RADIUS;
  return {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}
