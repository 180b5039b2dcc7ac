import { useLocales } from 'expo-localization';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { usePreferences } from '../theme';
import { i18n, selectLanguage } from '.';

/** Keeps i18next on the language that the user chose, or on the device's language. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const preferences = usePreferences();
  const locales = useLocales();
  const language = preferences.language === 'system' ? selectLanguage(locales) : preferences.language;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
