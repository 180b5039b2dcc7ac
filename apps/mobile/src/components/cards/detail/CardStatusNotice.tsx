import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useToast, type ButtonProps } from '../..';
import { useRetryCard } from '../../../api/cards';
import { useAppSelector } from '../../../store/DataProvider';
import type { LocalCard } from '../../../store/types';
import { FailedScanBanner } from '../../scan/FailedScanBanner';

/** Explains a card that is still being read or that could not be read. */
export function CardStatusNotice({ card }: { card: LocalCard }): ReactNode {
  const { t } = useTranslation(['cardDetail', 'cards', 'common']);
  const { navigate } = useNavigation();
  const { showError } = useToast();
  const retryCard = useRetryCard();
  const cardId = card.id;
  const scan = useAppSelector(({ scans }) => scans[cardId]);

  if (scan?.errorMessage)
    return <FailedScanBanner scan={scan} onDiscard={() => navigate('Tabs', { screen: 'Cards' }, { pop: true })} />;
  if (card.status === 'processing')
    return <Banner icon="scan-outline" message={t(card.uploadState ? 'status.queued' : 'status.processing')} />;
  if (card.status !== 'failed') return null;

  const retakePhoto = (): void => navigate('Scan', { retakeCardId: cardId });
  const retryActions: ButtonProps[] = card.frontImagePath
    ? [
        {
          label: t('common:actions.retry'),
          isLoading: retryCard.isPending,
          onPress: () => retryCard.mutate({ cardId }, { onError: showError }),
        },
        { label: t('failure.retake'), onPress: retakePhoto },
      ]
    : [{ label: t('common:actions.retry'), onPress: retakePhoto }];

  return (
    <Banner
      tone="danger"
      title={t('failure.title')}
      message={t(`failure.${card.failureReason ?? 'no_text'}`)}
      actions={[...retryActions, { label: t('cards:enterManually'), onPress: () => navigate('EditCard', { cardId }) }]}
    />
  );
}
