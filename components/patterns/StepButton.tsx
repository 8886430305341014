import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ShiftTile } from '@/components/schedule/ShiftChip';
import { Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import type { StepType } from '@/lib/forms/patternDraft';
import { playSelectionHaptic } from '@/lib/haptics';

interface StepButtonProps {
  index: number;
  stepType: StepType;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Shown under the tile. */
  caption?: ReactElement;
}

/** One day of a sequence, with a ring while it is selected. */
export function StepButton({
  index,
  stepType,
  role,
  isSelected,
  onPress,
  style,
  caption,
}: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  const borderColor = usePalette().primary;

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={t('patterns.step', { number: index + 1, name: stepType?.name ?? t('common.off') })}
      onPress={handlePress}
      style={style}
    >
      <ShiftTile
        shiftType={stepType}
        style={[styles.tile, isSelected && { borderWidth: 2, borderColor }]}
      />
      {caption}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', height: MIN_TOUCH_SIZE },
});
