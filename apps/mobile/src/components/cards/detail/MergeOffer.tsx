import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useToast } from '../..';
import { useMergeCard } from '../../../api/cards';
import { useCanManageCard } from '../../../hooks/useBooks';
import { useCardActions } from '../../../hooks/useCardActions';
import { useMergeTarget } from '../../../hooks/useCards';
import { formatDate } from '../../../i18n';
import { getCardTitle } from '../../../lib/cardPresentation';
import type { LocalCard } from '../../../store/types';

export function MergeOffer({ card }: { card: LocalCard }): ReactNode {
  const { t } = useTranslation('cardDetail', { keyPrefix: 'duplicate' });
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const { declineMerge } = useCardActions();
  const canManageCard = useCanManageCard();
  const mergeCard = useMergeCard();
  const target = useMergeTarget(card);
  if (!target || !canManageCard(card)) return null;

  const mergeCards = async (): Promise<void> => {
    await mergeCard.mutateAsync({ cardId: card.id, targetId: target.id });
    showToast(t('merged'));
    navigation.navigate('CardDetail', { cardId: target.id });
  };

  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title={t('title')}
      message={t('message', { card: getCardTitle(target), date: formatDate(target.createdAt) })}
      actions={[
        { label: t('merge'), isLoading: mergeCard.isPending, onPress: () => mergeCards().catch(showError) },
        { label: t('keepBoth'), onPress: () => declineMerge(card.id).catch(showError) },
        {
          label: t('view'),
          onPress: () => navigation.dispatch(StackActions.push('CardDetail', { cardId: target.id })),
        },
      ]}
    />
  );
}
