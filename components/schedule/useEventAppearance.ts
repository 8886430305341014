import type { ViewStyle } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { Member } from '@/lib/domain/rows';
import type { Occurrence } from '@/lib/domain/rules/occurrences';

interface EventAppearance {
  colour: string;
  boxStyle: ViewStyle;
}

/** An event is outlined in its member's colour, or in red (dashed once acknowledged) in conflict. */
export function useEventAppearance(
  { event, date }: Occurrence,
  member: Member,
  conflicts: readonly Conflict[],
): EventAppearance {
  const { tints, surface } = usePalette();
  const ownConflicts = conflicts.filter(
    ({ refIds, source }) => refIds.includes(event.id) && source.date === date,
  );
  if (ownConflicts.length === 0) {
    const { foreground } = tints[member.colour];
    return {
      colour: foreground,
      boxStyle: { backgroundColor: surface, borderColor: foreground, borderWidth: 1 },
    };
  }

  const { foreground, fill } = tints.danger;
  const borderStyle = ownConflicts.every((item) => item.isAcknowledged) ? 'dashed' : 'solid';
  return {
    colour: foreground,
    boxStyle: { backgroundColor: fill, borderColor: foreground, borderWidth: 2, borderStyle },
  };
}
