import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useStore(useServices().stores.syncStatus, (state) => state.isOffline);
  return isOffline ? <Notice icon={CloudOff} text={t('sync.offline')} /> : null;
}
