import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useNotificationPermission, usePermissionOffer } from '@/hooks/useNotificationPermission';
import { useNow } from '@/hooks/useNow';
import { useWordingContext } from '@/hooks/useWordingContext';
import { describeInstant } from '@/lib/formatting/describeTime';
import type { EventSettings } from '@/lib/forms/eventForm';
import { previewReminder } from '@/lib/notifications/previewReminder';
import { getDeliveryTime } from '@/lib/notifications/quietHours';

/** Says so when the viewer's reminder will not arrive as set. `settings` must be valid. */
export function ReminderNotice({ settings }: { settings: EventSettings }): ReactElement | null {
  const { t } = useTranslation();
  const context = useWordingContext();
  const now = useNow();
  const permission = useNotificationPermission();
  const willAskOnSave = usePermissionOffer('reminders').isOpen;
  const { user } = context.view;

  const reminder = previewReminder(context.view, settings);
  if (!reminder) return null;
  if (!user.notificationPrefs.reminders) {
    return <Notice icon={BellOff} text={t('notifications.reminder.switchedOff')} />;
  }
  if (permission !== 'granted' && !willAskOnSave) {
    return <Notice icon={BellOff} text={t('notifications.reminder.inAppOnly')} />;
  }

  const deliverAt = getDeliveryTime(reminder.dueAt, user);
  if (deliverAt === reminder.dueAt || reminder.dueAt <= now) return null;
  const timing = deliverAt > reminder.startsAt ? 'delayedPastStart' : 'delayed';
  const time = describeInstant(deliverAt, context);
  return <Notice icon={Moon} text={t(`notifications.reminder.${timing}`, { time })} />;
}
