import { useRouter } from 'expo-router';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AddCoverSheet } from '@/components/care/AddCoverSheet';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Button, Screen } from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useWordingContext } from '@/hooks/useWordingContext';
import { fromMinuteOfDay } from '@/lib/domain/dates';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import { buildTimeline } from '@/lib/domain/queries/timeline';
import type { LocalDate, LocalTime } from '@/lib/domain/rows';
import { describeAvailability } from '@/lib/formatting/describeAvailability';

import { AllDayItems } from './AllDayItems';
import { AvailabilityCard } from './AvailabilityCard';
import { DayAgenda } from './DayAgenda';
import { DayTitleBar } from './DayTitleBar';
import { ShiftSheet } from './ShiftSheet';
import { Timeline } from './Timeline';
import { useTimelineScroll } from './useTimelineScroll';
import { useTimeSelection } from './useTimeSelection';

interface DayScreenProps {
  date: LocalDate;
  initialTime?: LocalTime;
}

export function DayScreen({ date, initialTime }: DayScreenProps): ReactElement {
  const router = useRouter();
  const context = useWordingContext();
  const { view, t } = context;
  const timeline = useMemo(() => buildTimeline(view, date), [view, date]);
  const selection = useTimeSelection(timeline, initialTime);
  const { scrollViewRef, handleTimelineLayout, scrollToTime } = useTimelineScroll(initialTime);
  const [isEditingShift, setIsEditingShift] = useState(false);
  const [gapToCover, setGapToCover] = useState<Conflict | null>(null);
  // The agenda starts below the timeline, so the first frame does not wait for it.
  const isAgendaShown = useDeferredValue(true, false);
  const { pickTime } = selection;
  const availability = describeAvailability(selection.instant, context);

  const editShift = useCallback(() => setIsEditingShift(true), []);

  const showConflict = useCallback(
    (conflict: Conflict) => {
      const block = timeline.conflictBlocks.find(({ item }) => item === conflict);
      const time = fromMinuteOfDay(block?.startMinute ?? 0);
      pickTime(time);
      scrollToTime(time);
    },
    [timeline, pickTime, scrollToTime],
  );

  function addEvent(): void {
    const params = selection.isNow ? { date } : { date, time: selection.time };
    router.navigate({ pathname: '/edit/event', params });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <DayTitleBar date={date} />
          <OfflineBanner />
          <AvailabilityCard
            availability={availability}
            selection={selection}
            conflicts={timeline.conflicts}
            onAddCover={setGapToCover}
          />
        </>
      }
      footer={<Button size="large" label={t('day.addEvent')} onPress={addEvent} />}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AllDayItems timeline={timeline} />
        <Timeline
          timeline={timeline}
          selection={selection}
          answer={`${availability.subject} ${availability.until}`}
          onEditShift={editShift}
          onLayout={handleTimelineLayout}
        />
        {isAgendaShown && (
          <DayAgenda timeline={timeline} onShowConflict={showConflict} onAddCover={setGapToCover} />
        )}
      </ScrollView>
      {isEditingShift && <ShiftSheet date={date} onClose={() => setIsEditingShift(false)} />}
      {gapToCover && <AddCoverSheet conflict={gapToCover} onClose={() => setGapToCover(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
