import { authEndpoints } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog, Section, SettingsRow } from '..';
import { useUpdateAccount } from '../../api/account';
import { useCurrentUser } from '../../hooks/useSession';
import { OrganisationRow } from '../books/OrganisationRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <Section title={t('sections.account')}>
        <SettingsRow
          icon="person-outline"
          title={t('auth:displayName')}
          subtitle={user.displayName}
          onPress={() => setIsRenaming(true)}
        />
        <SettingsRow
          icon="mail-outline"
          title={t('email.title')}
          subtitle={user.email}
          onPress={() => navigate('ChangeEmail')}
        />
        <SettingsRow
          icon="briefcase-outline"
          title={t('workEmail.title')}
          subtitle={user.workEmail ?? t('workEmail.none')}
          onPress={() => navigate('WorkEmail')}
        />
        <OrganisationRow />
        <SettingsRow icon="key-outline" title={t('password.title')} onPress={() => navigate('ChangePassword')} />
      </Section>
      {isRenaming && (
        <PromptDialog
          title={t('changeName')}
          input={{ label: t('auth:displayName'), kind: 'name' }}
          schema={authEndpoints.signUp.body.shape.displayName}
          initialValue={user.displayName}
          onSubmit={(displayName) => updateAccount.mutateAsync({ displayName })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
