import holidayCountries from '@/constants/holidayCountries.json';
import { memoize } from '@/lib/domain/memoize';

import { type SearchOption, sortByLabel } from './search';

const getRegionNames = memoize(
  (language: string) => new Intl.DisplayNames(language, { type: 'region' }),
);

/** `country` is an ISO 3166-1 alpha-2 code. */
export function getCountryName(country: string, language: string): string {
  return getRegionNames(language).of(country) ?? country;
}

export function isHolidayCountry(country: string | null): country is string {
  return country !== null && holidayCountries.includes(country);
}

/** Returns the countries that have a holiday table, named in `language`. */
export const listCountryOptions = memoize((language: string): readonly SearchOption[] =>
  sortByLabel(
    holidayCountries.map((country) => ({
      value: country,
      label: getCountryName(country, language),
      keywords: [country, getCountryName(country, 'en')],
    })),
  ),
);
