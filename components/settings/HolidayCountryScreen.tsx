import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryList } from '@/components/forms/LocationLists';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaveProfile } from '@/hooks/useSaveProfile';

import { PickerScreen } from './PickerScreen';

export function HolidayCountryScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const saveProfile = useSaveProfile();
  const { user } = useHouseholdView();

  function changeCountry(country: string): void {
    if (country !== user.country) void saveProfile(() => ({ country, holidayRegion: null }));
    goBack();
  }

  return (
    <PickerScreen title={t('settings.holidays.country')} message={t('onboarding.country.message')}>
      <CountryList value={user.country} onChange={changeCountry} />
    </PickerScreen>
  );
}
