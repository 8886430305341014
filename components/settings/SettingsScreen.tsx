import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Screen, TitleBar } from '@/components/ui';

import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { HolidaySection } from './HolidaySection';
import { HouseholdSection } from './HouseholdSection';
import { NotificationSection } from './NotificationSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      hasTabBar
      header={
        <>
          <TitleBar title={t('settings.title')} tagline={t('settings.tagline')} />
          <OfflineBanner />
        </>
      }
    >
      <ProfileSection />
      <HouseholdSection />
      <NotificationSection />
      <HolidaySection />
      <DeviceSection />
      <AccountSection />
    </Screen>
  );
}
