import { createInstance } from 'i18next';

import type { Language } from './languages';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en } };

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // Nothing here is HTML, and escaping would mangle app names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
