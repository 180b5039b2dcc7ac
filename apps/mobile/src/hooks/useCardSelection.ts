import { useCallback, useMemo, useState } from 'react';
import type { LocalCard } from '../store/types';

export interface CardSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** The selected cards that are still listed. */
  selectedCards: LocalCard[];
  /** Replaces the selection. `undefined` ends selection mode. */
  setSelection: (cardIds: string[] | undefined) => void;
  toggleCard: (cardId: string) => void;
  /** Adds every card from the most recently selected one, or from `fallbackAnchorId`, to `cardId`. */
  selectRange: (cardId: string, fallbackAnchorId?: string) => void;
}

export function useCardSelection(cards: LocalCard[]): CardSelection {
  const [cardIds, setSelection] = useState<string[]>();
  const selectedIds = useMemo(() => new Set(cardIds), [cardIds]);
  const selectedCards = useMemo(
    () => (selectedIds.size > 0 ? cards.filter(({ id }) => selectedIds.has(id)) : []),
    [cards, selectedIds],
  );

  const toggleCard = useCallback((cardId: string) => {
    setSelection((ids = []) => (ids.includes(cardId) ? ids.filter((id) => id !== cardId) : [...ids, cardId]));
  }, []);

  function selectRange(cardId: string, fallbackAnchorId?: string): void {
    const indexes = [cardIds?.at(-1) ?? fallbackAnchorId, cardId]
      .map((endId) => cards.findIndex(({ id }) => id === endId))
      .filter((index) => index >= 0);
    const rangeIds = cards.slice(Math.min(...indexes), Math.max(...indexes) + 1).map(({ id }) => id);
    setSelection([...selectedIds, ...rangeIds, cardId]);
  }

  return { isActive: cardIds !== undefined, selectedIds, selectedCards, setSelection, toggleCard, selectRange };
}
