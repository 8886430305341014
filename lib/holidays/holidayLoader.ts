import { z } from 'zod';

import type { ServiceContext } from '@/lib/services';
import type { SessionManager } from '@/lib/session/sessionManager';
import { readRecord, removeRecordsByPrefix, writeRecords } from '@/lib/storage/records';
import { holidaySchema } from '@/lib/storage/rowSchemas';
import { getHolidayKey, type HolidayQuery } from '@/lib/stores/createStores';

const KEY_PREFIX = 'holidays/';

const holidayListSchema = z.array(holidaySchema);

/** Returns a function that loads each country, region and year once, and again after a failure. */
export function createHolidayLoader(
  { adapters: { storage }, stores }: ServiceContext,
  sessions: SessionManager,
): (query: HolidayQuery) => Promise<void> {
  const loadByKey = new Map<string, Promise<void>>();

  async function fillStore(key: string, query: HolidayQuery): Promise<void> {
    const cachedHolidays = await readRecord(storage, KEY_PREFIX + key, holidayListSchema);
    const holidays =
      cachedHolidays ?? (await (await sessions.getSession()).api.listHolidays(query));
    stores.holidays.setState({ [key]: holidays });
    if (cachedHolidays === null) await writeRecords(storage, [[KEY_PREFIX + key, holidays]]);
  }

  return async (query) => {
    const key = getHolidayKey(query);
    if (key in stores.holidays.getState()) return;
    const load =
      loadByKey.get(key) ??
      fillStore(key, query)
        // Holidays are display only, so a failure just hides them.
        .catch(() => undefined)
        .finally(() => loadByKey.delete(key));
    loadByKey.set(key, load);
    await load;
  };
}

export async function clearHolidays({ adapters, stores }: ServiceContext): Promise<void> {
  stores.holidays.setState({}, true);
  await removeRecordsByPrefix(adapters.storage, KEY_PREFIX);
}
