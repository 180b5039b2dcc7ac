import { runTransaction } from '../../db/store';
import { recordAuditEvent } from '../../models/auditEvents';
import { deleteEmptyBook } from '../../models/books';
import { lockCardIds, lockContributedCards } from '../../models/cards';
import { deleteUser, getUser } from '../../models/users';
import { leaveOrganisation } from '../books/organisations';
import { saveCard } from '../cards/cardWrites';
import { purgeCards, PURGE_BATCH_SIZE } from '../cards/trash';
import type { ServiceContext } from '../context';
import { enqueueUnlinkNotices } from '../linking/linkJobs';
import { discardMedia } from '../media';
import type { MemberPrincipal } from './caller';
import { requirePassword } from './passwordChanges';
import { endReviews } from './settings';

async function deletePersonalBook(transaction: ServiceContext, userId: string): Promise<void> {
  for (;;) {
    const cardIds = await lockCardIds(transaction, { bookId: userId }, PURGE_BATCH_SIZE);
    if (cardIds.length === 0) return deleteEmptyBook(transaction, userId);
    await purgeCards(transaction, cardIds);
  }
}

/** Saves each shared card that names the user as contributor or memo author, so that devices drop the name. */
async function anonymizeContributions(transaction: ServiceContext, userId: string): Promise<void> {
  for (const card of await lockContributedCards(transaction, userId)) {
    await saveCard(transaction, card, { ...card, ownerId: card.ownerId === userId ? null : card.ownerId });
  }
}

/** Cards and memos in shared books stay, with no author. Foreign keys remove the user's other rows. */
export async function deleteAccount(
  context: ServiceContext,
  principal: MemberPrincipal,
  password: string,
): Promise<void> {
  const { userId } = principal;
  await requirePassword(context, principal, password);
  await runTransaction(context, async (transaction) => {
    await getUser(transaction, userId, { forUpdate: true });
    await endReviews(transaction, userId);
    await leaveOrganisation(transaction, userId);
    await deletePersonalBook(transaction, userId);
    await anonymizeContributions(transaction, userId);
    await enqueueUnlinkNotices(transaction, userId);
    await discardMedia(transaction, { userId });
    await deleteUser(transaction, userId);
    await recordAuditEvent(transaction, { action: 'account.deleted', actorId: userId });
  });
}
