import type { ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { MINUTES_PER_DAY } from '@/lib/domain/dates';
import type { Block } from '@/lib/domain/queries/timeline';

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
