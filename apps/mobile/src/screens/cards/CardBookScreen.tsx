import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '../../components';
import { CardBook } from '../../components/cards/list/CardBook';
import { useCardCounts } from '../../hooks/useCards';
import { useSelectedBook } from '../../hooks/useSelectedBook';
import { useIsDesktop } from '../../theme';

/** On desktop the layout draws the list, and this screen fills the pane beside it until a card is opened. */
export function CardBookScreen(): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDesktop = useIsDesktop();

  useEffect(() => navigation.setOptions({ title: t('title') }), [navigation, t]);

  return isDesktop ? <DetailPlaceholder /> : <CardBook isVisible={isFocused} />;
}

function DetailPlaceholder(): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'placeholder' });
  const cardCount = useCardCounts()[useSelectedBook().bookId];
  return (
    <EmptyState
      icon={cardCount ? 'id-card-outline' : 'images-outline'}
      title={t(cardCount ? 'title' : 'emptyTitle')}
      message={Platform.OS === 'web' ? t('message') : undefined}
    />
  );
}
