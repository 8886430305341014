import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowGroup, Sheet } from '@/components/ui';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { AlertBatch } from '@/lib/notifications/batchAlerts';
import { composeNotifications } from '@/lib/notifications/composeNotifications';

import { PermissionCard } from './PermissionCard';

const APPEARANCE_BY_CATEGORY = {
  reminders: { icon: Bell, tint: 'amber' },
  conflicts: { icon: TriangleAlert, tint: 'danger' },
  partnerChanges: { icon: Repeat, tint: 'blue' },
} as const;

interface UnreadSheetProps {
  batches: readonly AlertBatch[];
  onClose: () => void;
}

export function UnreadSheet({ batches, onClose }: UnreadSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const notifications = composeNotifications(batches, useWordingContext());

  return (
    <Sheet title={t('notifications.unread.title')} onClose={onClose}>
      <RowGroup>
        {notifications.map(({ key, category, title, body, date }) => (
          <ListRow
            key={key}
            leading={<IconDisc {...APPEARANCE_BY_CATEGORY[category]} />}
            title={title}
            subtitle={body}
            onPress={() => {
              onClose();
              router.push(`/day/${date}`);
            }}
          />
        ))}
      </RowGroup>
      <PermissionCard />
    </Sheet>
  );
}
