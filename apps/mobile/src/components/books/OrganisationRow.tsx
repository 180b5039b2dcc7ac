import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '..';
import { useOrganisation } from '../../api/organisation';
import { useCurrentUser } from '../../hooks/useSession';

export function OrganisationRow(): ReactElement {
  const { t } = useTranslation('books', { keyPrefix: 'organisation' });
  const { navigate } = useNavigation();
  const { orgId } = useCurrentUser();
  const { data } = useOrganisation();
  return (
    <SettingsRow
      icon="business-outline"
      title={t('title')}
      subtitle={orgId ? data?.organisation?.name : t('none')}
      onPress={() => navigate('Organisation')}
    />
  );
}
