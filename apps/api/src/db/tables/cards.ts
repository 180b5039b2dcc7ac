import type { BookRole, CardStatus } from '@deckle/shared';
import type { Generated } from 'kysely';

export interface CardTables {
  /** A personal book has its user's ID, and neither an organisation nor a name. */
  books: {
    id: string;
    orgId: string | null;
    nameEncrypted: Buffer | null;
    version: Generated<number>;
    createdAt: Date;
  };
  bookMembers: { bookId: string; userId: string; role: BookRole; joinedAt: Date };
  /** The book version at which each card last changed. The row outlives the card's removal from the book. */
  bookChanges: { bookId: string; cardId: string; version: number };
  cards: {
    id: string;
    bookId: string;
    ownerId: string | null;
    status: CardStatus;
    contentEncrypted: Buffer;
    emailEncrypted: Buffer | null;
    emailIndex: Buffer | null;
    nameEncrypted: Buffer | null;
    nameIndex: Buffer | null;
    linkedUserId: string | null;
    revision: number;
    createdAt: Date;
    updatedAt: Date;
    deletedAt: Date | null;
  };
  memos: {
    id: string;
    cardId: string;
    authorId: string | null;
    /** The only user who sees the memo, or null if every member of the book does. */
    privateUserId: string | null;
    textEncrypted: Buffer;
    createdAt: Date;
    updatedAt: Date;
  };
}
