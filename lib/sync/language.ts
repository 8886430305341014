import type { Language } from '@/lib/domain/rows';
import { resolveLanguage } from '@/lib/i18n';
import type { ServiceContext, Services } from '@/lib/services';

export function getLanguage({ adapters, stores }: Omit<ServiceContext, 'i18n'>): Language {
  const { language } = stores.preferences.getState();
  return resolveLanguage(language, adapters.getDeviceLocale().languageTag);
}

/** Keeps the app's strings and the profile, which sets the language of e-mails, in one language. */
export function followLanguage(
  context: ServiceContext,
  commitEdits: Services['commitEdits'],
): void {
  const { stores, i18n } = context;

  function applyLanguage(): void {
    const language = getLanguage(context);
    if (i18n.language !== language) void i18n.changeLanguage(language);

    const { view } = stores.replica.getState();
    if (view === null || view.user.language === language) return;
    // `commitEdits` reports its own failure.
    commitEdits(({ user }) => [
      { entity: 'profile', op: 'upsert', row: { ...user, language } },
    ]).catch(() => undefined);
  }

  stores.preferences.subscribe(({ language }, previous) => {
    if (language !== previous.language) applyLanguage();
  });
  // Not after every pull: two phones of one user would overwrite each other's language forever.
  stores.replica.subscribe(({ cause }) => {
    if (cause === 'cacheLoad' || cause === 'firstPull') applyLanguage();
  });
}
