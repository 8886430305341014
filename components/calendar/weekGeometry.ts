import type { ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { MINUTES_PER_DAY } from '@/lib/domain/dates';
import type { Block } from '@/lib/domain/queries/timeline';

type MinuteRange = Pick<Block<unknown>, 'startMinute' | 'endMinute'>;

/** The length of axis that holds a typical title. */
const TITLE_MINUTES = 8 * 60;

export function getDayFraction({ startMinute, endMinute }: Block<unknown>): number {
  return (endMinute - startMinute) / MINUTES_PER_DAY;
}

/** Positions `block` on the 24-hour axis, over the full height of its parent. */
export function getBlockBounds(block: Block<unknown>): ViewStyle {
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${(block.startMinute / MINUTES_PER_DAY) * 100}%`,
    width: `${getDayFraction(block) * 100}%`,
    borderRadius: RADIUS.chip,
  };
}

/**
 * Returns where the title of `event` goes: the widest part of the axis that no outline of `gaps`
 * crosses, or the widest of all when that one is too short for a title.
 */
export function getTitlePosition(
  event: MinuteRange,
  gaps: readonly MinuteRange[],
): 'before' | 'inside' | 'after' {
  const { startMinute, endMinute } = event;
  const edges = gaps.flatMap((gap) => [gap.startMinute, gap.endMinute]);
  const previousEdge = Math.max(0, ...edges.filter((edge) => edge < startMinute));
  const nextEdge = Math.min(MINUTES_PER_DAY, ...edges.filter((edge) => edge > endMinute));
  const minutesBefore = startMinute - previousEdge;
  const minutesInside = endMinute - startMinute;
  const minutesAfter = nextEdge - endMinute;
  const maxMinutes = Math.max(minutesBefore, minutesInside, minutesAfter);

  if (maxMinutes < TITLE_MINUTES && gaps.length > 0) return getTitlePosition(event, []);
  if (maxMinutes === minutesBefore) return 'before';
  return maxMinutes === minutesInside ? 'inside' : 'after';
}
