import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useServices } from '@/contexts/ServicesContext';
import type { LocalDate } from '@/lib/domain/rows';
import { getHolidayKey } from '@/lib/stores/createStores';

/**
 * Returns the names of the viewer's public holidays, by date, for the year of `dateInYear`. The map
 * is empty until they have loaded, and a failed load is repeated when the connection returns.
 */
export function useHolidays(dateInYear: LocalDate): ReadonlyMap<LocalDate, string> {
  const { stores, loadHolidays } = useServices();
  const { country, holidayRegion: region, language } = useHouseholdView().user;
  const year = Number(dateInYear.slice(0, 4));
  const query = useMemo(
    () => ({ country, region, year, language }),
    [country, region, year, language],
  );
  const isOffline = useStore(stores.syncStatus, (state) => state.isOffline);
  const holidays = useStore(stores.holidays, (state) => state[getHolidayKey(query)]);

  useEffect(() => {
    void loadHolidays(query);
  }, [loadHolidays, query, isOffline]);

  return useMemo(() => new Map(holidays?.map(({ date, name }) => [date, name])), [holidays]);
}
