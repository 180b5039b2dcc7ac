import type { Card, Memo, ProfileCard, SyncResponse, User } from '@deckle/shared';
import { createAction } from '@reduxjs/toolkit';
import type { OutboxEntry, QueuedScan, StatusState, SyncState } from './types';

/** The sync cursors at the time of a request. The response is stale, and is ignored, if they have moved since. */
interface CursorGuard {
  baseVersions: SyncState['versions'];
}

/** What the server returned for a change. */
export interface ChangeResult {
  card?: Card;
  memo?: Memo;
}

export const sessionStarted = createAction<User>('session/started');
export const sessionExpired = createAction('session/expired');
export const userUpdated = createAction<User>('session/userUpdated');
export const signedOut = createAction('session/signedOut');
export const sessionRevoked = createAction('session/revoked');

export const syncReceived = createAction<CursorGuard & SyncResponse>('cache/syncReceived');
export const cardsReceived = createAction<CursorGuard & { cards: Card[] }>('cache/cardsReceived');
export const profileCardReceived = createAction<ProfileCard>('cache/profileCardReceived');

export const changesQueued = createAction<OutboxEntry[]>('outbox/queued');
export const changeAccepted = createAction<{ entry: OutboxEntry } & ChangeResult>('outbox/accepted');
export const changeRejected = createAction<{ id: string; errorMessage: string }>('outbox/rejected');
export const changeRetried = createAction<string>('outbox/retried');
export const changeDiscarded = createAction<string>('outbox/discarded');

export const scansQueued = createAction<QueuedScan[]>('scans/queued');
export const scanCardCreated = createAction<Card>('scans/cardCreated');
export const scanUpdated = createAction<Pick<QueuedScan, 'id'> & Partial<QueuedScan>>('scans/updated');
export const scanRetried = createAction<string>('scans/retried');
export const scanUploaded = createAction<string>('scans/uploaded');
export const scanDiscarded = createAction<string>('scans/discarded');

export const syncErrorChanged = createAction<StatusState['syncError']>('status/syncErrorChanged');
