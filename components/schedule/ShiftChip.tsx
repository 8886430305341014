import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { RADIUS } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/contexts/ThemeContext';
import type { Colour, ShiftType } from '@/lib/domain/rows';

export const SHIFT_CHIP_HEIGHT = 18;

/** Null is an "off" day. */
type ShiftAppearance = Pick<ShiftType, 'code' | 'colour'> | null;

interface ShiftChipProps {
  shiftType: ShiftAppearance;
  memberColour: Colour;
  style?: StyleProp<ViewStyle>;
}

/** One member's shift in a day cell: the type's colours, with an edge in the member's colour. */
export function ShiftChip({ shiftType, memberColour, style }: ShiftChipProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = usePalette();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

  if (!shiftType) {
    return (
      <View style={[styles.chip, style]}>
        <Text variant="caption" {...textProps}>
          {t('common.off')}
        </Text>
      </View>
    );
  }

  const { foreground, fill } = tints[shiftType.colour];
  return (
    <View
      style={[
        styles.chip,
        styles.edge,
        { backgroundColor: fill, borderLeftColor: tints[memberColour].foreground },
        style,
      ]}
    >
      <Text variant="chip" colour={foreground} {...textProps}>
        {shiftType.code}
      </Text>
    </View>
  );
}

interface ShiftTileProps {
  shiftType: ShiftAppearance;
  style?: StyleProp<ViewStyle>;
}

/** A shift type's code on a square of its colour, 38 points wide unless `style` says otherwise. */
export function ShiftTile({ shiftType, style }: ShiftTileProps): ReactElement {
  const { t } = useTranslation();
  const { foreground, fill } = usePalette().tints[shiftType?.colour ?? 'neutral'];
  return (
    <View style={[styles.tile, { backgroundColor: fill }, style]}>
      <Text
        variant={shiftType ? 'secondaryStrong' : 'caption'}
        colour={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {shiftType?.code ?? t('common.off')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: SHIFT_CHIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  edge: { borderLeftWidth: 3 },
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
  },
});
