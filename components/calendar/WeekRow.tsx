import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverageBadge } from '@/components/schedule/CoverageBadge';
import { DATE_STACK_WIDTH, DateStack } from '@/components/schedule/DateStack';
import { Column, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/contexts/LocaleContext';
import { usePalette } from '@/contexts/ThemeContext';
import { isOtherOpenConflict } from '@/lib/domain/queries/conflicts';
import type { DayTimeline } from '@/lib/domain/queries/timeline';
import { describeCalendarDay } from '@/lib/formatting/describeCalendarDay';
import { isSupportedDate } from '@/lib/forms/dateSchema';

import { ConflictMarker } from './markers';
import { WeekRowCaption } from './WeekRowCaption';
import { WeekTrack } from './WeekTrack';

const BORDER_WIDTH = 1;
const BADGE_COLUMN_WIDTH = 32;

/** The distances from a row's edges to its 24-hour track. */
export const TRACK_INSETS = {
  left: BORDER_WIDTH + DATE_STACK_WIDTH,
  right: BORDER_WIDTH + BADGE_COLUMN_WIDTH,
};

interface WeekRowProps {
  timeline: DayTimeline;
  isToday: boolean;
  holidayName: string | undefined;
  trackWidth: number;
  onPress: () => void;
}

export function WeekRow({
  timeline,
  isToday,
  holidayName,
  trackWidth,
  onPress,
}: WeekRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const formatter = useFormatter();
  const { date, coverage, columns, conflicts, allDayEvents, timedEvents } = timeline;
  const hasOtherConflict = conflicts.some(isOtherOpenConflict);
  const eventCount = allDayEvents.length + timedEvents.length;
  const day = { date, isToday, coverage, holidayName, eventCount, hasOtherConflict };
  const borderColor = coverage === 'uncovered' ? palette.tints.danger.foreground : palette.outline;

  return (
    <Touchable
      label={describeCalendarDay({ ...day, shifts: columns }, t, formatter)}
      disabled={!isSupportedDate(date)}
      onPress={onPress}
      style={[styles.row, { backgroundColor: palette.surface, borderColor }]}
    >
      <DateStack date={date} />
      <Column fills>
        <WeekTrack timeline={timeline} width={trackWidth} />
        <WeekRowCaption holidayName={holidayName} allDayEvents={allDayEvents} />
      </Column>
      <View style={styles.badges}>
        <CoverageBadge coverage={coverage} />
        {hasOtherConflict && <ConflictMarker size={11} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexGrow: 1,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
  badges: { width: BADGE_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 6 },
});
