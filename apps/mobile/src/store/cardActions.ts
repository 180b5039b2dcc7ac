import type { CardEdit, FieldChanges } from '@deckle/shared';
import { createId } from '../lib/ids';
import type { AppStore } from './createStore';
import { getCardBookId } from './localCards';
import { queueChanges } from './outbox';
import { selectCard } from './selectors';
import type { Change } from './types';

/** The writes that work offline. Each resolves once the change is stored on the device. */
export interface CardActions {
  /** Returns the ID of the new card. */
  createCard: (card: { fields: FieldChanges; bookId?: string | null }) => Promise<string>;
  editCard: (cardId: string, edit: CardEdit) => Promise<void>;
  declineMerge: (cardId: string) => Promise<void>;
  /** Returns the function that undoes the deletion. */
  deleteCards: (cardIds: string[]) => Promise<() => Promise<void>>;
  addMemo: (cardIds: string[], text: string) => Promise<void>;
  updateMemo: (cardId: string, memoId: string, text: string) => Promise<void>;
  deleteMemo: (cardId: string, memoId: string) => Promise<void>;
}

export function createCardActions(store: AppStore): CardActions {
  return {
    async createCard({ fields, bookId }) {
      const cardId = createId();
      await queueChanges(store, [{ type: 'createCard', cardId, bookId: getCardBookId(bookId), fields }]);
      return cardId;
    },
    editCard: (cardId, edit) => queueChanges(store, [{ type: 'editCard', cardId, ...edit }]),
    declineMerge: (cardId) => queueChanges(store, [{ type: 'declineMerge', cardId }]),
    async deleteCards(cardIds) {
      const previousState = store.getState();
      const restorations = cardIds.map((cardId): Change => ({
        type: 'restoreCard',
        cardId,
        card: selectCard(previousState, cardId),
      }));
      await queueChanges(
        store,
        cardIds.map((cardId) => ({ type: 'deleteCard', cardId })),
      );
      return () => queueChanges(store, restorations);
    },
    addMemo: (cardIds, text) =>
      queueChanges(
        store,
        cardIds.map((cardId) => ({ type: 'createMemo', cardId, memoId: createId(), text })),
      ),
    updateMemo: (cardId, memoId, text) => queueChanges(store, [{ type: 'updateMemo', cardId, memoId, text }]),
    deleteMemo: (cardId, memoId) => queueChanges(store, [{ type: 'deleteMemo', cardId, memoId }]),
  };
}
