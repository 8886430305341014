import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, Row } from '@/components/ui';
import { useDeviceLocale, useFormatter } from '@/contexts/LocaleContext';
import { DAYS_PER_WEEK } from '@/lib/domain/dates';
import { capitalise } from '@/lib/formatting/createFormatter';

/** Above this text size, three letters no longer fit in a seventh of the screen. */
const MAX_SHORT_NAME_FONT_SCALE = 1.2;

interface WeekdayPickerProps {
  /** Sorted ISO weekdays. */
  value: number[];
  onChange: (value: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const { formatWeekday } = useFormatter();
  const { firstWeekday } = useDeviceLocale();
  const { fontScale } = useWindowDimensions();
  const nameStyle = fontScale > MAX_SHORT_NAME_FONT_SCALE ? 'weekdayNarrow' : 'weekday';
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );

  function toggleWeekday(weekday: number): void {
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort(),
    );
  }

  return (
    <Row style={styles.row}>
      {weekdays.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={capitalise(formatWeekday(weekday, nameStyle))}
          accessibilityLabel={formatWeekday(weekday, 'weekdayLong')}
          isSelected={value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  chip: { flex: 1, paddingHorizontal: 0 },
});
