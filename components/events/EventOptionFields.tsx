import Baby from 'lucide-react-native/icons/baby';
import Bell from 'lucide-react-native/icons/bell';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { OptionalDateRow } from '@/components/forms/OptionalDateRow';
import { ReminderNotice } from '@/components/notifications/ReminderNotice';
import { Field, ListRow, RowGroup, SelectRow, SwitchRow } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { listReminderOptions } from '@/lib/formatting/describeEvent';
import type { EventSettings, EventValues } from '@/lib/forms/eventForm';

const FREQUENCIES = ['none', 'daily', 'weekly', 'monthly'] as const;

interface EventOptionFieldsProps {
  control: Control<EventValues>;
  settings: EventSettings;
  areSettingsValid: boolean;
  hasSavedNote: boolean;
  repeatError?: string;
  onChange: (changes: Partial<EventSettings>) => void;
}

/** The options that most events leave alone, one row each. */
export function EventOptionFields({
  control,
  settings,
  areSettingsValid,
  hasSavedNote,
  repeatError,
  onChange,
}: EventOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { careNeeds } = useHouseholdView();
  const [isNoteOpen, setIsNoteOpen] = useState(hasSavedNote);
  const { repeat, requires } = settings;
  const canAffectCare = careNeeds.size > 0 && requires !== 'either' && requires !== 'none';

  return (
    <>
      <Field error={repeatError}>
        <RowGroup>
          <SelectRow
            icon={Bell}
            title={t('events.reminder.label')}
            options={listReminderOptions(t)}
            value={settings.reminderMinutes}
            onChange={(reminderMinutes) => onChange({ reminderMinutes })}
          />
          <SelectRow
            icon={Repeat}
            title={t('events.repeat.label')}
            options={FREQUENCIES.map((value) => ({
              value,
              label: t(`events.repeat.options.${value}`),
            }))}
            value={repeat.freq}
            onChange={(freq) =>
              onChange({ repeat: { freq, until: freq === 'none' ? null : repeat.until } })
            }
          />
          {repeat.freq !== 'none' && (
            <OptionalDateRow
              icon={CalendarOff}
              label={t('events.repeat.until')}
              value={repeat.until}
              initialDate={settings.startDate}
              emptyText={t('events.repeat.noEnd')}
              clearLabel={t('events.repeat.removeEnd')}
              onChange={(until) => onChange({ repeat: { ...repeat, until } })}
            />
          )}
          {canAffectCare && (
            <SwitchRow
              icon={Baby}
              title={t('events.childcare')}
              value={settings.providesChildcare}
              onChange={(providesChildcare) => onChange({ providesChildcare })}
            />
          )}
          {!isNoteOpen && (
            <ListRow
              icon={StickyNote}
              title={t('events.note.label')}
              value={t('common.add')}
              onPress={() => setIsNoteOpen(true)}
            />
          )}
        </RowGroup>
        {areSettingsValid && <ReminderNotice settings={settings} />}
      </Field>
      {isNoteOpen && (
        <FormTextField
          control={control}
          name="note"
          label={t('events.note.label')}
          placeholder={t('events.note.placeholder')}
          multiline
          autoFocus={!hasSavedNote}
        />
      )}
    </>
  );
}
