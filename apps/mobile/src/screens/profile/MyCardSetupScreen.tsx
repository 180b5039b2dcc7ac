import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components';
import { MyCardIntroduction } from '../../components/profile/MyCardIntroduction';
import { useGoBack } from '../../navigation/useGoBack';

export function MyCardSetupScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const goBack = useGoBack();
  return (
    <Screen
      title={t('setup.title')}
      hasBackButton={false}
      footer={<Button variant="text" label={t('common:actions.skip')} onPress={goBack} />}
    >
      <MyCardIntroduction />
    </Screen>
  );
}
