import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguage, useLanguage } from '../i18n';

export function AppBar({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const otherLanguage = useLanguage() === 'en' ? 'ja' : 'en';
  return (
    <header className="app-bar">
      <span className="app-name">{t('appName')}</span>
      {children}
      <button type="button" lang={otherLanguage} onClick={() => setLanguage(otherLanguage)}>
        {t('languageName', { lng: otherLanguage })}
      </button>
    </header>
  );
}
