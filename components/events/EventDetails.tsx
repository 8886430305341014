import { useRouter } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import {
  Button,
  Card,
  Column,
  IconDisc,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { toEventFields } from '@/lib/domain/commands/eventFields';
import { listOccurrenceConflicts } from '@/lib/domain/commands/eventPreview';
import { getPartner } from '@/lib/domain/householdView';
import type { Occurrence } from '@/lib/domain/rules/occurrences';
import {
  describeEventTimes,
  describeReminder,
  describeRepeat,
} from '@/lib/formatting/describeEvent';
import { getDayPath } from '@/lib/forms/eventParams';

import { EventConflictsCard } from './EventConflictsCard';

/** The view-only form of an event that the partner owns. */
export function EventDetails({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const view = useHouseholdView();
  const formatter = useFormatter();
  const fields = toEventFields(view, occurrence);
  const [dates, times] = describeEventTimes(t, formatter, fields);
  const partner = getPartner(view);
  const name = partner?.displayName;
  // The title is already on the screen, so the conflicts call the event "this event".
  const event = { ...occurrence.event, title: t('events.preview.subject') };
  const conflicts = listOccurrenceConflicts(view, occurrence).map(({ conflict, members }) => ({
    conflict: { ...conflict, source: { ...occurrence, event } },
    members,
  }));

  return (
    <EditorScreen title={t('events.details.title')}>
      <Card>
        <Text role="heading" variant="sheetTitle">
          {fields.title}
        </Text>
        <Row gap="md">
          <IconDisc icon={CalendarDays} tint={partner?.colour ?? 'neutral'} size={40} />
          <Column fills>
            <Text variant="bodyStrong">{dates}</Text>
            <Text tone="secondary">{times}</Text>
          </Column>
        </Row>
      </Card>
      <Notice icon={Lock} tint="neutral" text={t('events.details.viewOnly', { name })} />
      <EventConflictsCard conflicts={conflicts} eventDate={fields.startDate} />
      <RowGroup>
        <ListRow
          icon={Users}
          title={t('events.details.requires')}
          value={t(`events.details.requirements.${fields.requires}`, { name })}
        />
        <ListRow
          icon={Bell}
          title={t('events.reminder.label')}
          value={describeReminder(t, fields.reminderMinutes)}
        />
        <ListRow
          icon={Repeat}
          title={t('events.repeat.label')}
          value={describeRepeat(t, formatter, fields.repeat)}
        />
        {fields.providesChildcare && <ListRow icon={Baby} title={t('events.childcare')} />}
      </RowGroup>
      {fields.note !== '' && (
        <Card>
          <Text variant="label">{t('events.note.label')}</Text>
          <Text selectable>{fields.note}</Text>
        </Card>
      )}
      <Button
        variant="secondary"
        label={t('events.details.openDay')}
        onPress={() => router.dismissTo(getDayPath(fields))}
      />
    </EditorScreen>
  );
}
