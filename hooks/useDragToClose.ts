import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 96;
/** In points a second. */
const CLOSE_VELOCITY = 600;

interface DragToClose {
  gesture: PanGesture;
  /** Moves the dragged view. */
  style: AnimatedStyle<ViewStyle>;
}

/** Calls `onClose` after a long or fast drag downwards. After any other, the view returns. */
export function useDragToClose(onClose: () => void): DragToClose {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId('drag-to-close')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isClosing = translationY >= CLOSE_DISTANCE || velocityY >= CLOSE_VELOCITY;
      if (isCompleted && isClosing) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    });

  return { gesture, style };
}
