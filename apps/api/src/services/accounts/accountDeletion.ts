import { runTransaction } from '../../db/store';
import { splitIntoBatches } from '../../lib/asyncIterables';
import { recordAuditEvent } from '../../models/auditEvents';
import { deleteEmptyBook } from '../../models/books';
import { findCards, lockCardIds, lockContributedCardIds } from '../../models/cards';
import { deleteUser, getUser } from '../../models/users';
import { leaveOrganisation } from '../books/organisations';
import { saveCards } from '../cards/cardWrites';
import { purgeCards, PURGE_BATCH_SIZE } from '../cards/trash';
import type { ServiceContext } from '../context';
import { enqueueUnlinkNotices } from '../linking/linkJobs';
import { discardMedia } from '../media';
import type { MemberPrincipal } from './caller';
import { requirePassword } from './passwordChanges';
import { endReviews } from './settings';

const SAVE_BATCH_SIZE = 250;

async function deletePersonalBook(transaction: ServiceContext, userId: string): Promise<void> {
  const bookCardIds = await lockCardIds(transaction, { bookId: userId });
  for await (const cardIds of splitIntoBatches(bookCardIds, PURGE_BATCH_SIZE)) await purgeCards(transaction, cardIds);
  await deleteEmptyBook(transaction, userId);
}

/** Saves each shared card that names the user as contributor or memo author, so that devices drop the name. */
async function anonymizeContributions(transaction: ServiceContext, userId: string): Promise<void> {
  for await (const cardIds of splitIntoBatches(await lockContributedCardIds(transaction, userId), SAVE_BATCH_SIZE)) {
    const writes = (await findCards(transaction, cardIds)).map((card) => ({
      previous: card,
      next: { ...card, ownerId: card.ownerId === userId ? null : card.ownerId },
    }));
    await saveCards(transaction, writes);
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
