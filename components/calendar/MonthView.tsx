import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useDeviceLocale, useFormatter } from '@/contexts/LocaleContext';
import type { CalendarPeriod } from '@/hooks/useCalendarPeriod';
import { useHolidays } from '@/hooks/useHolidays';
import { useToday } from '@/hooks/useNow';
import { getDayOfMonth, getWeekRange, listDates, listMonthWeeks } from '@/lib/domain/dates';
import { getPartner } from '@/lib/domain/householdView';
import { buildMonth } from '@/lib/domain/queries/month';
import type { LocalDate } from '@/lib/domain/rows';
import { capitalise } from '@/lib/formatting/createFormatter';

import { DayCell } from './DayCell';
import { PeriodPager } from './PeriodPager';

const CELL_GAP = 3;

interface MonthViewProps {
  period: CalendarPeriod;
  /** A new identity re-renders every cell. */
  onPressDate: (date: LocalDate) => void;
}

/** The rows share the height that the screen leaves, so a six-row month fits a small phone. */
export function MonthView({ period, onPressDate }: MonthViewProps): ReactElement {
  const { from } = period.range;
  const view = useHouseholdView();
  const today = useToday();
  const formatter = useFormatter();
  const holidays = useHolidays(from);
  const { firstWeekday } = useDeviceLocale();
  const cells = useMemo(() => buildMonth(view, from), [view, from]);
  const [viewer = view.user] = view.members;

  function renderCell(date: LocalDate | null): ReactElement | null {
    const cell = date && cells[getDayOfMonth(date) - 1];
    if (!cell) return null;
    return (
      <DayCell
        {...cell}
        isToday={date === today}
        holidayName={holidays.get(date)}
        viewer={viewer}
        partner={getPartner(view)}
        formatter={formatter}
        onPress={onPressDate}
      />
    );
  }

  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.weekdays}>
        {listDates(getWeekRange(from, firstWeekday)).map((date, index) => (
          <Text
            key={index}
            variant="caption"
            isCentred
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {capitalise(formatter.formatDate(date, 'weekday'))}
          </Text>
        ))}
      </View>
      <PeriodPager period={period}>
        <View style={styles.weeks}>
          {listMonthWeeks(from, firstWeekday).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((date, dayIndex) => (
                <View key={dayIndex} style={styles.slot}>
                  {renderCell(date)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </PeriodPager>
    </View>
  );
}

const styles = StyleSheet.create({
  // The grid reaches into the gutter, which keeps a cell 44 points wide on a small phone.
  month: { flexGrow: 1, gap: SPACING.xs, marginHorizontal: -6 },
  weekdays: { flexDirection: 'row', gap: CELL_GAP },
  weekday: { flex: 1, fontWeight: '600' },
  weeks: { flexGrow: 1, gap: CELL_GAP },
  week: { flexDirection: 'row', flexGrow: 1, gap: CELL_GAP },
  slot: { flex: 1 },
});
