import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { useMotionDuration } from '@/hooks/useMotionDuration';
import { playSelectionHaptic } from '@/lib/haptics';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch, so its whole width is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const transitionDuration = useMotionDuration(150);

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={
        <View
          style={[styles.track, { backgroundColor: value ? palette.primary : palette.outline }]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: value ? palette.primaryContrast : palette.switchThumb,
                transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration,
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 6, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round },
});
