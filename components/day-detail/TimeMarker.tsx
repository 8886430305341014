import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/spacing';
import { useFormatter } from '@/contexts/LocaleContext';
import { usePalette } from '@/contexts/ThemeContext';
import { MINUTES_PER_DAY, toMinuteOfDay } from '@/lib/domain/dates';
import type { LocalTime } from '@/lib/domain/rows';

import { PICK_STEP_MINUTES, toOffset, toPickableTime } from './timelineGeometry';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const NOW_DOT_SIZE = 7;

interface TimeMarkerProps {
  time: LocalTime;
  /** Who is free at `time`. A screen reader announces it after each adjustment. */
  answer: string;
  isNow: boolean;
  axisWidth: number;
  onPickTime: (time: LocalTime) => void;
}

/** The line at the time that "Who is free" answers, with a handle to drag it by. */
export function TimeMarker({
  time,
  answer,
  isNow,
  axisWidth,
  onPickTime,
}: TimeMarkerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const timeText = useFormatter().formatTime(time);
  const minute = toMinuteOfDay(time);
  const offset = toOffset(minute);
  const dragStartOffset = useSharedValue(0);
  const backgroundColor = isNow ? palette.actionButton : palette.primary;

  // It activates before the scroll view, which waits for a longer movement.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => dragStartOffset.set(offset))
    .onUpdate(({ translationY }) =>
      onPickTime(toPickableTime(dragStartOffset.get() + translationY)),
    );

  function adjustTime({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? PICK_STEP_MINUTES : -PICK_STEP_MINUTES;
    onPickTime(toPickableTime(toOffset(minute + step)));
  }

  return (
    <View style={[styles.marker, { top: offset - MIN_TOUCH_SIZE / 2 }]}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          // iOS derives its adjustable trait from this prop, and not from role="slider".
          accessibilityRole="adjustable"
          aria-label={t('day.timeline.pickedTime')}
          aria-valuemin={0}
          aria-valuemax={MINUTES_PER_DAY}
          aria-valuenow={minute}
          aria-valuetext={`${timeText}, ${answer}`}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={adjustTime}
          style={[styles.handle, { width: axisWidth }]}
        >
          <View style={[styles.pill, { backgroundColor }]}>
            <Text
              variant="chip"
              colour={isNow ? palette.actionButtonContrast : palette.primaryContrast}
              allowFontScaling={false}
            >
              {timeText}
            </Text>
          </View>
        </View>
      </GestureDetector>
      <View style={[styles.line, { backgroundColor }]} />
    </View>
  );
}

/** Shows the current time while the marker is somewhere else. */
export function NowLine({
  time,
  axisWidth,
}: Pick<TimeMarkerProps, 'time' | 'axisWidth'>): ReactElement {
  const backgroundColor = usePalette().actionButton;
  const top = toOffset(toMinuteOfDay(time)) - NOW_DOT_SIZE / 2;
  return (
    <View style={[styles.marker, styles.now, { top, left: axisWidth - NOW_DOT_SIZE }]}>
      <View style={[styles.nowDot, { backgroundColor }]} />
      <View style={[styles.line, styles.nowLine, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: 4 },
  pill: { height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  line: { flex: 1, height: 2, pointerEvents: 'none' },
  now: { pointerEvents: 'none' },
  nowDot: { width: NOW_DOT_SIZE, height: NOW_DOT_SIZE, borderRadius: RADIUS.round },
  nowLine: { height: 1 },
});
