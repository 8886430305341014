import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/lib/domain/rows';
import type { PreferencesState } from '@/lib/stores/createStores';
import { en } from '@/locales/en';
import { es } from '@/locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function resolveLanguage(
  preference: PreferencesState['language'],
  deviceLanguageTag: string,
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageTag.split('-')[0] === 'es' ? 'es' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
