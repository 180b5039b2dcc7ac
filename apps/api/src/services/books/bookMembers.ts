import { bookErrors, type BookMember, type OrganisationMember, type SharedBook } from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { recordAuditEvent } from '../../models/auditEvents';
import { deleteMembership, insertMembership, listMemberships, lockBook, promoteToAdmin } from '../../models/books';
import { lockUser } from '../../models/users';
import { requireAccess } from '../accessPolicy';
import type { ServiceContext } from '../context';
import { describeMembers } from './memberDirectory';
import { deleteSharedBook, getSharedBook } from './sharedBooks';

function createBookMember(book: SharedBook, member: OrganisationMember): BookMember {
  return { ...member, bookId: book.id, role: member.userId === book.adminId ? 'admin' : 'member' };
}

export async function listBookMembers(context: ServiceContext, userId: string, bookId: string): Promise<BookMember[]> {
  const book = await getSharedBook(context, userId, bookId);
  const memberIds = (await listMemberships(context, bookId)).map((membership) => membership.userId);
  return (await describeMembers(context, book.orgId, memberIds)).map((member) => createBookMember(book, member));
}

export function addBookMember(
  context: ServiceContext,
  actorId: string,
  bookId: string,
  userId: string,
): Promise<BookMember> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    await lockBook(transaction, bookId);
    await requireAccess(transaction, actorId, { type: 'book', action: 'manage', bookId });
    const book = await getSharedBook(transaction, actorId, bookId);
    const [member] = await describeMembers(transaction, book.orgId, [userId]);
    if (!member) throw new ApiError(bookErrors.different_organisation);
    await insertMembership(transaction, { bookId, userId, role: 'member' });
    await recordAuditEvent(transaction, { action: 'book_member.added', actorId, subjectId: userId, bookId });
    return createBookMember(book, member);
  });
}

/** The longest-standing member succeeds an admin who leaves. The last member to leave receives the book's cards. */
export function removeBookMember(
  context: ServiceContext,
  actorId: string,
  bookId: string,
  userId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockBook(transaction, bookId);
    const { adminId } = await getSharedBook(transaction, actorId, bookId);
    if (userId !== actorId) await requireAccess(transaction, actorId, { type: 'book', action: 'manage', bookId });
    await recordAuditEvent(transaction, { action: 'book_member.removed', actorId, subjectId: userId, bookId });
    if (userId === adminId) {
      const successor = (await listMemberships(transaction, bookId)).find((membership) => membership.userId !== userId);
      if (!successor) return deleteSharedBook(transaction, userId, bookId);
      await promoteToAdmin(transaction, bookId, successor.userId);
      await recordAuditEvent(transaction, {
        action: 'book_member.promoted',
        actorId,
        subjectId: successor.userId,
        bookId,
      });
    }
    await deleteMembership(transaction, bookId, userId);
  });
}
