import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventDetails } from '@/components/events/EventDetails';
import { EventEditor } from '@/components/events/EventEditor';
import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenedRow } from '@/hooks/useOpenedRow';
import { toEventFields } from '@/lib/domain/commands/eventFields';
import { canEditEvent } from '@/lib/domain/commands/events';
import { createPresetFields, eventParamsSchema, findOccurrence } from '@/lib/forms/eventParams';

export default function EventRoute(): ReactElement {
  const { data: params } = eventParamsSchema.safeParse(useLocalSearchParams());
  const view = useHouseholdView();
  const { clock } = useServices().adapters;
  const occurrence = params?.id ? findOccurrence(view, params.id, params.occurrence) : undefined;
  const opened = useOpenedRow(occurrence);

  if (params && params.id === undefined) {
    return <EventEditor initialFields={createPresetFields(view, params, clock.now())} />;
  }
  if (opened && canEditEvent(view, opened.event)) {
    return <EventEditor initialFields={toEventFields(view, opened)} occurrence={opened} />;
  }
  return occurrence ? <EventDetails occurrence={occurrence} /> : <NotFoundScreen />;
}
