import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { useMotionDuration } from '@/hooks/useMotionDuration';
import { playSelectionHaptic } from '@/lib/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** A segment cannot widen or wrap, so larger text would only be truncated. */
const SEGMENT_FONT_SCALE = 1.1;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const transitionDuration = useMotionDuration(180);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;

  function selectValue(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.controlFill }, style]}
    >
      <Animated.View
        style={[
          styles.thumbBounds,
          {
            width: `${segmentPercent}%`,
            left: `${selectedIndex * segmentPercent}%`,
            transitionProperty: 'left',
            transitionDuration,
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.primary }]} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={index === selectedIndex}
          onPress={() => selectValue(option.value)}
          style={styles.segment}
        >
          <Text
            variant="secondaryStrong"
            colour={index === selectedIndex ? palette.primaryContrast : palette.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={SEGMENT_FONT_SCALE}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.round },
  thumbBounds: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xs },
  thumb: { flex: 1, borderRadius: RADIUS.round },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
  },
});
