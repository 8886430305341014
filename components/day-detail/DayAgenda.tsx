import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCareSection } from '@/components/care/DayCareSection';
import { ConflictCard } from '@/components/conflicts/ConflictCard';
import { SectionTitle } from '@/components/ui';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { DayTimeline } from '@/lib/domain/queries/timeline';

import { EventRows } from './EventRows';

interface DayAgendaProps {
  timeline: DayTimeline;
  onShowConflict: (conflict: Conflict) => void;
  onAddCover: (gap: Conflict) => void;
}

/** The day in words, below the timeline. */
export const DayAgenda = memo(function DayAgenda({
  timeline,
  onShowConflict,
  onAddCover,
}: DayAgendaProps): ReactElement {
  const { t } = useTranslation();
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
      {timeline.timedEvents.length > 0 && (
        <>
          <SectionTitle title={t('day.events')} />
          <EventRows occurrences={timeline.timedEvents} />
        </>
      )}
      <DayCareSection date={timeline.date} />
    </>
  );
});
