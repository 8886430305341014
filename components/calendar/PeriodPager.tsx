import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CalendarPeriod } from '@/hooks/useCalendarPeriod';
import { useMotionDuration } from '@/hooks/useMotionDuration';

const ACTIVATION_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 64;
/** A release counts the distance that its velocity would cover in this time. */
const PROJECTION_SECONDS = 0.15;
const SLIDE_DISTANCE = 96;

function createSlideIn(translateX: number) {
  return {
    from: { opacity: 0.2, transform: [{ translateX }] },
    to: { opacity: 1, transform: [{ translateX: 0 }] },
  };
}

const SLIDE_IN = { left: createSlideIn(-SLIDE_DISTANCE), right: createSlideIn(SLIDE_DISTANCE) };

interface PeriodPagerProps extends PropsWithChildren {
  period: CalendarPeriod;
}

/** Changes `period` on a horizontal swipe, and slides each new period in from its side. */
export function PeriodPager({ period, children }: PeriodPagerProps): ReactElement {
  const { from } = period.range;
  const animationDuration = useMotionDuration(220);
  const [page, setPage] = useState<{ from: string; side?: keyof typeof SLIDE_IN }>({ from });
  if (page.from !== from) setPage({ from, side: from < page.from ? 'left' : 'right' });

  return (
    <Animated.View
      key={from}
      style={[
        styles.page,
        page.side && {
          animationName: SLIDE_IN[page.side],
          animationDuration,
          animationTimingFunction: 'ease-out',
        },
      ]}
    >
      <DraggablePage period={period}>{children}</DraggablePage>
    </Animated.View>
  );
}

function DraggablePage({ period, children }: PeriodPagerProps): ReactElement {
  const { showPrevious, showNext } = period;
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / width,
    transform: [{ translateX: offset.get() }],
  }));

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
      <Animated.View style={[styles.page, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
