import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Column, IllustratedMessage, Row, Screen, Skeleton } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { DAYS_PER_WEEK } from '@/lib/domain/dates';

const SKELETON_WEEK_COUNT = 5;

/** Shown while the phone has no copy of the household yet. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isOffline = useStore(services.stores.syncStatus, (state) => state.isOffline);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySync(): Promise<void> {
    setIsRetrying(true);
    await services.syncNow();
    setIsRetrying(false);
  }

  if (!isOffline) return <CalendarSkeleton />;

  return (
    <Screen>
      <IllustratedMessage
        icon={CloudOff}
        tint="warning"
        title={t('common.firstSync.title')}
        message={t('common.firstSync.message')}
      >
        <Button label={t('common.retry')} onPress={retrySync} isBusy={isRetrying} />
        <Button
          label={t('common.signOut')}
          variant="plain"
          onPress={() => services.account.signOut()}
        />
      </IllustratedMessage>
    </Screen>
  );
}

function CalendarSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <>
          <Skeleton width={170} height={32} />
          <Skeleton width={120} height={18} />
          <Skeleton width={150} height={44} />
        </>
      }
    >
      <Column role="progressbar" aria-label={t('common.loading')} gap="xs">
        {Array.from({ length: SKELETON_WEEK_COUNT }, (_, weekIndex) => (
          <Row key={weekIndex} gap="xs">
            {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => (
              <Skeleton key={dayIndex} flex={1} height={78} />
            ))}
          </Row>
        ))}
      </Column>
      <Skeleton height={120} />
    </Screen>
  );
}
