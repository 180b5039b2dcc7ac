import { bookErrors, cardErrors, commonErrors, exchangeErrors, type ErrorDefinition } from '@deckle/shared';
import type { Store } from '../db/store';
import { ApiError } from '../lib/apiError';
import { findBookRole, listReadableBooks } from '../models/books';
import { findCard } from '../models/cards';
import { findExport, type StoredExport } from '../models/exportJobs';
import type { MediaObject } from '../models/mediaObjects';
import type { StoredMemo } from '../models/memos';
import type { StoredCard } from '../models/storedCard';

/** `use` reads, edits and annotates. `remove` moves out or merges away. `trash` deletes or restores. */
export type CardAction = 'use' | 'remove' | 'trash';

export type AccessRequest =
  | { type: 'book'; action: 'use' | 'manage'; bookId: string }
  | { type: 'card'; action: CardAction; card: StoredCard }
  | { type: 'memo'; action: 'edit' | 'delete'; memo: StoredMemo; card: StoredCard }
  | { type: 'export'; exportJob: StoredExport }
  | { type: 'media'; media: MediaObject };

type Decision = 'allow' | ErrorDefinition;
type RequestOf<Type> = Extract<AccessRequest, { type: Type }>;

async function decideBook(store: Store, userId: string, { action, bookId }: RequestOf<'book'>): Promise<Decision> {
  const role = await findBookRole(store, bookId, userId);
  if (!role) return bookErrors.book_forbidden;
  const isPersonalBook = bookId === userId;
  return action === 'use' || (role === 'admin' && !isPersonalBook) ? 'allow' : bookErrors.book_admin_only;
}

async function decideCard(store: Store, userId: string, { action, card }: RequestOf<'card'>): Promise<Decision> {
  const role = await findBookRole(store, card.bookId, userId);
  if (!role || (card.deletedAt && action !== 'trash')) return cardErrors.card_not_found;
  return action === 'use' || role === 'admin' || card.ownerId === userId ? 'allow' : cardErrors.card_contributor_only;
}

async function decideMemo(store: Store, userId: string, { action, memo, card }: RequestOf<'memo'>): Promise<Decision> {
  const role = await findBookRole(store, card.bookId, userId);
  if (!role || card.deletedAt || (memo.privateUserId ?? userId) !== userId) return cardErrors.memo_not_found;
  return memo.authorId === userId || (action === 'delete' && role === 'admin') ? 'allow' : cardErrors.memo_author_only;
}

/** An export is its creator's for as long as they are a member of every book in it. */
async function canReadExport(store: Store, userId: string, exportJob: StoredExport | undefined): Promise<boolean> {
  if (exportJob?.userId !== userId) return false;
  const readableBookIds = (await listReadableBooks(store, userId)).map(({ bookId }) => bookId);
  return exportJob.bookIds.every((bookId) => readableBookIds.includes(bookId));
}

async function canReadMedia(store: Store, userId: string, media: MediaObject): Promise<boolean> {
  switch (media.kind) {
    case 'card_image': {
      const card = await findCard(store, media.resourceId);
      return card !== undefined && isAllowed(store, userId, { type: 'card', action: 'use', card });
    }
    case 'export':
      return canReadExport(store, userId, await findExport(store, media.resourceId));
    case 'profile_image':
      return media.resourceId === userId;
    default:
      return false;
  }
}

/** The one decision on what a member may do. It reads the current memberships each time, and denies by default. */
async function decideAccess(store: Store, userId: string, request: AccessRequest): Promise<Decision> {
  switch (request.type) {
    case 'book':
      return decideBook(store, userId, request);
    case 'card':
      return decideCard(store, userId, request);
    case 'memo':
      return decideMemo(store, userId, request);
    case 'export':
      return (await canReadExport(store, userId, request.exportJob)) ? 'allow' : exchangeErrors.export_not_found;
    case 'media':
      return (await canReadMedia(store, userId, request.media)) ? 'allow' : commonErrors.not_found;
    default:
      return commonErrors.forbidden;
  }
}

export async function isAllowed(store: Store, userId: string, request: AccessRequest): Promise<boolean> {
  return (await decideAccess(store, userId, request)) === 'allow';
}

export async function requireAccess(store: Store, userId: string, request: AccessRequest): Promise<void> {
  const decision = await decideAccess(store, userId, request);
  if (decision !== 'allow') throw new ApiError(decision);
}
