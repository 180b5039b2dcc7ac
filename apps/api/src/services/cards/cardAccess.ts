import { cardErrors, PERSONAL_BOOK_ID } from '@deckle/shared';
import type { Store } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { findCard } from '../../models/cards';
import type { StoredCard } from '../../models/storedCard';
import { requireAccess, type CardAction } from '../accessPolicy';

/** Returns the card if `userId` may perform `action` on it. Inside a transaction, the card is locked as well. */
export async function getAccessibleCard(
  store: Store,
  userId: string,
  cardId: string,
  action: CardAction = 'use',
): Promise<StoredCard> {
  const card = await findCard(store, cardId, { forUpdate: store.db.isTransaction });
  if (!card) throw new ApiError(cardErrors.card_not_found);
  await requireAccess(store, userId, { type: 'card', action, card });
  return card;
}

/** Maps the `bookId` of a request to the stored ID of a book that `userId` is a member of. */
export async function resolveBookId(store: Store, userId: string, requestedBookId?: string | null): Promise<string> {
  const bookId = requestedBookId && requestedBookId !== PERSONAL_BOOK_ID ? requestedBookId : userId;
  await requireAccess(store, userId, { type: 'book', action: 'use', bookId });
  return bookId;
}
