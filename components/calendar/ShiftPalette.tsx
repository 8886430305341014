import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ShiftTile } from '@/components/schedule/ShiftChip';
import { Card, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/contexts/LocaleContext';
import { usePalette } from '@/contexts/ThemeContext';
import type { ShiftChip } from '@/lib/domain/queries/month';
import type { ShiftType } from '@/lib/domain/rows';
import { listShiftPeriods } from '@/lib/domain/rules/shifts';
import { describeShiftPeriods } from '@/lib/formatting/describeShiftType';
import { playSelectionHaptic } from '@/lib/haptics';

interface ShiftPaletteProps {
  shiftTypes: ShiftType[];
  selectedChip: ShiftChip;
  onSelect: (chip: ShiftChip) => void;
  onCreate: () => void;
  actions: ReactNode;
}

/** The viewer's shift types, "off" and an eraser, under the name of the selected one. */
export function ShiftPalette({
  shiftTypes,
  selectedChip,
  onSelect,
  onCreate,
  actions,
}: ShiftPaletteProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const formatter = useFormatter();
  const chips: ShiftChip[] = [...shiftTypes, 'off', null];

  function describeChip(chip: ShiftChip): { name: string; detail: string } {
    if (chip === null || chip === 'off') {
      return t(`calendar.assign.${chip ?? 'clear'}`, { returnObjects: true });
    }
    const times = describeShiftPeriods(t, formatter, listShiftPeriods(chip));
    return { name: chip.name, detail: chip.isDayOff ? t('shifts.dayOff') : times };
  }

  function selectChip(chip: ShiftChip): void {
    playSelectionHaptic();
    onSelect(chip);
  }

  const { name, detail } = describeChip(selectedChip);
  return (
    <Card style={[styles.palette, { boxShadow: palette.floatingShadow }]}>
      <Row>
        <Column fills style={styles.description}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {detail}
          </Text>
        </Column>
        {actions}
      </Row>
      <Row gap="xs">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row role="radiogroup" aria-label={t('calendar.assign.palette')} gap="xs">
            {chips.map((chip, index) => (
              <Touchable
                key={index}
                role="radio"
                label={describeChip(chip).name}
                aria-checked={chip === selectedChip}
                onPress={() => selectChip(chip)}
                style={[
                  styles.option,
                  { borderColor: chip === selectedChip ? palette.primary : palette.surface },
                ]}
              >
                {chip === null ? (
                  <View style={[styles.eraser, { backgroundColor: palette.tints.neutral.fill }]}>
                    <Icon icon={Eraser} colour={palette.tints.neutral.foreground} size={18} />
                  </View>
                ) : (
                  <ShiftTile shiftType={chip === 'off' ? null : chip} style={styles.tile} />
                )}
              </Touchable>
            ))}
          </Row>
        </ScrollView>
        <IconButton icon={Plus} label={t('calendar.assign.createType')} onPress={onCreate} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  palette: {
    gap: 6,
    padding: SPACING.sm,
    marginHorizontal: -SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  description: { paddingLeft: SPACING.sm },
  option: {
    width: MIN_TOUCH_SIZE + 4,
    height: MIN_TOUCH_SIZE + 4,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.cell + 4,
  },
  tile: { width: '100%', height: '100%' },
  eraser: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.cell },
});
