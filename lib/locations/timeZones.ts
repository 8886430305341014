import { rawTimeZones } from '@vvo/tzdb';

import { memoize } from '@/lib/domain/memoize';

import { getCountryName } from './countries';
import { type SearchOption, sortByLabel } from './search';

const UTC = 'UTC';
const SHOWN_CITY_COUNT = 2;

/** A `group` holds a zone, its legacy names, and its country's zones that keep the same time. */
function findListedZone(timeZone: string) {
  return rawTimeZones.find(({ group }) => group.includes(timeZone));
}

/** Returns the option that stands for `timeZone`: Asia/Kolkata for Asia/Calcutta, UTC if none. */
export function resolveTimeZone(timeZone: string): string {
  return findListedZone(timeZone)?.name ?? UTC;
}

export function getTimeZoneCountry(timeZone: string): string | null {
  return findListedZone(timeZone)?.countryCode ?? null;
}

/** Returns "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimeZoneLabel(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export const listTimeZoneOptions = memoize((language: string): readonly SearchOption[] => {
  const options = rawTimeZones.map((zone) => {
    const label = getTimeZoneLabel(zone.name);
    const country = getCountryName(zone.countryCode, language);
    const cities = zone.mainCities.slice(0, SHOWN_CITY_COUNT).join(', ');
    return {
      value: zone.name,
      label,
      description: cities === label ? country : `${country} · ${cities}`,
      keywords: [...zone.group, ...zone.mainCities, zone.countryName, zone.alternativeName],
    };
  });
  return sortByLabel([...options, { value: UTC, label: UTC, keywords: ['GMT'] }]);
});
