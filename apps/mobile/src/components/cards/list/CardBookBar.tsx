import { PERSONAL_BOOK_ID } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, AppBar, type AppBarProps, type SheetAction } from '../..';
import type { CardSelection } from '../../../hooks/useCardSelection';
import type { LocalCard } from '../../../store/types';

interface CardBookBarProps {
  bookId: string;
  cards: LocalCard[];
  selection: CardSelection;
  children: ReactNode;
}

/** The Card Book's app bar and menu. In selection mode it shows the number of selected cards. */
export function CardBookBar({ bookId, cards, selection, children }: CardBookBarProps): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { navigate } = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { selectedCards, setSelection } = selection;
  const areAllSelected = selectedCards.length === cards.length;

  const menuActions: SheetAction[] = [
    { icon: 'create-outline', label: t('enterManually'), onPress: () => navigate('NewCard', { bookId }) },
    { icon: 'download-outline', label: t('import'), onPress: () => navigate('Import', { bookId }) },
    { icon: 'share-outline', label: t('export'), onPress: () => navigate('Export', { bookId }) },
    { icon: 'trash-outline', label: t('trash.title'), onPress: () => navigate('Trash') },
  ];
  if (bookId !== PERSONAL_BOOK_ID)
    menuActions.push({ icon: 'people-outline', label: t('manageBook'), onPress: () => navigate('Book', { bookId }) });

  const defaultBar: AppBarProps = {
    title: t('title'),
    actions: [
      {
        icon: 'checkmark-circle-outline',
        label: t('selection.start'),
        isDisabled: cards.length === 0,
        onPress: () => setSelection([]),
      },
      { icon: 'ellipsis-horizontal', label: t('common:actions.more'), onPress: () => setIsMenuOpen(true) },
    ],
  };
  const selectionBar: AppBarProps = {
    title: t('selection.title', { count: selectedCards.length }),
    leadingAction: { icon: 'close', label: t('selection.end'), onPress: () => setSelection(undefined) },
    actions: [
      {
        icon: areAllSelected ? 'checkmark-done-circle' : 'checkmark-done-circle-outline',
        label: t(areAllSelected ? 'selection.selectNone' : 'selection.selectAll'),
        onPress: () => setSelection(areAllSelected ? [] : cards.map(({ id }) => id)),
      },
    ],
  };

  return (
    <>
      <AppBar {...(selection.isActive ? selectionBar : defaultBar)}>{children}</AppBar>
      <ActionSheet isOpen={isMenuOpen} title={t('title')} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
