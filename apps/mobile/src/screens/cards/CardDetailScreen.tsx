import { CONTACT_FIELD_KEYS, hasNameOrCompany, type FieldKey } from '@deckle/shared';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Screen, Text, type SheetAction } from '../../components';
import { CardQuickActions } from '../../components/cards/detail/CardQuickActions';
import { CardStatusNotice } from '../../components/cards/detail/CardStatusNotice';
import { CardSummary } from '../../components/cards/detail/CardSummary';
import { DoubtfulFields } from '../../components/cards/detail/DoubtfulFields';
import { FieldSection } from '../../components/cards/detail/FieldSection';
import { HistorySection } from '../../components/cards/detail/HistorySection';
import { MemoSection } from '../../components/cards/detail/MemoSection';
import { MergeOffer } from '../../components/cards/detail/MergeOffer';
import { UnassignedTextSection } from '../../components/cards/detail/UnassignedTextSection';
import { MemoDialog } from '../../components/cards/MemoDialog';
import { MissingCardScreen } from '../../components/cards/MissingCardScreen';
import { RejectedChanges } from '../../components/cards/RejectedChanges';
import { TransferSheet } from '../../components/cards/TransferSheet';
import { useCardExchange } from '../../components/exchange/useCardExchange';
import { useBook, useCanManageCard } from '../../hooks/useBooks';
import { useCardActions } from '../../hooks/useCardActions';
import { useCard } from '../../hooks/useCards';
import { useDeleteCards } from '../../hooks/useDeleteCards';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { formatDate } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { LocalCard } from '../../store/types';
import { useIsDesktop } from '../../theme';

const IDENTITY_FIELD_KEYS: FieldKey[] = ['fullName', 'nameReading', 'company', 'companyReading', 'department', 'title'];

export function CardDetailScreen({ route }: ScreenProps<'CardDetail'>): ReactNode {
  const isFocused = useIsFocused();
  // Each click in the desktop list pushes a screen for the browser's Back button. Covered ones neither render nor poll.
  const isHidden = useIsDesktop() && !isFocused;
  const { card, isLoading } = useCard(isHidden ? undefined : route.params.cardId);
  if (isHidden) return null;
  return card ? (
    <CardDetail key={card.id} card={card} isFocused={isFocused} />
  ) : (
    <MissingCardScreen isLoading={isLoading} />
  );
}

function CardDetail({ card, isFocused }: { card: LocalCard; isFocused: boolean }): ReactElement {
  const { t } = useTranslation(['cardDetail', 'cards', 'common']);
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const { addMemo } = useCardActions();
  const deleteCards = useDeleteCards();
  const exchange = useCardExchange(card);
  const canManage = useCanManageCard()(card);
  const bookName = useBook(card.bookId)?.name ?? t('common:personalBook');
  const [dialog, setDialog] = useState<'menu' | 'memo' | 'move' | 'copy'>();
  const hasContact = hasNameOrCompany(card.fields);
  const closeDialog = (): void => setDialog(undefined);
  const openEditor = (): void => navigation.navigate('EditCard', { cardId: card.id });

  function deleteCard(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Cards' }));
    void deleteCards([card.id]);
  }

  useKeyboardShortcuts(
    { e: openEditor, m: () => setDialog('memo'), ...(canManage && { Delete: deleteCard }) },
    { isEnabled: isFocused },
  );

  const menuActions: SheetAction[] = [
    {
      icon: 'arrow-redo-outline',
      label: t('cards:transfer.move.title'),
      isDisabled: !canManage,
      onPress: () => setDialog('move'),
    },
    { icon: 'copy-outline', label: t('cards:transfer.copy.title'), onPress: () => setDialog('copy') },
    {
      icon: 'cloud-upload-outline',
      label: t('actions.saveOnline'),
      isDisabled: !hasContact,
      onPress: exchange.saveOnline,
    },
    {
      icon: 'trash-outline',
      label: t('actions.delete'),
      description: canManage ? undefined : t('cards:selection.notPermitted'),
      isDestructive: true,
      isDisabled: !canManage,
      onPress: deleteCard,
    },
  ];

  return (
    <Screen
      title={t('title')}
      hasBackButton={!isDesktop}
      actions={[
        { icon: 'create-outline', label: t('common:actions.edit'), onPress: openEditor },
        { icon: 'ellipsis-horizontal', label: t('actions.menu'), onPress: () => setDialog('menu') },
      ]}
    >
      <CardSummary card={card} />
      <RejectedChanges cardId={card.id} />
      <CardStatusNotice card={card} />
      <MergeOffer card={card} />
      {hasContact && (
        <CardQuickActions fields={card.fields} onSaveToPhone={exchange.saveToPhone} onShare={exchange.share} />
      )}
      <DoubtfulFields card={card} />
      <FieldSection card={card} title={t('sections.contact')} fieldKeys={CONTACT_FIELD_KEYS} />
      <MemoSection card={card} onAddMemo={() => setDialog('memo')} />
      <FieldSection card={card} title={t('sections.identity')} fieldKeys={IDENTITY_FIELD_KEYS} />
      <UnassignedTextSection card={card} />
      <HistorySection history={card.history} />
      <Text variant="small" color="textMuted" isCentered>
        {t('added', { date: formatDate(card.createdAt), book: bookName })}
      </Text>
      <ActionSheet isOpen={dialog === 'menu'} title={t('actions.menu')} actions={menuActions} onClose={closeDialog} />
      {dialog === 'memo' && <MemoDialog onSubmit={(text) => addMemo([card.id], text)} onClose={closeDialog} />}
      {(dialog === 'move' || dialog === 'copy') && <TransferSheet cards={[card]} mode={dialog} onClose={closeDialog} />}
      {exchange.overlays}
    </Screen>
  );
}
