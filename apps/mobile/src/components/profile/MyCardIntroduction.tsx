import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '..';

export function MyCardIntroduction(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'setup' });
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="qr-code-outline"
      title={t('heading')}
      message={t('message')}
      action={{ label: t('scan'), icon: 'camera-outline', onPress: () => navigate('ScanMyCard') }}
      secondaryAction={{ label: t('enter'), onPress: () => navigate('EditMyCard') }}
    />
  );
}
