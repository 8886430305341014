import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import type { Block, DayTimeline } from '@/lib/domain/queries/timeline';

import { HourLines } from './HourAxis';
import { getBlockBounds } from './weekGeometry';
import { WeekLane } from './WeekLane';

interface WeekTrackProps {
  timeline: DayTimeline;
  /** In points. It decides which labels fit. */
  width: number;
}

function renderBands(blocks: Block<unknown>[], style: ViewStyle): ReactElement[] {
  return blocks.map((block, index) => <View key={index} style={[getBlockBounds(block), style]} />);
}

/** One date on a horizontal 24-hour axis: care windows, a lane for each member, then the gaps. */
export function WeekTrack({ timeline, width }: WeekTrackProps): ReactElement {
  const { tints, controlFill } = usePalette();
  const { careBlocks, caregiverBlocks, columns, conflictBlocks, conflicts } = timeline;
  const gapBlocks = conflictBlocks.filter(({ item }) => item.type === 'uncovered');

  return (
    <View style={styles.track}>
      {renderBands(careBlocks, { backgroundColor: controlFill })}
      {renderBands(caregiverBlocks, { backgroundColor: tints.success.fill })}
      {renderBands(gapBlocks, { backgroundColor: tints.danger.fill })}
      <HourLines />
      {columns.map((column) => (
        <WeekLane
          key={column.member.id}
          column={column}
          conflicts={conflicts}
          gapBlocks={gapBlocks}
          trackWidth={width}
        />
      ))}
      {renderBands(gapBlocks, { borderWidth: 1.5, borderColor: tints.danger.foreground })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, justifyContent: 'space-evenly', gap: 2 },
});
