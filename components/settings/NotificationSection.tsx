import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionCard } from '@/components/notifications/PermissionCard';
import { RowGroup, SectionTitle, SelectRow, SwitchRow } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import type { NotificationPrefs } from '@/lib/domain/rows';
import { listReminderOptions } from '@/lib/formatting/describeEvent';

import { QuietHoursRow } from './QuietHoursRow';

const CATEGORIES = [
  { name: 'conflicts', icon: TriangleAlert },
  { name: 'reminders', icon: Bell },
  { name: 'partnerChanges', icon: Repeat },
  { name: 'conflictEmails', icon: Mail },
] as const;

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const { notificationPrefs, defaultReminderMinutes } = useHouseholdView().user;
  const { quietStart, quietEnd } = notificationPrefs;
  const hasQuietHours = quietStart !== null && quietEnd !== null;

  function savePreferences(changes: Partial<NotificationPrefs>): void {
    void saveProfile((user) => ({ notificationPrefs: { ...user.notificationPrefs, ...changes } }));
  }

  return (
    <>
      <SectionTitle title={t('settings.notifications.title')} />
      <PermissionCard />
      <RowGroup>
        {CATEGORIES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.notifications.${name}.title`)}
            subtitle={t(`settings.notifications.${name}.subtitle`)}
            value={notificationPrefs[name]}
            onChange={(isEnabled) => savePreferences({ [name]: isEnabled })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SelectRow
          icon={AlarmClock}
          title={t('settings.notifications.defaultReminder')}
          options={listReminderOptions(t)}
          value={defaultReminderMinutes}
          onChange={(value) => saveProfile(() => ({ defaultReminderMinutes: value }))}
        />
        <SwitchRow
          icon={Moon}
          title={t('settings.quietHours.title')}
          subtitle={t('settings.quietHours.subtitle')}
          value={hasQuietHours}
          onChange={(isEnabled) =>
            savePreferences(isEnabled ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)
          }
        />
        {hasQuietHours && (
          <QuietHoursRow value={{ quietStart, quietEnd }} onChange={savePreferences} />
        )}
      </RowGroup>
    </>
  );
}
