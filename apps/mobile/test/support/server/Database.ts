import { randomUUID } from 'node:crypto';
import {
  bookErrors,
  cardErrors,
  cardSnapshotSchema,
  createCardContent,
  PERSONAL_BOOK_ID,
  type Card,
  type CardFields,
  type CardSide,
  type Memo,
  type Organisation,
  type PageQuery,
  type SharedBook,
  type User,
} from '@deckle/shared';
import { createBlankCard } from '../../../src/store/localCards';
import { HttpError } from './HttpError';

export const TEST_PASSWORD = 'correct horse battery';

export interface StoredCard extends Card {
  /** The sides that a scanned card still waits for. */
  missingSides: CardSide[];
}

export interface StoredBook extends SharedBook {
  memberIds: string[];
}

export function createPage<Item>(items: Item[], { cursor = '0', limit }: PageQuery) {
  const end = Number(cursor) + limit;
  return { items: items.slice(Number(cursor), end), nextCursor: end < items.length ? String(end) : null };
}

/** The state of the in-memory server. Tests seed and change it directly, as another device or the worker would. */
export class Database {
  readonly users = new Map<string, User>();
  readonly passwords = new Map<string, string>();
  readonly organisations = new Map<string, Organisation>();
  readonly books = new Map<string, StoredBook>();
  readonly cards = new Map<string, StoredCard>();
  readonly memos = new Map<string, Memo>();
  readonly media = new Map<string, Uint8Array>();
  /** Card IDs in the order of their changes, by book ID or, for a personal book, by user ID. */
  private readonly changeLogs = new Map<string, string[]>();
  private lastTime = 0;

  /** Returns a timestamp that is later than each one before. */
  getTimestamp() {
    this.lastTime = Math.max(this.lastTime + 1, Date.now());
    return new Date(this.lastTime).toISOString();
  }

  addUser(overrides: Partial<User> = {}, password = TEST_PASSWORD) {
    const user: User = {
      id: randomUUID(),
      email: `member${this.users.size + 1}@kitelabs.example`,
      displayName: `Member ${this.users.size + 1}`,
      language: 'en',
      isEmailVerified: true,
      isOperatorReviewEnabled: true,
      isReviewMailEnabled: true,
      isExchangeMailEnabled: true,
      mustChangeEmail: false,
      pendingEmail: null,
      workEmail: null,
      pendingWorkEmail: null,
      orgId: null,
      createdAt: this.getTimestamp(),
      ...overrides,
    };
    this.users.set(user.id, user);
    this.passwords.set(user.id, password);
    return user;
  }

  joinOrganisation(user: User, name = 'Kite Labs') {
    const emailDomain = (user.workEmail ?? user.email).split('@')[1]!;
    const organisation = [...this.organisations.values()].find((item) => item.emailDomain === emailDomain) ?? {
      id: randomUUID(),
      name,
      emailDomain,
    };
    this.organisations.set(organisation.id, organisation);
    user.orgId = organisation.id;
    return organisation;
  }

  /** Creates a book. Users who have no organisation join the one of their address. */
  addBook(admin: User, name: string, members: User[] = []) {
    for (const user of [admin, ...members]) if (!user.orgId) this.joinOrganisation(user);
    const book: StoredBook = {
      id: randomUUID(),
      orgId: admin.orgId!,
      name,
      adminId: admin.id,
      memberIds: [admin, ...members].map(({ id }) => id),
      get memberCount() {
        return this.memberIds.length;
      },
      createdAt: this.getTimestamp(),
    };
    this.books.set(book.id, book);
    return book;
  }

  addCard(owner: User, fields: CardFields, overrides: Partial<StoredCard> = {}) {
    const card: StoredCard = {
      ...cardSnapshotSchema.parse(createBlankCard(randomUUID(), null, this.getTimestamp(), owner)),
      ...createCardContent(fields, 'user_edited'),
      frontImageUrl: null,
      backImageUrl: null,
      thumbnailUrl: null,
      missingSides: [],
      ...overrides,
    };
    this.cards.set(card.id, card);
    return this.updateCard(card);
  }

  /** Changes `card` in place and records the change for sync. */
  updateCard(card: StoredCard, changes: Partial<StoredCard> = {}) {
    this.getChangeLog(card.bookId ?? card.ownerId!).push(card.id);
    Object.assign(card, changes, { revision: card.revision + 1, updatedAt: this.getTimestamp() });
    this.getChangeLog(card.bookId ?? card.ownerId!).push(card.id);
    return card;
  }

  addMemo(author: User, card: StoredCard, text: string, id: string = randomUUID()) {
    const createdAt = this.getTimestamp();
    const memo: Memo = {
      id,
      cardId: card.id,
      authorId: author.id,
      authorName: author.displayName,
      text,
      isPrivate: false,
      createdAt,
      updatedAt: createdAt,
    };
    this.memos.set(id, memo);
    this.updateCard(card);
    return memo;
  }

  /** Stores `bytes` and returns their media path. */
  addMedia(bytes: Uint8Array) {
    const path = randomUUID();
    this.media.set(path, bytes);
    return path;
  }

  getChangeLog(key: string) {
    if (!this.changeLogs.has(key)) this.changeLogs.set(key, []);
    return this.changeLogs.get(key)!;
  }

  listMemos(cardId: string) {
    return [...this.memos.values()].filter((memo) => memo.cardId === cardId).reverse();
  }

  listBooks(user: User) {
    return [...this.books.values()].filter(({ memberIds }) => memberIds.includes(user.id));
  }

  /** Returns the cards of the user's books, deleted ones included, newest first. */
  listCards(user: User) {
    const bookIds = this.listBooks(user).map(({ id }) => id);
    return [...this.cards.values()]
      .filter((card) => (card.bookId ? bookIds.includes(card.bookId) : card.ownerId === user.id))
      .reverse();
  }

  requireBook(user: User, bookId: string) {
    const book = this.listBooks(user).find(({ id }) => id === bookId);
    if (!book) throw new HttpError(bookErrors.book_forbidden);
    return book;
  }

  /** Converts a request's book ID to a card's `bookId`, checking the membership. */
  resolveBookId(user: User, bookId: string | null | undefined) {
    return bookId && bookId !== PERSONAL_BOOK_ID ? this.requireBook(user, bookId).id : null;
  }

  requireCard(user: User, cardId: string, { isDeletedAllowed = false, requiresManagement = false } = {}) {
    const card = this.listCards(user).find(({ id }) => id === cardId);
    if (!card || (card.deletedAt && !isDeletedAllowed)) throw new HttpError(cardErrors.card_not_found);
    const canManage = card.ownerId === user.id || this.books.get(card.bookId ?? '')?.adminId === user.id;
    if (requiresManagement && !canManage) throw new HttpError(cardErrors.card_contributor_only);
    return card;
  }
}
