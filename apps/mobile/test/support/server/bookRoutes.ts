import { bookEndpoints, bookErrors, organisationEndpoints, type BookMember, type User } from '@deckle/shared';
import { createPage, type StoredBook } from './Database';
import { HttpError } from './HttpError';
import type { MemoryServer } from './MemoryServer';

function describeMember({ id, displayName, email, workEmail }: User) {
  return { userId: id, displayName, email: workEmail ?? email };
}

export function addBookRoutes(server: MemoryServer) {
  const { database } = server;

  function describeBookMember(book: StoredBook, userId: string): BookMember {
    return {
      ...describeMember(database.users.get(userId)!),
      bookId: book.id,
      role: book.adminId === userId ? 'admin' : 'member',
    };
  }
  function requireAdmin(user: User, bookId: string) {
    const book = database.requireBook(user, bookId);
    if (book.adminId !== user.id) throw new HttpError(bookErrors.book_admin_only);
    return book;
  }
  function removeMember(book: StoredBook, userId: string) {
    book.memberIds = book.memberIds.filter((memberId) => memberId !== userId);
    if (book.adminId === userId) book.adminId = book.memberIds[0] ?? userId;
  }

  server.route(organisationEndpoints.getOrganisation, ({ user }) => {
    const organisation = database.organisations.get(user.orgId ?? '') ?? null;
    const emailDomain = describeMember(user).email.split('@')[1]!;
    const name = [...database.organisations.values()].find((item) => item.emailDomain === emailDomain)?.name ?? null;
    return { organisation, joinable: !organisation && user.isEmailVerified ? { emailDomain, name } : null };
  });
  server.route(organisationEndpoints.joinOrganisation, ({ user, body }) => {
    if (!user.isEmailVerified) throw new HttpError(bookErrors.email_not_verified);
    return database.joinOrganisation(user, body.name);
  });
  server.route(organisationEndpoints.leaveOrganisation, ({ user }) => {
    for (const book of database.listBooks(user)) removeMember(book, user.id);
    user.orgId = null;
  });
  server.route(organisationEndpoints.listOrganisationMembers, ({ user, query }) => {
    const members = [...database.users.values()].filter(
      ({ orgId, displayName }) =>
        orgId && orgId === user.orgId && displayName.toLowerCase().includes(query.q?.toLowerCase() ?? ''),
    );
    return createPage(members.map(describeMember), query);
  });

  server.route(bookEndpoints.listBooks, ({ user, query }) => createPage(database.listBooks(user), query));
  server.route(bookEndpoints.getBook, ({ user, params }) => database.requireBook(user, params.id));
  server.route(bookEndpoints.createBook, ({ user, body }) => {
    if (!user.orgId) throw new HttpError(bookErrors.organisation_required);
    return database.addBook(user, body.name);
  });
  server.route(bookEndpoints.renameBook, ({ user, params, body }) =>
    Object.assign(requireAdmin(user, params.id), body),
  );
  server.route(bookEndpoints.deleteBook, ({ user, params }) => {
    const book = requireAdmin(user, params.id);
    for (const card of database.listCards(user).filter(({ bookId }) => bookId === book.id)) {
      database.updateCard(card, {
        bookId: null,
        ownerId: book.memberIds.includes(card.ownerId!) ? card.ownerId : user.id,
      });
    }
    database.books.delete(book.id);
  });
  server.route(bookEndpoints.listBookMembers, ({ user, params, query }) => {
    const book = database.requireBook(user, params.id);
    return createPage(
      book.memberIds.map((userId) => describeBookMember(book, userId)),
      query,
    );
  });
  server.route(bookEndpoints.addBookMember, ({ user, params, body: { userId } }) => {
    const book = requireAdmin(user, params.id);
    if (database.users.get(userId)?.orgId !== book.orgId) throw new HttpError(bookErrors.different_organisation);
    book.memberIds = [...new Set([...book.memberIds, userId])];
    return describeBookMember(book, userId);
  });
  server.route(bookEndpoints.removeBookMember, ({ user, params }) => {
    removeMember(
      params.userId === user.id ? database.requireBook(user, params.id) : requireAdmin(user, params.id),
      params.userId,
    );
  });
}
