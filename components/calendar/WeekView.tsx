import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import type { CalendarPeriod } from '@/hooks/useCalendarPeriod';
import { useHolidays } from '@/hooks/useHolidays';
import { useToday } from '@/hooks/useNow';
import { listDates } from '@/lib/domain/dates';
import { buildTimeline } from '@/lib/domain/queries/timeline';
import type { LocalDate } from '@/lib/domain/rows';

import { HourAxis } from './HourAxis';
import { PeriodPager } from './PeriodPager';
import { TRACK_INSETS, WeekRow } from './WeekRow';

interface WeekViewProps {
  period: CalendarPeriod;
  onPressDate: (date: LocalDate) => void;
}

export function WeekView({ period, onPressDate }: WeekViewProps): ReactElement {
  const { from, to } = period.range;
  const view = useHouseholdView();
  const today = useToday();
  const firstYearHolidays = useHolidays(from);
  const lastYearHolidays = useHolidays(to);
  const [trackWidth, setTrackWidth] = useState(0);
  const timelines = useMemo(
    () => listDates({ from, to }).map((date) => buildTimeline(view, date)),
    [view, from, to],
  );

  return (
    <View style={styles.week}>
      <View
        style={styles.axis}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <HourAxis />
      </View>
      <PeriodPager period={period}>
        <View style={styles.week}>
          {timelines.map((timeline, index) => {
            const { date } = timeline;
            return (
              <WeekRow
                key={index}
                timeline={timeline}
                isToday={date === today}
                holidayName={firstYearHolidays.get(date) ?? lastYearHolidays.get(date)}
                trackWidth={trackWidth}
                onPress={() => onPressDate(date)}
              />
            );
          })}
        </View>
      </PeriodPager>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, gap: SPACING.xs },
  axis: { marginLeft: TRACK_INSETS.left, marginRight: TRACK_INSETS.right },
});
