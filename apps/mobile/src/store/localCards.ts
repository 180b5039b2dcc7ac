import {
  applyCardEdit,
  FIELD_KEYS,
  hasNameOrCompany,
  NO_IMAGES,
  PERSONAL_BOOK_ID,
  type CardEdit,
  type CardSide,
  type Memo,
  type User,
} from '@deckle/shared';
import type { LocalCard, OutboxEntry, QueuedScan, RootState } from './types';

/** Marks a media path as a key of `scanImageStore`. */
export const SCAN_PATH_PREFIX = 'scan:';

export function getBookId(card: Pick<LocalCard, 'bookId'>): string {
  return card.bookId ?? PERSONAL_BOOK_ID;
}

/** Converts a book ID as requests take it to the `bookId` of a card. */
export function getCardBookId(bookId: string | null | undefined): string | null {
  return bookId && bookId !== PERSONAL_BOOK_ID ? bookId : null;
}

export function upsertMemo<Item extends Memo>(memos: Item[], memo: Item): Item[] {
  return memos.some(({ id }) => id === memo.id)
    ? memos.map((item) => (item.id === memo.id ? memo : item))
    : [memo, ...memos];
}

export function createBlankCard(id: string, bookId: string | null, createdAt: string, user: User): LocalCard {
  return {
    id,
    bookId,
    ownerId: user.id,
    status: 'ready',
    failureReason: null,
    fields: {},
    fieldStates: {},
    unassignedText: [],
    history: [],
    ...NO_IMAGES,
    linkedUserId: null,
    duplicateOfId: null,
    revision: 0,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    memos: [],
  };
}

function applyScan(card: LocalCard | undefined, scan: QueuedScan, user: User): LocalCard {
  const baseCard = card ?? createBlankCard(scan.id, scan.bookId, scan.createdAt, user);
  const getPath = (side: CardSide): string | null => {
    const photo = scan.photos.find((candidate) => candidate.side === side);
    return photo ? SCAN_PATH_PREFIX + photo.imageKey : baseCard[`${side}ImagePath`];
  };
  return {
    ...baseCard,
    status: 'processing',
    failureReason: null,
    frontImagePath: getPath('front'),
    backImagePath: getPath('back'),
    frontRectifiedPath: null,
    backRectifiedPath: null,
    thumbnailPath: getPath('front'),
    uploadState: scan.uploadState,
  };
}

function applyEdit(card: LocalCard, edit: CardEdit): LocalCard {
  const editedCard = applyCardEdit(card, edit);
  const pendingFieldKeys = FIELD_KEYS.filter(
    (key) =>
      edit.fields?.[key] !== undefined || edit.confirmedFields?.includes(key) || card.pendingFieldKeys?.includes(key),
  );
  const isRecovered = card.status === 'failed' && hasNameOrCompany(editedCard.fields);
  return { ...editedCard, pendingFieldKeys, ...(isRecovered && { status: 'ready', failureReason: null }) };
}

function applyChange(
  card: LocalCard | undefined,
  { change, createdAt }: OutboxEntry,
  user: User,
): LocalCard | undefined {
  if (change.type === 'createCard')
    return card ?? applyEdit(createBlankCard(change.cardId, change.bookId, createdAt, user), change);
  if (!card) return change.type === 'restoreCard' ? change.card : undefined;
  switch (change.type) {
    case 'editCard':
      return applyEdit(card, change);
    case 'declineMerge':
      return { ...card, duplicateOfId: null };
    case 'deleteCard':
      return { ...card, deletedAt: createdAt };
    case 'restoreCard':
      return { ...card, deletedAt: null };
    case 'deleteMemo':
      return { ...card, memos: card.memos.filter(({ id }) => id !== change.memoId) };
    case 'createMemo':
    case 'updateMemo': {
      const newMemo = {
        id: change.memoId,
        cardId: card.id,
        authorId: user.id,
        authorName: user.displayName,
        isPrivate: false,
        createdAt,
      };
      const memo = card.memos.find(({ id }) => id === change.memoId) ?? newMemo;
      return {
        ...card,
        memos: upsertMemo(card.memos, { ...memo, text: change.text, updatedAt: createdAt, isPending: true }),
      };
    }
  }
}

/** Returns, by ID, the cards that `scans` and `entries` affect, as they will be once the server has accepted those. */
export function applyQueues(
  cards: RootState['cards'],
  scans: QueuedScan[],
  entries: OutboxEntry[],
  user: User | null,
): Map<string, LocalCard> {
  const affectedCards = new Map<string, LocalCard>();
  if (!user) return affectedCards;
  for (const scan of scans) affectedCards.set(scan.id, applyScan(cards[scan.id], scan, user));
  for (const entry of entries) {
    const { cardId } = entry.change;
    const card = applyChange(affectedCards.get(cardId) ?? cards[cardId], entry, user);
    if (card) affectedCards.set(cardId, { ...card, isPending: true });
  }
  return affectedCards;
}
