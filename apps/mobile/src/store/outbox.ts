import { bookErrors, cardEndpoints, memoEndpoints, type Card, type EndpointInput } from '@deckle/shared';
import { callApi } from '../api/client';
import { getErrorMessage, hasErrorCode, hasErrorStatus, isRejection } from '../api/errors';
import { createId } from '../lib/ids';
import { changeAccepted, changeDiscarded, changeRejected, changesQueued, type ChangeResult } from './actions';
import type { AppStore } from './createStore';
import { getNextSequence } from './queueReducers';
import { selectCard, selectPendingEntries } from './selectors';
import type { SessionScope } from './sessionScope';
import type { Change, OutboxEntry, RootState } from './types';

/** After this many HTTP 500 responses a change is shown as rejected, so that it cannot block the outbox for good. */
const MAX_SERVER_ERROR_COUNT = 5;

const serverErrorCounts = new WeakMap<OutboxEntry, number>();

/** Adds `changes` to the outbox and resolves once they are on disk. */
export async function queueChanges(store: AppStore, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const state = store.getState();
  const firstSequence = getNextSequence(state.outbox);
  const entries = changes.map((change, index): OutboxEntry => {
    const card = change.type === 'createCard' ? change : selectCard(state, change.cardId);
    const fields = (change.type === 'restoreCard' ? change.card : card)?.fields;
    const cardLabel = fields?.fullName || fields?.company || '';
    return { id: createId(), sequence: firstSequence + index, createdAt: new Date().toISOString(), change, cardLabel };
  });
  store.dispatch(changesQueued(entries));
  try {
    await store.flush();
  } catch (error) {
    // The caller shows the failure and the user repeats the action, which must not queue it twice.
    for (const { id } of entries) store.dispatch(changeDiscarded(id));
    throw error;
  }
}

/** Creates a card. If the user has lost the target book in the meantime, the card goes to their personal book. */
export async function createCard(
  body: EndpointInput<typeof cardEndpoints.createCard>['body'],
  signal: AbortSignal,
): Promise<Card> {
  try {
    return await callApi(cardEndpoints.createCard, { body, signal });
  } catch (error) {
    if (!hasErrorCode(error, bookErrors.book_forbidden.code)) throw error;
    return callApi(cardEndpoints.createCard, { body: { ...body, bookId: null }, signal });
  }
}

async function sendDeletion(request: Promise<void>): Promise<ChangeResult> {
  await request.catch((error: unknown) => (hasErrorStatus(error, 404) ? undefined : Promise.reject(error)));
  return {};
}

/** Each request is idempotent, because its response may be lost after the server has applied it. */
async function sendChange({ id: editId, change }: OutboxEntry, signal: AbortSignal): Promise<ChangeResult> {
  const request = { params: { id: 'memoId' in change ? change.memoId : change.cardId }, signal };
  switch (change.type) {
    case 'createCard':
      return { card: await createCard({ id: change.cardId, bookId: change.bookId, fields: change.fields }, signal) };
    case 'editCard': {
      const body = { editId, fields: change.fields, confirmedFields: change.confirmedFields };
      return { card: await callApi(cardEndpoints.updateCard, { ...request, body }) };
    }
    case 'declineMerge':
      return { card: await callApi(cardEndpoints.updateCard, { ...request, body: { editId, duplicateOfId: null } }) };
    case 'deleteCard':
      return sendDeletion(callApi(cardEndpoints.deleteCard, request));
    case 'restoreCard':
      return { card: await callApi(cardEndpoints.restoreCard, request) };
    case 'createMemo': {
      const body = { id: change.memoId, cardId: change.cardId, text: change.text };
      return { memo: await callApi(memoEndpoints.createMemo, { body, signal }) };
    }
    case 'updateMemo':
      return { memo: await callApi(memoEndpoints.updateMemo, { ...request, body: { text: change.text } }) };
    case 'deleteMemo':
      return sendDeletion(callApi(memoEndpoints.deleteMemo, request));
  }
}

/** Returns the oldest entry that is not waiting, itself or behind an entry of its card, for the scan queue. */
function findSendableEntry(state: RootState): OutboxEntry | undefined {
  const blockedCardIds = new Set<string>();
  return selectPendingEntries(state).find(({ change }) => {
    const scan = state.scans[change.cardId];
    // A deletion waits for the photos, so that the card is whole if it is restored.
    const isBlocked = scan && (change.type === 'deleteCard' ? !scan.errorMessage : !scan.isCardCreated);
    if (isBlocked) blockedCardIds.add(change.cardId);
    return !blockedCardIds.has(change.cardId);
  });
}

/** Sends the outbox in order. Throws at the first transient failure, which leaves that entry at the head. */
export async function replayOutbox({ getState, dispatch, flush, signal }: SessionScope): Promise<void> {
  for (let entry = findSendableEntry(getState()); entry && !signal.aborted; entry = findSendableEntry(getState())) {
    try {
      dispatch(changeAccepted({ entry, ...(await sendChange(entry, signal)) }));
    } catch (error) {
      if (hasErrorStatus(error, 500)) serverErrorCounts.set(entry, (serverErrorCounts.get(entry) ?? 0) + 1);
      if (!isRejection(error) && (serverErrorCounts.get(entry) ?? 0) < MAX_SERVER_ERROR_COUNT) throw error;
      dispatch(changeRejected({ id: entry.id, errorMessage: getErrorMessage(error) }));
    }
    // After a crash only the latest entry is repeated, so an older value never overwrites a newer one.
    await flush();
  }
}
