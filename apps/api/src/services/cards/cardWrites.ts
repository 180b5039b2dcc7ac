import { recordBookChanges } from '../../models/bookChanges';
import {
  insertCardRows,
  lockCardIds,
  moveCardRowsToPersonalBook,
  updateCardRow,
  type CardIdFilter,
} from '../../models/cards';
import type { StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';

// Every write of a card goes through this module, inside a transaction.

/** Inserts new cards into the book `bookId`, and returns them as stored. */
export async function insertCards(
  transaction: ServiceContext,
  bookId: string,
  cards: StoredCard[],
): Promise<StoredCard[]> {
  if (cards.length === 0) return [];
  // Locking the book first avoids a deadlock with the shared lock that the foreign key check takes.
  await recordBookChanges(
    transaction,
    bookId,
    cards.map((card) => card.id),
  );
  await insertCardRows(transaction, cards);
  return cards;
}

export async function insertCard(transaction: ServiceContext, card: StoredCard): Promise<StoredCard> {
  const [storedCard = card] = await insertCards(transaction, card.bookId, [card]);
  return storedCard;
}

/** Replaces `previous`, which the caller has locked, with `next`, and returns the card as stored. */
export async function saveCard(
  transaction: ServiceContext,
  previous: StoredCard,
  next: StoredCard,
): Promise<StoredCard> {
  const card = { ...next, revision: previous.revision + 1, updatedAt: transaction.getNow() };
  for (const bookId of new Set([previous.bookId, card.bookId].sort()))
    await recordBookChanges(transaction, bookId, [card.id]);
  await updateCardRow(transaction, card);
  return card;
}

const RETURN_BATCH_SIZE = 1000;

/** Moves every card that `filter` matches to the personal book of `userId`, with its content unchanged. */
export async function returnCards(transaction: ServiceContext, filter: CardIdFilter, userId: string): Promise<void> {
  for (;;) {
    const cardIds = await lockCardIds(transaction, filter, RETURN_BATCH_SIZE);
    if (cardIds.length === 0) return;
    await recordBookChanges(transaction, userId, cardIds);
    await moveCardRowsToPersonalBook(transaction, cardIds, userId);
  }
}
