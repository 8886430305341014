import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CoverageBadge } from '@/components/schedule/CoverageBadge';
import { ShiftChip } from '@/components/schedule/ShiftChip';
import { Column, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

const SHIFT_COLOURS = { early: 'amber', late: 'orange', longDay: 'teal', night: 'violet' } as const;

const DAYS = [
  { day: 8, upperShift: null, lowerShift: 'early', coverage: 'covered' },
  { day: 9, upperShift: null, lowerShift: 'late', coverage: 'covered' },
  { day: 10, upperShift: 'longDay', lowerShift: 'late', coverage: 'uncovered' },
  { day: 11, upperShift: 'longDay', lowerShift: 'night', coverage: 'covered' },
  { day: 12, upperShift: null, lowerShift: 'night', coverage: 'covered' },
] as const;

/** An illustration of the calendar: five days, of which one needs someone. */
export function SampleDays(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const uncoveredColours = {
    borderColor: palette.tints.danger.foreground,
    boxShadow: palette.floatingShadow,
  };

  function getShiftType(shift: keyof typeof SHIFT_COLOURS | null) {
    return shift && { code: t(`auth.sampleShiftCodes.${shift}`), colour: SHIFT_COLOURS[shift] };
  }

  return (
    <Row aria-hidden gap="xs">
      {DAYS.map(({ day, upperShift, lowerShift, coverage }) => (
        <Column
          key={day}
          style={[
            styles.cell,
            { backgroundColor: palette.surface },
            coverage === 'uncovered' && [styles.uncoveredCell, uncoveredColours],
          ]}
        >
          <Row style={styles.cellHeader}>
            <Text variant="secondaryStrong" allowFontScaling={false}>
              {day}
            </Text>
            <CoverageBadge coverage={coverage} />
          </Row>
          <ShiftChip shiftType={getShiftType(upperShift)} memberColour="rose" />
          <ShiftChip shiftType={getShiftType(lowerShift)} memberColour="blue" />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: 55,
    height: 74,
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.cell,
  },
  uncoveredCell: {
    zIndex: 1,
    padding: SPACING.xs - 1,
    borderWidth: 1,
    transform: [{ scale: 1.1 }, { rotate: '-2deg' }],
  },
  cellHeader: { justifyContent: 'space-between', gap: 0, height: 20, paddingLeft: SPACING.xs },
});
