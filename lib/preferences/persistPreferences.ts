import { z } from 'zod';

import { describeError } from '@/lib/api/describeError';
import type { ServiceContext } from '@/lib/services';
import { readRecord, type Validator, writeRecords } from '@/lib/storage/records';
import type { PreferencesState } from '@/lib/stores/createStores';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema: Validator<Partial<PreferencesState>> = z
  .object({
    appearance: z.enum(['system', 'light', 'dark']),
    language: z.enum(['system', 'en', 'es']),
    calendarMode: z.enum(['month', 'week']),
    answeredPrompts: z.array(z.enum(['reminders', 'conflicts'])),
    isSetupDismissed: z.boolean(),
    extensionReminderDate: z.iso.date().nullable(),
  })
  .partial();

/** Fills the `preferences` store from storage, and stores each later update of it. */
export async function persistPreferences({
  adapters,
  stores,
  i18n,
}: ServiceContext): Promise<void> {
  const storedPreferences = await readRecord(adapters.storage, PREFERENCES_KEY, preferencesSchema);
  if (storedPreferences) stores.preferences.setState(storedPreferences);

  stores.preferences.subscribe((preferences) => {
    writeRecords(adapters.storage, [[PREFERENCES_KEY, preferences]]).catch((error: unknown) =>
      adapters.showToast({ text: describeError(error, i18n.t) }),
    );
  });
}
