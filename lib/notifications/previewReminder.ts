import { applyEdits } from '@/lib/domain/applyEdits';
import type { EventFields } from '@/lib/domain/commands/eventFields';
import { saveEvent } from '@/lib/domain/commands/events';
import { createTable, type HouseholdView } from '@/lib/domain/householdView';

import { findReminder, type Reminder } from './reminders';

const PREVIEW_ID = 'preview';

/** Returns the viewer's reminder of an unsaved event, whose times must be valid. */
export function previewReminder(
  view: HouseholdView,
  settings: Omit<EventFields, 'title' | 'note'>,
): Reminder | undefined {
  const edits = saveEvent(view, {
    fields: { ...settings, title: '', note: '' },
    newId: PREVIEW_ID,
  });
  const preview = applyEdits({ ...view, events: createTable([]) }, edits);
  return findReminder(preview, PREVIEW_ID, settings.startDate);
}
