import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import type { EventFields } from '@/lib/domain/commands/eventFields';
import { previewEventConflicts } from '@/lib/domain/commands/eventPreview';
import { deleteEvent, type EditScope, saveEvent } from '@/lib/domain/commands/events';
import type { HouseholdView } from '@/lib/domain/householdView';
import { getOccurrence, type Occurrence } from '@/lib/domain/rules/occurrences';
import { canStillEdit, extendRepeat } from '@/lib/forms/eventForm';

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

  /** Tells the user, and returns false, if the partner has become the owner meanwhile. */
  function checkEditRights(occurrence: Occurrence): boolean {
    const canEdit = canStillEdit(view, occurrence);
    if (!canEdit) adapters.showToast({ text: t('events.errors.noLongerShared') });
    return canEdit;
  }

  async function storeEvent(fields: EventFields, occurrence?: Occurrence): Promise<boolean> {
    if (occurrence && !checkEditRights(occurrence)) return false;
    const scope = occurrence ? await askScope('save', occurrence, fields.repeat) : 'all';
    if (!scope) return false;
    const change = { fields: extendRepeat(fields), newId, occurrence, scope };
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
    if (!checkEditRights(occurrence)) return false;
    const scope = await askScope('delete', occurrence);
    if (!scope) return false;
    return saveEdits((latest) => deleteEvent(latest, occurrence, scope), {
      undoMessage: t('events.deleted', { title: occurrence.event.title }),
    });
  }

  return { storeEvent, removeEvent };
}
