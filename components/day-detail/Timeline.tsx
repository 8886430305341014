import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { useDeviceLocale } from '@/contexts/LocaleContext';
import type { DayTimeline } from '@/lib/domain/queries/timeline';
import type { LocalTime } from '@/lib/domain/rows';
import { playSelectionHaptic } from '@/lib/haptics';

import { ColumnHeaders } from './ColumnHeaders';
import { HourGrid } from './HourGrid';
import { getCareLabelsWidth, TimelineBlocks } from './TimelineBlocks';
import { TIMELINE_HEIGHT, toPickableTime } from './timelineGeometry';
import { NowLine, TimeMarker } from './TimeMarker';
import type { TimeSelection } from './useTimeSelection';

const AXIS_WIDTH_24_HOUR = 50;
const AXIS_WIDTH_12_HOUR = 66;
const LONG_PRESS_MS = 250;

interface TimelineProps extends Pick<ViewProps, 'onLayout'> {
  timeline: DayTimeline;
  selection: TimeSelection;
  /** Who is free at the selected time. */
  answer: string;
  onEditShift: () => void;
}

export function Timeline({
  timeline,
  selection,
  answer,
  onEditShift,
  onLayout,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const axisWidth = useDeviceLocale().uses24HourClock ? AXIS_WIDTH_24_HOUR : AXIS_WIDTH_12_HOUR;
  const careLabelsWidth = getCareLabelsWidth(timeline);
  const { time, currentTime, isNow } = selection;
  const isAwayFromNow = currentTime !== null && !isNow;

  function pickTime(pickedTime: LocalTime): void {
    if (pickedTime !== time) playSelectionHaptic();
    selection.pickTime(pickedTime);
  }

  function pickTimeAt({ y }: { y: number }): void {
    pickTime(toPickableTime(y));
  }

  // A swipe is left to the scroll view: only a tap, or a drag after a long press, picks a time.
  const pickGesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).maxDistance(SPACING.sm).onStart(pickTimeAt),
    Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(pickTimeAt)
      .onUpdate(pickTimeAt),
  );

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <View style={[styles.headerRow, { paddingRight: careLabelsWidth }]}>
        <View style={{ width: axisWidth + SPACING.xs }}>
          {isAwayFromNow && (
            <Touchable
              label={t('day.timeline.now')}
              onPress={selection.clearTime}
              style={styles.now}
            >
              <Text variant="secondaryStrong" tone="accent" allowFontScaling={false}>
                {t('day.timeline.now')}
              </Text>
            </Touchable>
          )}
        </View>
        <ColumnHeaders columns={timeline.columns} onEditShift={onEditShift} />
      </View>
      <View style={[styles.hours, { paddingLeft: axisWidth + SPACING.xs }]}>
        <GestureDetector gesture={pickGesture} touchAction="pan-y">
          <View testID="timeline-hours" collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        <HourGrid axisWidth={axisWidth} markerTime={time} />
        <TimelineBlocks timeline={timeline} onEditShift={onEditShift} />
        <View style={[styles.markers, { right: careLabelsWidth }]}>
          {isAwayFromNow && <NowLine time={currentTime} axisWidth={axisWidth} />}
          <TimeMarker
            time={time}
            answer={answer}
            isNow={isNow}
            axisWidth={axisWidth}
            onPickTime={pickTime}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingTop: 6,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  headerRow: { flexDirection: 'row' },
  now: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  markers: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  hours: { height: TIMELINE_HEIGHT },
});
