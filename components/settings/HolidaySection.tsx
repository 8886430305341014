import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionTitle } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useHolidayRegions } from '@/hooks/useHolidayRegions';
import { getCountryName } from '@/lib/locations/countries';

export function HolidaySection(): ReactElement {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const { country, holidayRegion } = useHouseholdView().user;
  const result = useHolidayRegions(country);
  const regions = result.status === 'loaded' ? result.regions : null;
  const regionName = regions?.find(({ code }) => code === holidayRegion)?.name ?? holidayRegion;

  return (
    <>
      <SectionTitle title={t('settings.holidays.title')} />
      <RowGroup>
        <ListRow
          icon={Star}
          title={t('settings.holidays.country')}
          value={getCountryName(country, i18n.language)}
          onPress={() => router.navigate('/settings/country')}
        />
        {regions?.length !== 0 && (
          <ListRow
            icon={MapPin}
            title={t('settings.holidays.region')}
            value={regionName ?? t('settings.holidays.noRegion')}
            onPress={() => router.navigate('/settings/region')}
          />
        )}
      </RowGroup>
    </>
  );
}
