import type { BookRole, SharedBook } from '@deckle/shared';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';

export interface Membership {
  bookId: string;
  userId: string;
  role: BookRole;
}

export interface ReadableBook extends Membership {
  version: number;
}

const nameColumn = defineEncryptedColumn<string>('books', 'name');

/** Adding an existing member changes nothing. */
export async function insertMembership(store: Store, membership: Membership): Promise<void> {
  await store.db
    .insertInto('bookMembers')
    .values({ ...membership, joinedAt: store.getNow() })
    .onDuplicateKeyUpdate({ userId: membership.userId })
    .execute();
}

/** Omit `orgId` and `name` for a personal book. */
export async function insertBook(
  store: Store,
  book: { id: string; adminId: string; orgId?: string; name?: string },
): Promise<void> {
  const { id, adminId, orgId, name } = book;
  const nameEncrypted = name === undefined ? null : nameColumn.encrypt(store, id, name);
  await store.db.insertInto('books').values({ id, orgId, nameEncrypted, createdAt: store.getNow() }).execute();
  await insertMembership(store, { bookId: id, userId: adminId, role: 'admin' });
}

/** Blocks other changes to the book's cards and members until the transaction ends. */
export async function lockBook(store: Store, bookId: string): Promise<{ version: number } | undefined> {
  return store.db.selectFrom('books').select('version').where('id', '=', bookId).forUpdate().executeTakeFirst();
}

export async function updateBookName(store: Store, bookId: string, name: string): Promise<void> {
  await store.db
    .updateTable('books')
    .set({ nameEncrypted: nameColumn.encrypt(store, bookId, name) })
    .where('id', '=', bookId)
    .execute();
}

export async function deleteEmptyBook(store: Store, bookId: string): Promise<void> {
  await store.db.deleteFrom('books').where('id', '=', bookId).execute();
}

export async function findBookRole(store: Store, bookId: string, userId: string): Promise<BookRole | undefined> {
  const row = await store.db
    .selectFrom('bookMembers')
    .select('role')
    .where('bookId', '=', bookId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.role;
}

/** Returns the user's personal and shared books. */
export function listReadableBooks(store: Store, userId: string): Promise<ReadableBook[]> {
  return store.db
    .selectFrom('bookMembers')
    .innerJoin('books', 'books.id', 'bookMembers.bookId')
    .select(['bookId', 'userId', 'role', 'version'])
    .where('userId', '=', userId)
    .orderBy('books.createdAt')
    .execute();
}

/** Returns the user's shared books, oldest first. */
export async function listSharedBooks(store: Store, userId: string): Promise<SharedBook[]> {
  const rows = await store.db
    .selectFrom('bookMembers as viewer')
    .innerJoin('books', 'books.id', 'viewer.bookId')
    .innerJoin('bookMembers as admin', (join) =>
      join.onRef('admin.bookId', '=', 'books.id').on('admin.role', '=', 'admin'),
    )
    .select(['books.id', 'orgId', 'nameEncrypted', 'createdAt', 'admin.userId as adminId'])
    .select(({ selectFrom, fn }) =>
      selectFrom('bookMembers')
        .select(fn.countAll<number>().as('count'))
        .whereRef('bookMembers.bookId', '=', 'books.id')
        .as('memberCount'),
    )
    .where('viewer.userId', '=', userId)
    .where('orgId', 'is not', null)
    .$narrowType<{ orgId: string; nameEncrypted: Buffer; memberCount: number }>()
    .orderBy('createdAt')
    .execute();
  return rows.map(({ nameEncrypted, createdAt, ...row }) => ({
    ...row,
    name: nameColumn.decrypt(store, row.id, nameEncrypted),
    createdAt: createdAt.toISOString(),
  }));
}

/** Returns the book's members, longest-standing first. */
export function listMemberships(store: Store, bookId: string): Promise<Membership[]> {
  return store.db
    .selectFrom('bookMembers')
    .select(['bookId', 'userId', 'role'])
    .where('bookId', '=', bookId)
    .orderBy('joinedAt')
    .execute();
}

export async function promoteToAdmin(store: Store, bookId: string, userId: string): Promise<void> {
  await store.db
    .updateTable('bookMembers')
    .set({ role: 'admin' })
    .where('bookId', '=', bookId)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteMembership(store: Store, bookId: string, userId: string): Promise<void> {
  await store.db.deleteFrom('bookMembers').where('bookId', '=', bookId).where('userId', '=', userId).execute();
}
