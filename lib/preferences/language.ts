import type { Language } from '@/lib/domain/rows';
import { resolveLanguage } from '@/lib/i18n';
import type { ServiceContext, Services } from '@/lib/services';

export function getLanguage({ adapters, stores }: Omit<ServiceContext, 'i18n'>): Language {
  const { language } = stores.preferences.getState();
  return resolveLanguage(language, adapters.getDeviceLocale().languageTag);
}

/**
 * Keeps the app's strings and the profile, which sets the language of e-mails, in one language.
 * Returns the function to call when the device's language may have changed.
 */
export function followLanguage(
  context: ServiceContext,
  commitEdits: Services['commitEdits'],
): () => void {
  const { stores, i18n } = context;

  function updateProfileLanguage(): void {
    const language = getLanguage(context);
    const { view } = stores.replica.getState();
    if (view === null || view.user.language === language) return;
    // `commitEdits` reports its own failure.
    commitEdits(({ user }) => [
      { entity: 'profile', op: 'upsert', row: { ...user, language } },
    ]).catch(() => undefined);
  }

  function refreshLanguage(): void {
    const language = getLanguage(context);
    if (language === i18n.language) return;
    void i18n.changeLanguage(language);
    updateProfileLanguage();
  }

  /** A change holds the whole profile, so one built from the cache would revert newer edits. */
  function updateProfileAfterNextPull(): void {
    const unsubscribe = stores.syncStatus.subscribe(({ lastSyncedAt }, previous) => {
      if (lastSyncedAt === previous.lastSyncedAt) return;
      unsubscribe();
      updateProfileLanguage();
    });
  }

  stores.preferences.subscribe(refreshLanguage);
  // Not after every pull: two phones of one user would overwrite each other's language forever.
  stores.replica.subscribe(({ cause }) => {
    if (cause === 'firstPull') updateProfileLanguage();
    if (cause === 'cacheLoad') updateProfileAfterNextPull();
  });
  return refreshLanguage;
}
