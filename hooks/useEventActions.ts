import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/constants/limits';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import type { EventFields } from '@/lib/domain/commands/eventFields';
import { findExceededLimit } from '@/lib/domain/commands/eventLimits';
import { previewEventConflicts } from '@/lib/domain/commands/eventPreview';
import { canEditEvent, deleteEvent, type EditScope, saveEvent } from '@/lib/domain/commands/events';
import type { Edit } from '@/lib/domain/edits';
import type { HouseholdView } from '@/lib/domain/householdView';
import { getOccurrence, type Occurrence } from '@/lib/domain/rules/occurrences';
import { extendRepeat } from '@/lib/forms/eventForm';

import { useDialogs } from './useDialogs';
import { useSaveEdits } from './useSaveEdits';

const ALL_SCOPES: EditScope[] = ['one', 'following', 'all'];
const SERIES_SCOPES: EditScope[] = ['following', 'all'];

/** Each action resolves to true once it is stored, and to false if it is cancelled or refused. */
interface EventActions {
  storeEvent(fields: EventFields, occurrence?: Occurrence): Promise<boolean>;
  removeEvent(occurrence: Occurrence): Promise<boolean>;
}

/** Takes in the partner's changes since the editor opened, so that the rest of a series keeps them. */
function refreshOccurrence(view: HouseholdView, occurrence: Occurrence): Occurrence {
  const event = view.events.get(occurrence.event.id);
  return event ? getOccurrence(event, view.household.timeZone, occurrence.date) : occurrence;
}

/** `newId` is the id of the row that a save creates. */
export function useEventActions(newId: string): EventActions {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const { adapters } = useServices();
  const { askChoice } = useDialogs();
  const saveEdits = useSaveEdits();

  async function askScope(
    action: 'save' | 'delete',
    { event }: Occurrence,
    newRepeat = event.repeat,
  ): Promise<EditScope | null> {
    if (event.repeat.freq === 'none') return 'all';
    const scopes = isDeepEqual(newRepeat, event.repeat) ? ALL_SCOPES : SERIES_SCOPES;
    // With another frequency, the series starts again at the edited occurrence.
    const messageKey = newRepeat.freq === event.repeat.freq ? 'message' : 'restartMessage';
    return askChoice({
      title: t(`events.scope.${action}`),
      message: t(`events.scope.${messageKey}`, { title: event.title }),
      choices: scopes.map((value) => ({
        value,
        label: t(`events.scope.options.${value}`),
        isDestructive: action === 'delete',
      })),
    });
  }

  /** Tells the user why the server would reject `edits`, and returns false if it would. */
  function checkEdits(edits: readonly Edit[], occurrence?: Occurrence): boolean {
    const currentEvent = occurrence && view.events.get(occurrence.event.id);
    if (currentEvent && !canEditEvent(view, currentEvent)) {
      adapters.showToast({ text: t('events.errors.noLongerShared') });
      return false;
    }
    const limitName = findExceededLimit(view, edits);
    if (!limitName) return true;
    adapters.showToast({ text: t(`events.limits.${limitName}`, { limit: LIMITS[limitName] }) });
    return false;
  }

  async function storeEvent(fields: EventFields, occurrence?: Occurrence): Promise<boolean> {
    const scope = occurrence ? await askScope('save', occurrence, fields.repeat) : 'all';
    if (!scope) return false;
    const change = { fields: extendRepeat(fields), newId, occurrence, scope };
    if (!checkEdits(saveEvent(view, change), occurrence)) return false;
    return saveEdits(
      (latest) =>
        saveEvent(latest, {
          ...change,
          occurrence: occurrence && refreshOccurrence(latest, occurrence),
        }),
      { addsConflicts: previewEventConflicts(view, change).length > 0 },
    );
  }

  async function removeEvent(occurrence: Occurrence): Promise<boolean> {
    const scope = await askScope('delete', occurrence);
    if (!scope || !checkEdits(deleteEvent(view, occurrence, scope), occurrence)) return false;
    return saveEdits(
      (latest) => deleteEvent(latest, refreshOccurrence(latest, occurrence), scope),
      { undoMessage: t('events.deleted', { title: occurrence.event.title }) },
    );
  }

  return { storeEvent, removeEvent };
}
