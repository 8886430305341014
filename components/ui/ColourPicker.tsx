import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLOUR_KEYS, type ColourKey } from '@/constants/colours';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColourPickerProps {
  value: ColourKey;
  onChange: (value: ColourKey) => void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = usePalette();

  function selectColour(colour: ColourKey): void {
    playSelectionHaptic();
    onChange(colour);
  }

  return (
    <View role="radiogroup" aria-label={t('common.colour')} style={styles.grid}>
      {COLOUR_KEYS.map((colour) => {
        const { foreground, fill } = tints[colour];
        const isSelected = colour === value;
        return (
          <Touchable
            key={colour}
            role="radio"
            label={t(`common.colours.${colour}`)}
            aria-checked={isSelected}
            onPress={() => selectColour(colour)}
            style={[
              styles.swatch,
              { backgroundColor: fill, borderColor: isSelected ? foreground : fill },
            ]}
          >
            <View style={[styles.dot, { backgroundColor: foreground }]}>
              {isSelected && <Icon icon={Check} colour={fill} size={14} strokeWidth={3} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  dot: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
