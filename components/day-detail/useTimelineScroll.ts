import { type RefObject, useCallback, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { toMinuteOfDay } from '@/lib/domain/dates';
import type { LocalTime } from '@/lib/domain/rows';

import { toOffset } from './timelineGeometry';

/** How much of the scroll view stays above the time that it scrolls to, in points. */
const LEADING_SPACE = 80;

interface TimelineScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  handleTimelineLayout: (event: LayoutChangeEvent) => void;
  scrollToTime: (time: LocalTime) => void;
}

/** Scrolls the timeline to `initialTime` once it is laid out, and to other times on request. */
export function useTimelineScroll(initialTime?: LocalTime): TimelineScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const timelineTop = useRef<number | null>(null);

  const scrollToTime = useCallback((time: LocalTime, animated = true) => {
    const y = (timelineTop.current ?? 0) + toOffset(toMinuteOfDay(time)) - LEADING_SPACE;
    scrollViewRef.current?.scrollTo({ y: Math.max(y, 0), animated });
  }, []);

  function handleTimelineLayout({ nativeEvent }: LayoutChangeEvent): void {
    const isFirstLayout = timelineTop.current === null;
    timelineTop.current = nativeEvent.layout.y;
    if (isFirstLayout && initialTime !== undefined) scrollToTime(initialTime, false);
  }

  return { scrollViewRef, handleTimelineLayout, scrollToTime };
}
