import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/forms/DeleteButton';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useEventActions } from '@/hooks/useEventActions';
import { useNewId } from '@/hooks/useNewId';
import { useReminderPermissionDialog } from '@/hooks/useNotificationPermission';
import type { EventFields } from '@/lib/domain/commands/eventFields';
import type { Occurrence } from '@/lib/domain/rules/occurrences';
import {
  canStillEdit,
  createEventSchema,
  type EventSettings,
  type EventValues,
  findEventErrors,
  removeFormerPartner,
  toEventValues,
} from '@/lib/forms/eventForm';
import { getDayPath } from '@/lib/forms/eventParams';
import { previewReminder } from '@/lib/notifications/previewReminder';

import { ConflictPreview } from './ConflictPreview';
import { EventOptionFields } from './EventOptionFields';
import { EventPeopleFields } from './EventPeopleFields';
import { EventTimeFields } from './EventTimeFields';

interface EventEditorProps {
  initialFields: EventFields;
  /** The occurrence that is being edited. A new event has none. */
  occurrence?: Occurrence;
}

export function EventEditor({ initialFields, occurrence }: EventEditorProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const view = useHouseholdView();
  const { adapters } = useServices();
  const newId = useNewId();
  const { storeEvent, removeEvent } = useEventActions(newId);
  const offerReminderPermission = useReminderPermissionDialog();

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createEventSchema(t)),
    defaultValues: toEventValues(initialFields),
    mode: 'onChange',
  });
  const { isDirty, isSubmitting } = formState;
  const exitEditor = useEditorExit(isDirty);
  const { field: settingsField } = useController({ control, name: 'settings' });
  const settings = removeFormerPartner(view, settingsField.value);
  const errors = findEventErrors(t, settings, view.user.timeZone, occurrence?.event.repeat);
  const settingsError = errors.times ?? errors.repeat;
  const canPreview = !settingsError && (!occurrence || canStillEdit(view, occurrence));

  function changeSettings(changes: Partial<EventSettings>): void {
    settingsField.onChange({ ...settings, ...changes });
  }

  async function saveValues({ title, note }: EventValues): Promise<void> {
    if (settingsError) {
      // The field that shows the error may be scrolled out of view.
      adapters.showToast({ text: settingsError });
      return;
    }
    const isUnchanged = occurrence !== undefined && !isDirty;
    if (isUnchanged || (await storeEvent({ ...settings, title, note }, occurrence))) {
      exitEditor(() => router.dismissTo(getDayPath(settings)));
      if (previewReminder(view, settings)) void offerReminderPermission();
    }
  }

  async function deleteOccurrence(deleted: Occurrence): Promise<void> {
    if (await removeEvent(deleted)) exitEditor();
  }

  return (
    <EditorScreen
      title={t(occurrence ? 'events.editTitle' : 'events.newTitle')}
      onSave={handleSubmit(saveValues)}
      isSaving={isSubmitting}
    >
      <FormTextField
        control={control}
        name="title"
        variant="title"
        label={t('events.title.label')}
        isLabelHidden
        placeholder={t('events.title.placeholder')}
        autoFocus={!occurrence}
        returnKeyType="done"
      />
      <EventTimeFields settings={settings} error={errors.times} onChange={changeSettings} />
      {canPreview && (
        <ConflictPreview
          settings={settings}
          newId={newId}
          occurrence={occurrence}
          onMove={changeSettings}
        />
      )}
      <EventPeopleFields
        settings={settings}
        savedEvent={occurrence?.event}
        onChange={changeSettings}
      />
      <EventOptionFields
        control={control}
        settings={settings}
        areSettingsValid={!settingsError}
        hasSavedNote={initialFields.note !== ''}
        repeatError={errors.repeat}
        onChange={changeSettings}
      />
      {occurrence && (
        <DeleteButton label={t('events.delete')} onDelete={() => deleteOccurrence(occurrence)} />
      )}
    </EditorScreen>
  );
}
