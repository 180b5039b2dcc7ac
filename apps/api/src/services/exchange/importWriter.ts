import { createCardContent, MAX_MEMO_LENGTH } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../db/store';
import type { ParsedContact } from '../../formats/contact';
import { addMilliseconds } from '../../lib/time';
import { listBookChanges } from '../../models/bookChanges';
import { lockBook } from '../../models/books';
import { insertMemos, type StoredMemo } from '../../models/memos';
import { buildCard, type StoredCard } from '../../models/storedCard';
import { requireAccess } from '../accessPolicy';
import { insertCards } from '../cards/cardWrites';
import type { ServiceContext } from '../context';
import { getMemosByCard } from '../memos';
import { DuplicateIndex } from './duplicateIndex';

const QUERY_BATCH_SIZE = 500;
/** Matches as much of a note as fits a memo, up to a blank line if there is one, and else up to white space. */
const MEMO_CHUNK = new RegExp(
  ['$', '(?=\\n\\n)', '(?=\\s)', ''].map((end) => `\\S.{0,${MAX_MEMO_LENGTH - 1}}${end}`).join('|'),
  'gsu',
);

function buildMemos(card: StoredCard, note: string): StoredMemo[] {
  return (note.match(MEMO_CHUNK) ?? []).map((text, index) => {
    const createdAt = addMilliseconds(card.createdAt, index);
    return {
      id: randomUUID(),
      cardId: card.id,
      authorId: card.ownerId,
      privateUserId: null,
      text: text.trim(),
      createdAt,
      updatedAt: createdAt,
    };
  });
}

/** Adds contacts to one book, a batch per transaction, and skips duplicates, also those of a concurrent import. */
export class ImportWriter {
  importedCount = 0;
  duplicateCount = 0;
  private readonly bookIndex = new DuplicateIndex();
  private indexedVersion = 0;
  private readonly startedAt: Date;

  constructor(
    private readonly context: ServiceContext,
    private readonly userId: string,
    private readonly bookId: string,
  ) {
    this.startedAt = context.getNow();
  }

  /** Indexes the book's changes since the last call. Call it before the first batch, which holds the book's lock. */
  async refreshIndex(store = this.context): Promise<void> {
    for (;;) {
      const { version, cards } = await listBookChanges(store, this.bookId, this.indexedVersion, QUERY_BATCH_SIZE);
      if (version === this.indexedVersion) return;
      const memosByCard = await getMemosByCard(
        store,
        this.userId,
        cards.map(({ id }) => id),
      );
      for (const card of cards) {
        const memoTexts = (memosByCard.get(card.id) ?? []).map(({ text }) => text);
        this.bookIndex.addCard(card, memoTexts.reverse().join(''));
      }
      this.indexedVersion = version;
    }
  }

  async writeBatch(contacts: ParsedContact[]): Promise<void> {
    const { newContacts, book } = await runTransaction(this.context, async (transaction) => {
      const lockedBook = await lockBook(transaction, this.bookId);
      await requireAccess(transaction, this.userId, { type: 'book', action: 'use', bookId: this.bookId });
      if (lockedBook?.version !== this.indexedVersion) await this.refreshIndex(transaction);
      const newContacts = this.removeDuplicates(contacts);
      await this.insertContacts(transaction, newContacts);
      return { newContacts, book: await lockBook(transaction, this.bookId) };
    });
    // Indexed only after the commit, because a deadlock runs the transaction again.
    for (const contact of newContacts) this.bookIndex.addContact(contact);
    this.indexedVersion = book?.version ?? this.indexedVersion;
    this.importedCount += newContacts.length;
    this.duplicateCount += contacts.length - newContacts.length;
  }

  private removeDuplicates(contacts: ParsedContact[]): ParsedContact[] {
    const batchIndex = new DuplicateIndex();
    return contacts.filter((contact) => {
      if (this.bookIndex.hasContact(contact) || batchIndex.hasContact(contact)) return false;
      batchIndex.addContact(contact);
      return true;
    });
  }

  private async insertContacts(transaction: ServiceContext, contacts: ParsedContact[]): Promise<void> {
    const cards = contacts.map(({ fields, unassignedText }, index) =>
      // Descending times list the cards, newest first, in the file's order.
      buildCard(addMilliseconds(this.startedAt, -(this.importedCount + index)), {
        ...createCardContent(fields, 'imported'),
        unassignedText,
        bookId: this.bookId,
        ownerId: this.userId,
      }),
    );
    await insertCards(transaction, this.bookId, cards);
    const memos = cards.flatMap((card, index) => buildMemos(card, contacts[index]?.note ?? ''));
    while (memos.length > 0) await insertMemos(transaction, memos.splice(0, QUERY_BATCH_SIZE));
  }
}
