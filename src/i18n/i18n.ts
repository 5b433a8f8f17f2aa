// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '../domain/enumerations';
import { en } from './en/catalogue';
import { ru } from './ru/catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function resolveLanguage(languageCode: string): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

export function createI18n(languageCode: string): i18n {
  const instance = createInstance();
  // With bundled resources the instance is ready when `init` returns.
  void instance.init({
    lng: resolveLanguage(languageCode),
    resources: { en: { translation: en }, ru: { translation: ru } },
    // React Native renders text literally, and the PDF template escapes what it inserts.
    interpolation: { escapeValue: false },
  });
  return instance;
}
