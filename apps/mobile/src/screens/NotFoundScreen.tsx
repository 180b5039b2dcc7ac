import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components';
import type { ScreenProps } from '../navigation/types';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')} hasBackButton={false}>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Cards' }) }}
      />
    </Screen>
  );
}
