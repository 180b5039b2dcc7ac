import { splitIntoBatches } from '../../lib/asyncIterables';
import { recordBookChanges } from '../../models/bookChanges';
import {
  insertCardRows,
  lockCardIds,
  moveCardRowsToPersonalBook,
  updateCardRows,
  type CardIdFilter,
} from '../../models/cards';
import type { StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { applyLinks } from '../linking/applyLinks';
import { deleteObsoleteTasks } from '../review/taskCleanup';

// Every write of a card goes through this module, inside a transaction. Each function records the change, which locks
// the book, before it writes the card. The other order deadlocks on the shared lock of the foreign key check.

const RETURN_BATCH_SIZE = 1000;

/** Inserts new cards into the book `bookId`, and returns them as stored. */
export async function insertCards(
  transaction: ServiceContext,
  bookId: string,
  newCards: StoredCard[],
): Promise<StoredCard[]> {
  if (newCards.length === 0) return [];
  const cards = await applyLinks(
    transaction,
    newCards.map((card) => ({ next: { ...card, bookId } })),
  );
  await recordBookChanges(transaction, cards);
  await insertCardRows(transaction, cards);
  return cards;
}

export async function insertCard(transaction: ServiceContext, card: StoredCard): Promise<StoredCard> {
  const [storedCard = card] = await insertCards(transaction, card.bookId, [card]);
  return storedCard;
}

/** Replaces each `previous`, which the caller has locked, with `next`, and returns the cards as stored. */
export async function saveCards(
  transaction: ServiceContext,
  writes: { previous: StoredCard; next: StoredCard }[],
): Promise<StoredCard[]> {
  if (writes.length === 0) return [];
  const updatedAt = transaction.getNow();
  const revisedWrites = writes.map(({ previous, next }) => ({
    previous,
    next: { ...next, revision: previous.revision + 1, updatedAt },
  }));
  const cards = await applyLinks(transaction, revisedWrites);
  for (const [index, { previous, next }] of writes.entries()) {
    await deleteObsoleteTasks(transaction, previous, cards[index] ?? next);
  }
  const movedCards = writes.flatMap(({ previous, next }) => (previous.bookId === next.bookId ? [] : previous));
  await recordBookChanges(transaction, [...movedCards, ...cards]);
  await updateCardRows(transaction, cards);
  return cards;
}

export async function saveCard(
  transaction: ServiceContext,
  previous: StoredCard,
  next: StoredCard,
): Promise<StoredCard> {
  const [storedCard = next] = await saveCards(transaction, [{ previous, next }]);
  return storedCard;
}

/** Moves every card that `filter` matches to the personal book of `userId`, with its content unchanged. */
export async function returnCards(transaction: ServiceContext, filter: CardIdFilter, userId: string): Promise<void> {
  for await (const cardIds of splitIntoBatches(await lockCardIds(transaction, filter), RETURN_BATCH_SIZE)) {
    await recordBookChanges(
      transaction,
      cardIds.map((id) => ({ id, bookId: userId })),
    );
    await moveCardRowsToPersonalBook(transaction, cardIds, userId);
  }
}
