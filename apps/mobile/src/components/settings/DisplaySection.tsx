import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, Section, SettingsRow } from '..';
import { useUpdateAccount } from '../../api/account';
import { selectLanguage } from '../../i18n';
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS, usePreferences } from '../../theme';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const { language, appearance, updatePreferences } = usePreferences();
  const updateAccount = useUpdateAccount();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function changeLanguage(value: typeof language): void {
    updatePreferences({ language: value });
    // The account's language is that of mail. The app's own language must also change offline, so a failure is ignored.
    updateAccount.mutate({ language: value === 'system' ? selectLanguage(getLocales()) : value });
  }

  return (
    <>
      <Section title={t('sections.display')}>
        <SettingsRow
          icon="language-outline"
          title={t('language.title')}
          subtitle={t(`language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon="contrast-outline"
          title={t('appearance.title')}
          subtitle={t(`appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </Section>
      <OptionSheet
        isOpen={openSheet === 'language'}
        title={t('language.title')}
        options={LANGUAGE_OPTIONS.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={language}
        onChange={changeLanguage}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'appearance'}
        title={t('appearance.title')}
        options={APPEARANCE_OPTIONS.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value })}
        onClose={closeSheet}
      />
    </>
  );
}
