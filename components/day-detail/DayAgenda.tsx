import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCareSection } from '@/components/care/DayCareSection';
import { ConflictCard } from '@/components/conflicts/ConflictCard';
import { SectionTitle } from '@/components/ui';
import { compareByStart } from '@/lib/domain/intervals';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { DayTimeline } from '@/lib/domain/queries/timeline';
import type { Occurrence } from '@/lib/domain/rules/occurrences';

import { EventRows } from './EventRows';

interface DayAgendaProps {
  timeline: DayTimeline;
  onShowConflict: (conflict: Conflict) => void;
  onAddCover: (gap: Conflict) => void;
}

/** An occurrence that both columns show is listed once. */
function listTimedEvents({ columns }: DayTimeline): Occurrence[] {
  const occurrences = columns
    .flatMap(({ blocks }) => blocks.map(({ item }) => item))
    .filter((item) => item.kind === 'event');
  return Array.from(new Set(occurrences)).sort(compareByStart);
}

/** The day in words, below the timeline. */
export const DayAgenda = memo(function DayAgenda({
  timeline,
  onShowConflict,
  onAddCover,
}: DayAgendaProps): ReactElement {
  const { t } = useTranslation();
  const events = listTimedEvents(timeline);
  return (
    <>
      {timeline.conflicts.length > 0 && <SectionTitle title={t('conflicts.title')} />}
      {timeline.conflicts.map((conflict) => (
        <ConflictCard
          key={conflict.fingerprint}
          conflict={conflict}
          onPress={onShowConflict}
          onAddCover={onAddCover}
        />
      ))}
      {events.length > 0 && (
        <>
          <SectionTitle title={t('day.events')} />
          <EventRows occurrences={events} />
        </>
      )}
      <DayCareSection date={timeline.date} />
    </>
  );
});
