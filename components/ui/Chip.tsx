import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  /** A `radio` or `checkbox` chip reports `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  style,
}: ChipProps): ReactElement {
  const palette = usePalette();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: palette.primary, borderColor: palette.primary }
          : { backgroundColor: palette.controlFill, borderColor: palette.outline },
        style,
      ]}
    >
      <Text
        colour={isSelected ? palette.primaryContrast : undefined}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  label: { fontSize: 14, fontWeight: '500' },
});
