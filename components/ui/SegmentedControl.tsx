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
/** These bounds keep each of five proportional segments wide enough to tap on a 360-point screen. */
const MIN_LABEL_LENGTH = 3;
const MAX_LABEL_LENGTH = 11;
const PADDING_CHARACTER_COUNT = 4;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment by the length of its label. By default, all have one width. */
  isProportional?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getLabelWeight(label: string): number {
  const length = Math.min(Math.max(label.length, MIN_LABEL_LENGTH), MAX_LABEL_LENGTH);
  return length + PADDING_CHARACTER_COUNT;
}

function sumWeights(weights: number[]): number {
  return weights.reduce((sum, weight) => sum + weight, 0);
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isProportional = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const transitionDuration = useMotionDuration(180);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const weights = options.map((option) => (isProportional ? getLabelWeight(option.label) : 1));

  /** Returns the width of the segments from `startIndex` to `endIndex`, which is exclusive. */
  function getWidth(startIndex: number, endIndex: number): `${number}%` {
    return `${(100 * sumWeights(weights.slice(startIndex, endIndex))) / sumWeights(weights)}%`;
  }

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
            width: getWidth(selectedIndex, selectedIndex + 1),
            left: getWidth(0, selectedIndex),
            transitionProperty: ['left', 'width'],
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
          style={[styles.segment, { width: getWidth(index, index + 1) }]}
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
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
  },
});
