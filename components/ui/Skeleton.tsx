import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';
import { useMotionDuration } from '@/hooks/useMotionDuration';

const PULSE = { from: { opacity: 0.7 }, to: { opacity: 0.3 } };

/** A pulsing block that stands where content will appear. */
export function Skeleton(size: Pick<ViewStyle, 'width' | 'height' | 'flex'>): ReactElement {
  const animationDuration = useMotionDuration(900);
  return (
    <Animated.View
      style={{
        ...size,
        borderRadius: RADIUS.cell,
        backgroundColor: usePalette().outline,
        animationName: PULSE,
        animationDuration,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
      }}
    />
  );
}
