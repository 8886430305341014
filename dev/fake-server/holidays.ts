/** A sample of the server's tables: three Spanish holidays and two Spanish regions. */
import type { HolidayRegion } from '@/lib/api/types';
import type { Holiday } from '@/lib/domain/rows';
import type { HolidayQuery } from '@/lib/stores/createStores';

const HOLIDAYS = [
  { country: 'ES', region: null, day: '01-01', es: 'Año Nuevo', en: "New Year's Day" },
  { country: 'ES', region: null, day: '01-06', es: 'Epifanía del Señor', en: 'Epiphany' },
  { country: 'ES', region: 'CT', day: '06-24', es: 'San Juan', en: 'Saint John the Baptist' },
];

const REGIONS = [
  { country: 'ES', code: 'CT', name: 'Cataluña' },
  { country: 'ES', code: 'MD', name: 'Madrid' },
];

export function listHolidays({ country, region, year, language }: HolidayQuery): Holiday[] {
  return HOLIDAYS.filter(
    (holiday) => holiday.country === country && [null, region].includes(holiday.region),
  ).map((holiday) => ({
    country,
    date: `${year}-${holiday.day}`,
    localName: holiday.es,
    name: holiday[language],
  }));
}

export function listHolidayRegions(country: string): HolidayRegion[] {
  return REGIONS.filter((region) => region.country === country).map(({ code, name }) => ({
    code,
    name,
  }));
}
