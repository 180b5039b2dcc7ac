import { LANGUAGES, type Language } from '@deckle/shared';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { namespaces } from './namespaces';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language among the device's `locales`, or English. */
export function selectLanguage(locales: Locale[]): Language {
  return locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: selectLanguage(getLocales()),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      Object.fromEntries(Object.entries(namespaces).map(([name, messages]) => [name, messages[language]])),
    ]),
  ),
});

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

/** As `getLanguage`, and renders the component again when the language changes. */
export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}

export function formatDate(isoTimestamp: string): string {
  return new Date(isoTimestamp).toLocaleDateString(getLocaleTag(), { year: 'numeric', month: 'short', day: 'numeric' });
}

export function formatMonth(isoTimestamp: string): string {
  return new Date(isoTimestamp).toLocaleDateString(getLocaleTag(), { year: 'numeric', month: 'long' });
}

/** Keeps the device's regional conventions where its language is the app's language. */
function getLocaleTag(): string {
  return getLocales().find((locale) => locale.languageCode === getLanguage())?.languageTag ?? getLanguage();
}
