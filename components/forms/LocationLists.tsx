import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listCountryOptions } from '@/lib/locations/countries';
import { listTimeZoneOptions, resolveTimeZone } from '@/lib/locations/timeZones';

import { SearchList } from './SearchList';

interface LocationListProps {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function TimeZoneList({ value, ...listProps }: LocationListProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <SearchList
      {...listProps}
      searchLabel={t('settings.search.timeZones')}
      options={listTimeZoneOptions(t, i18n.language)}
      value={resolveTimeZone(value)}
    />
  );
}

export function CountryList(listProps: LocationListProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <SearchList
      {...listProps}
      searchLabel={t('settings.search.countries')}
      options={listCountryOptions(i18n.language)}
    />
  );
}
