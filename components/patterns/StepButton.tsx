import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ShiftTile } from '@/components/schedule/ShiftChip';
import { Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import type { StepType } from '@/lib/forms/patternDraft';
import { playSelectionHaptic } from '@/lib/haptics';

interface StepButtonProps {
  index: number;
  stepType: StepType;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  /** Shows the day's number under the tile. */
  isNumbered?: boolean;
  onPress: (index: number) => void;
  style: StyleProp<ViewStyle>;
}

/** One day of a sequence. It is memoized, so a tap re-renders only the days that it changes. */
export const StepButton = memo(function StepButton({
  index,
  stepType,
  role,
  isSelected,
  isNumbered = false,
  onPress,
  style,
}: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  const borderColor = usePalette().primary;
  const number = index + 1;

  function handlePress(): void {
    playSelectionHaptic();
    onPress(index);
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={t('patterns.step', { number, name: stepType?.name ?? t('common.off') })}
      onPress={handlePress}
      style={style}
    >
      <ShiftTile
        shiftType={stepType}
        style={[styles.tile, isSelected && { borderWidth: 2, borderColor }]}
      />
      {isNumbered && (
        <Text variant={isSelected ? 'chip' : 'caption'} isCentred>
          {number}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { width: '100%', height: MIN_TOUCH_SIZE },
});
