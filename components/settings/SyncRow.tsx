import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, ListRow } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { type Instant, toLocalDate } from '@/lib/domain/zones';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const request = useRequest();
  const today = useToday();
  const { formatDate, formatInstant } = useFormatter();
  const { timeZone } = useHouseholdView().user;
  const { lastSyncedAt, unsentChangeCount } = useStore(services.stores.syncStatus);
  const hasUnsentChanges = unsentChangeCount > 0;

  function describeLastSync(instant: Instant): string {
    const date = toLocalDate(instant, timeZone);
    const time = formatInstant(instant, timeZone);
    return date === today
      ? t('settings.sync.lastToday', { time })
      : t('settings.sync.lastEarlier', { time, date: formatDate(date, 'dayShortMonth') });
  }

  async function syncNow(): Promise<void> {
    await services.syncNow();
    if (services.stores.syncStatus.getState().isOffline) {
      services.adapters.showToast({ text: t('api.network') });
    }
  }

  return (
    <ListRow
      icon={hasUnsentChanges ? CloudUpload : CloudCheck}
      title={
        hasUnsentChanges
          ? t('settings.sync.unsent', { count: unsentChangeCount })
          : t('settings.sync.nothingUnsent')
      }
      subtitle={lastSyncedAt === null ? undefined : describeLastSync(lastSyncedAt)}
      trailing={
        <Button
          variant="secondary"
          label={t('settings.sync.now')}
          isBusy={request.isPending}
          onPress={() => request.run(syncNow)}
        />
      }
    />
  );
}
