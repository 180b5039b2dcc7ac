import { LANGUAGES, type Language } from '@deckle/shared';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_STORAGE_KEY = 'deckle.console.language';

function selectLanguage(languageTags: readonly (string | null)[]): Language {
  return languageTags.flatMap((tag) => LANGUAGES.filter((language) => tag?.split('-')[0] === language))[0] ?? 'en';
}

i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
  document.title = i18next.t('appName');
});

void i18next.use(initReactI18next).init({
  lng: selectLanguage([localStorage.getItem(LANGUAGE_STORAGE_KEY), ...navigator.languages]),
  resources: { en: { translation: en }, ja: { translation: ja } },
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

export function setLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}
