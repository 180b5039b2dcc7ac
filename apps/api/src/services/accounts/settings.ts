import type { AccountSettings, User } from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { selectCards } from '../../models/cards';
import { getUser, updateUser } from '../../models/users';
import { applyCardEvent } from '../cards/cardStatus';
import { saveCard } from '../cards/cardWrites';
import type { ServiceContext } from '../context';
import { getUserView } from './userView';

/** Withdraws from the operators every card that `userId` added. */
export async function endReviews(transaction: ServiceContext, userId: string): Promise<void> {
  const cards = await selectCards(transaction, (query) =>
    query.where('ownerId', '=', userId).where('status', '=', 'review').forUpdate(),
  );
  for (const card of cards) await saveCard(transaction, card, applyCardEvent(card, { type: 'reviewEnded' }));
}

export function updateSettings(
  context: ServiceContext,
  userId: string,
  changes: Partial<AccountSettings>,
): Promise<User> {
  return runTransaction(context, async (transaction) => {
    const { settings } = await getUser(transaction, userId, { forUpdate: true });
    await updateUser(transaction, userId, { settings: { ...settings, ...changes } });
    if (changes.isOperatorReviewEnabled === false) await endReviews(transaction, userId);
    return getUserView(transaction, userId);
  });
}
