import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState, Screen } from '..';

/** Stands for a screen whose card is not in the cache. */
export function MissingCardScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation(['cardDetail', 'common']);
  const navigation = useNavigation();
  const openCardBook = (): void => navigation.navigate('Tabs', { screen: 'Cards' }, { pop: true });
  return (
    <Screen title={t('title')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="albums-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('common:notFound.action'), onPress: openCardBook }}
        />
      )}
    </Screen>
  );
}
