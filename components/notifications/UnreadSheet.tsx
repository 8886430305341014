import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowGroup, Sheet } from '@/components/ui';
import type { PlannedNotification } from '@/lib/notifications/composeNotifications';

import { PermissionCard } from './PermissionCard';

const APPEARANCE_BY_CATEGORY = {
  reminders: { icon: Bell, tint: 'amber' },
  conflicts: { icon: TriangleAlert, tint: 'danger' },
  partnerChanges: { icon: Repeat, tint: 'blue' },
} as const;

interface UnreadSheetProps {
  notifications: readonly PlannedNotification[];
  onClose: () => void;
}

export function UnreadSheet({ notifications, onClose }: UnreadSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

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
