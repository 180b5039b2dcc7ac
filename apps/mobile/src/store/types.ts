import type {
  CardEdit,
  CardSide,
  CardOutline,
  CardSnapshot,
  FieldChanges,
  FieldKey,
  Memo,
  ProfileCard,
  SharedBook,
  SyncedCard,
  User,
} from '@deckle/shared';

export type CardSortOrder = 'newest' | 'name' | 'company' | 'unchecked';

/** A write that works offline. */
export type Change = { cardId: string } & (
  | { type: 'createCard'; bookId: string | null; fields: FieldChanges }
  | ({ type: 'editCard' } & CardEdit)
  | { type: 'declineMerge' }
  | { type: 'deleteCard' }
  /** `card` is the card from before the deletion, which is shown until the server has restored it. */
  | { type: 'restoreCard'; card?: SyncedCard }
  | { type: 'createMemo'; memoId: string; text: string }
  | { type: 'updateMemo'; memoId: string; text: string }
  | { type: 'deleteMemo'; memoId: string }
);

export interface QueueEntry {
  id: string;
  /** Orders the entries of a queue. */
  sequence: number;
  createdAt: string;
}

export interface OutboxEntry extends QueueEntry {
  change: Change;
  /** Names the card in a rejection, when the card itself may be gone. */
  cardLabel: string;
  /** Set once the server has rejected the change. */
  errorMessage?: string;
}

export interface ScanPhoto {
  side: CardSide;
  /** The key in `scanImageStore`. */
  imageKey: string;
  outline?: CardOutline;
  isUploaded?: boolean;
}

export type UploadState = 'queued' | 'rateLimited' | 'tooLarge' | 'rejected';

/** A confirmed scan that the server does not have in full. `id` is the ID of its card. */
export interface QueuedScan extends QueueEntry {
  bookId: string | null;
  photos: ScanPhoto[];
  isCardCreated: boolean;
  uploadState: UploadState;
  errorMessage?: string;
}

export interface LocalMemo extends Memo {
  isPending?: boolean;
}

/** A cached card with the unsent changes applied, or a queued scan. */
export interface LocalCard extends CardSnapshot {
  memos: LocalMemo[];
  isPending?: boolean;
  pendingFieldKeys?: FieldKey[];
  uploadState?: UploadState;
}

export interface SessionState {
  /** The owner of the cache and the queues. It outlives an expired session. */
  user: User | null;
  isExpired: boolean;
  /** The user has signed out, but the server has not been told yet. */
  isRevocationPending: boolean;
}

export interface Queues {
  outbox: Record<string, OutboxEntry>;
  scans: Record<string, QueuedScan>;
}

export interface SyncState {
  books: SharedBook[];
  /** The sync cursor of each book. */
  versions: Record<string, number>;
  hasSynced: boolean;
}

/** State that is not persisted. */
export interface StatusState {
  syncError: { message: string; isNetworkError: boolean } | null;
  /** Scans uploaded since the queue was last idle. */
  uploadedCount: number;
}

export interface RootState extends Queues {
  session: SessionState;
  cards: Record<string, SyncedCard>;
  sync: SyncState;
  /** The last known My Card, so that its QR code can be shown offline. */
  profile: { card: ProfileCard | null };
  /** By user ID, the queues of accounts whose session expired before another account signed in. */
  suspendedQueues: Record<string, Queues>;
  status: StatusState;
}
