import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, SettingsRow } from '..';

export function GoogleContactsSection(): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'online' });
  const navigation = useNavigation();
  return (
    <Section>
      <SettingsRow
        icon="logo-google"
        title={t('google')}
        subtitle={t('googleDetail')}
        onPress={() => navigation.navigate('Export', { format: 'google-csv' })}
      />
    </Section>
  );
}
