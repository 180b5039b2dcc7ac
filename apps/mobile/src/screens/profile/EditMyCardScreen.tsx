import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileCard, useProfileScan } from '../../api/profile';
import { EmptyState, LoadingState, Screen } from '../../components';
import { MyCardForm } from '../../components/profile/MyCardForm';
import { PendingScreen } from '../../components/profile/PendingScreen';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';

export function EditMyCardScreen({ route, navigation }: ScreenProps<'EditMyCard'>): ReactElement {
  const { t } = useTranslation('profile');
  const goBack = useGoBack();
  const { scanId, returnTo } = route.params ?? {};
  const profileQuery = useProfileCard();
  const scanQuery = useProfileScan(scanId);
  const [profile, scan] = [profileQuery.data, scanQuery.data];
  const title = t(profile?.slug === null ? 'setup.title' : 'form.title');
  const manualEntry = { label: t('setup.enter'), onPress: () => navigation.setParams({ scanId: undefined }) };
  const openMyCard = (): void => navigation.popTo('Tabs', { screen: 'MyCard' });

  if (!profile) return <PendingScreen title={title} query={profileQuery} />;
  if (scanId && !scan) return <PendingScreen title={title} query={scanQuery} />;
  if (!scan || scan.status === 'ready')
    return <MyCardForm title={title} profile={profile} scan={scan} onSaved={returnTo ? goBack : openMyCard} />;
  return (
    <Screen title={title}>
      {scan.status === 'processing' ? (
        <EmptyState
          illustration={
            <View>
              <LoadingState />
            </View>
          }
          title={t('scan.reading')}
          secondaryAction={manualEntry}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('scan.failed')}
          message={t('scan.failedMessage')}
          action={{ label: t('scan.retake'), onPress: () => navigation.replace('ScanMyCard') }}
          secondaryAction={manualEntry}
        />
      )}
    </Screen>
  );
}
