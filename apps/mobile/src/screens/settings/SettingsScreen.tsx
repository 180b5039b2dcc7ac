import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Section, SettingsRow, Text } from '../../components';
import { LinkingConsentRow } from '../../components/profile/LinkingConsentRow';
import { AccountSection } from '../../components/settings/AccountSection';
import { AccountSwitchRow } from '../../components/settings/AccountSwitchRow';
import { DisplaySection } from '../../components/settings/DisplaySection';
import { EmailNotice } from '../../components/settings/EmailNotice';
import { SessionSection } from '../../components/settings/SessionSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'cards']);
  const { navigate } = useNavigation();
  return (
    <Screen title={t('title')}>
      <EmailNotice />
      <AccountSection />
      <Section title={t('sections.privacy')}>
        <AccountSwitchRow
          setting="isOperatorReviewEnabled"
          icon="eye-outline"
          title={t('operatorReview.title')}
          subtitle={t('operatorReview.description')}
        />
        <LinkingConsentRow />
      </Section>
      <Section title={t('sections.notifications')}>
        <AccountSwitchRow
          setting="isReviewMailEnabled"
          icon="checkmark-done-outline"
          title={t('notifications.review')}
        />
        <AccountSwitchRow
          setting="isExchangeMailEnabled"
          icon="swap-horizontal-outline"
          title={t('notifications.exchange')}
        />
      </Section>
      <DisplaySection />
      <Section title={t('sections.data')}>
        <SettingsRow
          icon="cloud-outline"
          title={t('data.onlineContacts')}
          subtitle={t('data.onlineContactsDescription')}
          onPress={() => navigate('OnlineContacts')}
        />
        <SettingsRow icon="download-outline" title={t('data.import')} onPress={() => navigate('Import')} />
        <SettingsRow icon="share-outline" title={t('data.export')} onPress={() => navigate('Export')} />
        <SettingsRow
          icon="archive-outline"
          title={t('data.exportAll')}
          subtitle={t('data.exportAllDescription')}
          onPress={() => navigate('ExportAccount')}
        />
        <SettingsRow icon="trash-outline" title={t('cards:trash.title')} onPress={() => navigate('Trash')} />
      </Section>
      <SessionSection />
      <Text variant="small" color="textMuted" isCentered>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
