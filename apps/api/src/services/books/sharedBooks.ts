import { bookErrors, type SharedBook } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { recordAuditEvent } from '../../models/auditEvents';
import {
  deleteEmptyBook,
  insertBook,
  listMemberships,
  listSharedBooks,
  lockBook,
  updateBookName,
} from '../../models/books';
import { getUser } from '../../models/users';
import { requireAccess } from '../accessPolicy';
import { returnCards } from '../cards/cardWrites';
import type { ServiceContext } from '../context';

/** Inside a transaction, this locks the user, so that they cannot leave the organisation concurrently. */
export async function requireOrganisationId(context: ServiceContext, userId: string): Promise<string> {
  const { orgId } = await getUser(context, userId, { forUpdate: context.db.isTransaction });
  if (!orgId) throw new ApiError(bookErrors.organisation_required);
  return orgId;
}

export async function getSharedBook(context: ServiceContext, userId: string, bookId: string): Promise<SharedBook> {
  await requireAccess(context, userId, { type: 'book', action: 'use', bookId });
  const book = (await listSharedBooks(context, userId)).find(({ id }) => id === bookId);
  if (!book) throw new ApiError(bookErrors.book_forbidden);
  return book;
}

export function createSharedBook(context: ServiceContext, userId: string, name: string): Promise<SharedBook> {
  return runTransaction(context, async (transaction) => {
    const bookId = randomUUID();
    await insertBook(transaction, {
      id: bookId,
      adminId: userId,
      orgId: await requireOrganisationId(transaction, userId),
      name,
    });
    await recordAuditEvent(transaction, { action: 'book.created', actorId: userId, bookId });
    return getSharedBook(transaction, userId, bookId);
  });
}

export async function renameSharedBook(
  context: ServiceContext,
  userId: string,
  bookId: string,
  name: string,
): Promise<SharedBook> {
  await requireAccess(context, userId, { type: 'book', action: 'manage', bookId });
  await updateBookName(context, bookId, name);
  return getSharedBook(context, userId, bookId);
}

/** Each card, in the trash or not, returns to its contributor if they are still a member, and otherwise to the admin. */
export function deleteSharedBook(context: ServiceContext, adminId: string, bookId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockBook(transaction, bookId);
    await requireAccess(transaction, adminId, { type: 'book', action: 'manage', bookId });
    for (const { userId } of await listMemberships(transaction, bookId))
      await returnCards(transaction, { bookId, ownerId: userId }, userId);
    await returnCards(transaction, { bookId }, adminId);
    await deleteEmptyBook(transaction, bookId);
    await recordAuditEvent(transaction, { action: 'book.deleted', actorId: adminId, bookId });
  });
}
