import { type PropsWithChildren, type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CalendarPeriod } from '@/hooks/useCalendarPeriod';

const ACTIVATION_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 64;
/** A release counts the distance that its velocity would cover in this time. */
const PROJECTION_SECONDS = 0.15;
const SLIDE_DISTANCE = 120;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.quad) };

interface PeriodPagerProps extends PropsWithChildren {
  period: CalendarPeriod;
}

/**
 * Changes `period` on a horizontal swipe, and slides each new period in from its side. The children
 * stay mounted, so a new period reuses their native views. `withTiming` follows reduced motion.
 */
export function PeriodPager({ period, children }: PeriodPagerProps): ReactElement {
  const { range, showPrevious, showNext } = period;
  const { width } = useWindowDimensions();
  const shownDate = useRef(range.from);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / width,
    transform: [{ translateX: offset.get() }],
  }));

  useLayoutEffect(() => {
    if (shownDate.current === range.from) return;
    const startOffset = range.from < shownDate.current ? -SLIDE_DISTANCE : SLIDE_DISTANCE;
    shownDate.current = range.from;
    offset.set(withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, SLIDE_TIMING)));
  }, [offset, range.from]);

  const swipe = Gesture.Pan()
    .withTestId('period-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const showPeriod = distance > 0 ? showPrevious : showNext;
      if (isCompleted && showPeriod && Math.abs(distance) >= PAGE_CHANGE_DISTANCE) {
        scheduleOnRN(showPeriod);
      } else {
        offset.set(withTiming(0));
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.page, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
