import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import type { EventTimes } from '@/lib/domain/commands/eventFields';
import { isPreviewTruncated, previewEventConflicts } from '@/lib/domain/commands/eventPreview';
import type { EventChange } from '@/lib/domain/commands/events';
import { toLocalDate } from '@/lib/domain/zones';
import { type EventSettings, extendRepeat } from '@/lib/forms/eventForm';

import { EventConflictsCard } from './EventConflictsCard';
import { FreeTimeChips } from './FreeTimeChips';

interface ConflictPreviewProps extends Pick<EventChange, 'newId' | 'occurrence'> {
  /** They must be free of errors. */
  settings: EventSettings;
  onMove: (times: EventTimes) => void;
}

/**
 * The conflicts that saving would leave. It calls the event "this event", so typing a title
 * computes nothing, and it updates after the control that the user changed has rendered.
 */
export function ConflictPreview({
  settings,
  newId,
  occurrence,
  onMove,
}: ConflictPreviewProps): ReactElement {
  const { t } = useTranslation();
  const view = useDeferredValue(useHouseholdView());
  const deferredSettings = useDeferredValue(settings);
  const change = useMemo(
    (): EventChange => ({
      fields: extendRepeat({ ...deferredSettings, title: t('events.preview.subject'), note: '' }),
      newId,
      occurrence,
      scope: 'following',
    }),
    [deferredSettings, newId, occurrence, t],
  );
  const conflicts = useMemo(() => previewEventConflicts(view, change), [view, change]);

  const { allDay, startDate, endDate } = deferredSettings;
  // Moving this occurrence would not resolve a conflict of a later one.
  const offersFreeTimes =
    !allDay &&
    conflicts.some(({ conflict }) => toLocalDate(conflict.start, view.user.timeZone) <= endDate);

  return (
    <EventConflictsCard
      conflicts={conflicts}
      eventDate={startDate}
      isTruncated={isPreviewTruncated(change.fields)}
    >
      {offersFreeTimes && <FreeTimeChips view={view} change={change} onSelect={onMove} />}
    </EventConflictsCard>
  );
}
