import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Hatch } from '@/components/schedule/Hatch';
import { Text } from '@/components/ui';
import { RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { MINUTES_PER_DAY } from '@/lib/domain/dates';
import type { Block, DayTimeline, MemberColumn } from '@/lib/domain/queries/timeline';
import type { Member } from '@/lib/domain/rows';

import { HourLines } from './HourAxis';

const LANE_HEIGHT = 22;
/** An upper bound on the mean width of a label's characters, in points. */
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 8;
/** A bar of this length or more has its label at the start, not in the centre. */
const LONG_BAR_DAY_FRACTION = 0.45;

function getDayFraction({ startMinute, endMinute }: Block<unknown>): number {
  return (endMinute - startMinute) / MINUTES_PER_DAY;
}

function getBlockPosition(block: Block<unknown>): ViewStyle {
  return {
    left: `${(block.startMinute / MINUTES_PER_DAY) * 100}%`,
    width: `${getDayFraction(block) * 100}%`,
  };
}

interface WeekTrackProps {
  timeline: DayTimeline;
  /** In points. It decides which labels fit. */
  width: number;
}

/** One date on a horizontal 24-hour axis: care windows, a lane for each member, then the gaps. */
export function WeekTrack({ timeline, width }: WeekTrackProps): ReactElement {
  const { tints, controlFill } = usePalette();
  const { careBlocks, caregiverBlocks, columns, conflictBlocks } = timeline;
  const gapBlocks = conflictBlocks.filter(({ item }) => item.type === 'uncovered');

  function renderBands(blocks: Block<unknown>[], style: ViewStyle): ReactElement[] {
    return blocks.map((block, index) => (
      <View key={index} style={[styles.block, getBlockPosition(block), style]} />
    ));
  }

  return (
    <View style={styles.track}>
      {renderBands(careBlocks, { backgroundColor: controlFill })}
      {renderBands(caregiverBlocks, { backgroundColor: tints.success.fill })}
      {renderBands(gapBlocks, { backgroundColor: tints.danger.fill })}
      <HourLines />
      {columns.map(({ member, blocks }) => (
        <View key={member.id} style={styles.lane}>
          {blocks.map((block, index) => (
            <BusyBar key={index} block={block} member={member} trackWidth={width} />
          ))}
        </View>
      ))}
      {renderBands(gapBlocks, { borderWidth: 1.5, borderColor: tints.danger.foreground })}
    </View>
  );
}

interface BusyBarProps {
  block: MemberColumn['blocks'][number];
  member: Member;
  trackWidth: number;
}

function BusyBar({ block, member, trackWidth }: BusyBarProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = usePalette();
  const { item, laneCount } = block;
  const memberTint = tints[member.colour];
  const barStyle = [styles.block, styles.bar, getBlockPosition(block)];

  if (item.kind === 'event') {
    const colours = { backgroundColor: memberTint.fill, borderColor: memberTint.foreground };
    return <View style={[barStyle, styles.event, laneCount > 1 && styles.overlapping, colours]} />;
  }

  const { name, code, colour } = item.shiftType;
  const { foreground, fill } = tints[colour];

  /** Renders the first of `labels` that fits the bar. */
  function renderLabel(labels: string[]): ReactElement | null {
    const labelWidth = getDayFraction(block) * trackWidth - LABEL_PADDING;
    const label = labels.find(({ length }) => length * CHARACTER_WIDTH <= labelWidth);
    return label === undefined ? null : (
      <Text variant="chip" colour={foreground} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    );
  }

  if (item.kind === 'work') {
    const isLong = getDayFraction(block) >= LONG_BAR_DAY_FRACTION;
    return (
      <View
        style={[
          barStyle,
          styles.work,
          isLong && styles.long,
          { backgroundColor: fill, borderColor: memberTint.foreground },
        ]}
      >
        {renderLabel([name, code])}
      </View>
    );
  }

  return (
    <View style={barStyle}>
      <Hatch colour={fill} />
      {item.kind === 'sleep' && renderLabel([t('calendar.week.sleep')])}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, justifyContent: 'space-evenly', gap: 2 },
  lane: { height: LANE_HEIGHT },
  block: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.chip },
  bar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  work: { borderLeftWidth: 3 },
  long: { alignItems: 'flex-start', paddingLeft: 5 },
  event: { top: 2, bottom: 2, minWidth: 6, borderWidth: 1.5 },
  // Stays below the label of the bar that it overlaps.
  overlapping: { top: LANE_HEIGHT - 5, bottom: -1, borderWidth: 3 },
});
