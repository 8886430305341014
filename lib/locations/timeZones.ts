import { rawTimeZones } from '@vvo/tzdb';
import type { TFunction } from 'i18next';

import { memoizeByIdentity } from '@/lib/domain/memoize';

import { getCountryName } from './countries';
import { type SearchOption, sortByLabel } from './search';

const UTC = 'UTC';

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

/** Returns "Buenos Aires" for America/Argentina/Buenos_Aires. Well-known cities are translated. */
export function getTimeZoneLabel(timeZone: string, t: TFunction): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return t(`settings.timeZoneCities.${city}`, { defaultValue: city.replaceAll('_', ' ') });
}

export const listTimeZoneOptions = memoizeByIdentity(
  (t: TFunction, language: string): readonly SearchOption[] => {
    const options = rawTimeZones.map((zone) => ({
      value: zone.name,
      label: getTimeZoneLabel(zone.name, t),
      description: getCountryName(zone.countryCode, language),
      keywords: [...zone.group, ...zone.mainCities, zone.countryName, zone.alternativeName],
    }));
    return sortByLabel([...options, { value: UTC, label: UTC, keywords: ['GMT'] }]);
  },
);
