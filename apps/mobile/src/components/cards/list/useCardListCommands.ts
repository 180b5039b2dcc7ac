import { StackActions, useNavigation } from '@react-navigation/native';
import type { RefObject } from 'react';
import type { GestureResponderEvent, TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { CardSelection } from '../../../hooks/useCardSelection';
import { useKeyboardShortcuts } from '../../../hooks/useKeyboardShortcuts';
import type { LocalCard } from '../../../store/types';
import type { CardRowProps } from './CardRow';

interface CardListContext {
  cards: LocalCard[];
  selection: CardSelection;
  bookId: string;
  openCardId?: string;
  isVisible: boolean;
  searchInputRef: RefObject<TextInput | null>;
}

/** Only a browser's events have modifier keys. */
function isKeyHeld(event: GestureResponderEvent | undefined, modifier: 'shiftKey' | 'ctrlKey' | 'metaKey'): boolean {
  return Reflect.get(event ?? {}, modifier) === true;
}

/** Binds the list's keyboard shortcuts, and returns the press handler of its rows, whose identity is stable. */
export function useCardListCommands({
  cards,
  selection,
  bookId,
  openCardId,
  isVisible,
  searchInputRef,
}: CardListContext): CardRowProps['onPress'] {
  const navigation = useNavigation();

  function openAdjacentCard(offset: number): void {
    const card = cards[cards.findIndex(({ id }) => id === openCardId) + offset];
    // Unlike a click, this replaces the open card and adds no history entry.
    if (card) navigation.navigate('CardDetail', { cardId: card.id });
  }

  useKeyboardShortcuts(
    {
      '/': () => searchInputRef.current?.focus(),
      j: () => openAdjacentCard(1),
      k: () => openAdjacentCard(-1),
      s: () => navigation.navigate('Scan', { bookId }),
      n: () => navigation.navigate('NewCard', { bookId }),
      ...(openCardId && { x: () => selection.toggleCard(openCardId) }),
    },
    { isEnabled: isVisible },
  );

  return useLatestCallback((cardId: string, event?: GestureResponderEvent) => {
    if (isKeyHeld(event, 'shiftKey')) selection.selectRange(cardId, openCardId);
    else if (selection.isActive || isKeyHeld(event, 'ctrlKey') || isKeyHeld(event, 'metaKey'))
      selection.toggleCard(cardId);
    else if (!openCardId) navigation.navigate('CardDetail', { cardId });
    else if (cardId !== openCardId) navigation.dispatch(StackActions.push('CardDetail', { cardId }));
  });
}
