import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExpertProfile } from '../../api/experts';
import { ExpertProfileForm } from '../../components/experts/ExpertProfileForm';
import { PendingScreen } from '../../components/profile/PendingScreen';

export function ExpertProfileScreen(): ReactElement {
  const { t } = useTranslation('experts');
  const query = useExpertProfile();
  return query.data ? (
    <ExpertProfileForm profile={query.data} />
  ) : (
    <PendingScreen title={t('profile.title')} query={query} />
  );
}
