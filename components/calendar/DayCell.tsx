import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverageBadge } from '@/components/schedule/CoverageBadge';
import { SHIFT_CHIP_HEIGHT, ShiftChip } from '@/components/schedule/ShiftChip';
import { Text, Touchable } from '@/components/ui';
import { RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { getDayOfMonth } from '@/lib/domain/dates';
import type { MonthCell } from '@/lib/domain/queries/month';
import type { LocalDate, Member } from '@/lib/domain/rows';
import type { Formatter } from '@/lib/formatting/createFormatter';
import { describeCalendarDay } from '@/lib/formatting/describeCalendarDay';

import { ConflictMarker, EventMarker, HolidayMarker, MARKER_SIZE } from './markers';

const DAY_NUMBER_SIZE = 19;
const MAX_CHIP_HEIGHT = 28;

interface DayCellProps extends MonthCell {
  isToday: boolean;
  holidayName: string | undefined;
  viewer: Member;
  partner: Member | null;
  formatter: Formatter;
  onPress: (date: LocalDate) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { date, isToday, coverage, viewer, partner, formatter, onPress } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const { tints } = palette;
  const shifts = [
    { member: viewer, chip: props.viewerChip },
    { member: partner, chip: props.partnerChip },
  ];
  const borderColor = coverage === 'uncovered' ? tints.danger.foreground : palette.surface;

  return (
    <Touchable
      label={describeCalendarDay({ ...props, shifts }, t, formatter)}
      onPress={() => onPress(date)}
      style={[styles.cell, { backgroundColor: palette.surface, borderColor }]}
    >
      <View style={styles.heading}>
        <View style={[styles.dayNumber, isToday && { backgroundColor: palette.primary }]}>
          <Text
            variant="secondaryStrong"
            colour={isToday ? palette.primaryContrast : undefined}
            maxFontSizeMultiplier={1.1}
            style={isToday && styles.todayText}
          >
            {getDayOfMonth(date)}
          </Text>
        </View>
        <CoverageBadge coverage={coverage} size={14} />
      </View>
      {shifts.map(({ member, chip }, index) => (
        <View key={index} style={[styles.shift, index > 0 && styles.lowerShift]}>
          {member && chip && (
            <ShiftChip
              shiftType={chip === 'off' ? null : chip}
              memberColour={member.colour}
              style={styles.chip}
            />
          )}
        </View>
      ))}
      <View style={styles.markers}>
        {props.holidayName !== undefined && <HolidayMarker />}
        {props.hasOtherConflict && <ConflictMarker />}
        {props.hasViewerEvent && <EventMarker colour={tints[viewer.colour].foreground} />}
        {props.hasPartnerEvent && partner && (
          <EventMarker colour={tints[partner.colour].foreground} />
        )}
        {props.hasSharedEvent && <EventMarker colour={palette.primary} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: RADIUS.cell,
  },
  heading: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dayNumber: {
    minWidth: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  todayText: { fontSize: 12 },
  shift: { flexGrow: 1, height: SHIFT_CHIP_HEIGHT, maxHeight: MAX_CHIP_HEIGHT },
  lowerShift: { marginTop: 1.5 },
  chip: { flexGrow: 1 },
  markers: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: MARKER_SIZE,
  },
});
