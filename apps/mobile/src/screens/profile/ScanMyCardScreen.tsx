import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateProfileScan } from '../../api/profile';
import { CardCapture } from '../../components/scan/CardCapture';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';

export function ScanMyCardScreen({ navigation }: ScreenProps<'ScanMyCard'>): ReactElement {
  const { t } = useTranslation('profile');
  const goBack = useGoBack();
  const { mutateAsync: createScan } = useCreateProfileScan();
  return (
    <CardCapture
      title={t('setup.scan')}
      isFrontOnly
      onConfirm={async ({ front }) => navigation.replace('EditMyCard', { scanId: (await createScan(front)).id })}
      onClose={goBack}
      onEnterManually={() => navigation.replace('EditMyCard')}
    />
  );
}
