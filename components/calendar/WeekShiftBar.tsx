import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hatch } from '@/components/schedule/Hatch';
import { Text } from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';
import type { Block } from '@/lib/domain/queries/timeline';
import type { Member } from '@/lib/domain/rows';
import type { ShiftSegment } from '@/lib/domain/rules/shifts';

import { getBlockBounds, getDayFraction } from './weekGeometry';

/** An upper bound on the mean width of a label's characters, in points. */
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 8;
/** A bar of this length or more has its label at the start, not in the centre. */
const LONG_BAR_DAY_FRACTION = 0.45;

interface WeekShiftBarProps {
  block: Block<ShiftSegment>;
  member: Member;
  trackWidth: number;
}

/** Work is solid; travel and sleep are hatched. The label is the longest one that fits. */
export function WeekShiftBar({ block, member, trackWidth }: WeekShiftBarProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = usePalette();
  const { kind, shiftType } = block.item;
  const { foreground, fill } = tints[shiftType.colour];
  const dayFraction = getDayFraction(block);
  const labelsByKind = {
    work: [shiftType.name, shiftType.code],
    sleep: [t('day.timeline.sleep')],
    travel: [],
  };
  const labelWidth = dayFraction * trackWidth - LABEL_PADDING;
  const label = labelsByKind[kind].find(({ length }) => length * CHARACTER_WIDTH <= labelWidth);
  const workColours = { backgroundColor: fill, borderColor: tints[member.colour].foreground };

  return (
    <View
      style={[
        styles.bar,
        getBlockBounds(block),
        kind === 'work' && [styles.work, workColours],
        dayFraction >= LONG_BAR_DAY_FRACTION && styles.long,
      ]}
    >
      {kind !== 'work' && <Hatch colour={fill} />}
      {label !== undefined && (
        <Text variant="chip" colour={foreground} numberOfLines={1} allowFontScaling={false}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  work: { borderLeftWidth: 3 },
  long: { alignItems: 'flex-start', paddingLeft: 5 },
});
