import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useUnreadAlerts } from '@/hooks/useUnreadAlerts';
import type { AlertBatch } from '@/lib/notifications/batchAlerts';

import { UnreadSheet } from './UnreadSheet';

/** Takes the place of the system's notifications while the app has no permission. */
export function UnreadNotice(): ReactElement {
  const { t } = useTranslation();
  const { markAlertsRead } = useServices().notifications;
  const unread = useUnreadAlerts();
  const [opened, setOpened] = useState<AlertBatch[] | null>(null);

  function openSheet(): void {
    setOpened(unread);
    void markAlertsRead();
  }

  return (
    <>
      {unread.length > 0 && (
        <Notice
          icon={Bell}
          text={t('notifications.unread.count', { count: unread.length })}
          action={<Button label={t('notifications.unread.action')} onPress={openSheet} />}
        />
      )}
      {opened && <UnreadSheet batches={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
