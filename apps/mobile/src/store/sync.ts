import { syncEndpoints } from '@deckle/shared';
import { focusManager } from '@tanstack/react-query';
import { callApi } from '../api/client';
import { ApiError, getErrorMessage, getRetryAfterMs, isNetworkError } from '../api/errors';
import { reportError } from '../lib/crashReporting';
import { getBackoffMs } from '../lib/scheduler';
import { runWithTabLock } from '../lib/tabs';
import { syncErrorChanged, syncReceived } from './actions';
import { replayOutbox } from './outbox';
import { selectPendingEntries } from './selectors';
import type { SessionScope } from './sessionScope';
import type { RootState } from './types';

const IDLE_INTERVAL_MS = 25_000;
const REVIEW_INTERVAL_MS = 5000;
const PROCESSING_INTERVAL_MS = 600;
/** The interval grows to this fraction of the time without progress, so a stalled card is not polled at full rate. */
const STALL_BACKOFF_RATIO = 0.1;

/** Downloads every change since the cached cursors. */
export async function pullChanges({ getState, dispatch, signal }: SessionScope): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const baseVersions = getState().sync.versions;
    const response = await callApi(syncEndpoints.syncCards, { body: { versions: baseVersions }, signal });
    // The reducer ignores a response that another tab's has overtaken, so it is requested again.
    hasMore = response.hasMore || getState().sync.versions !== baseVersions;
    dispatch(syncReceived({ ...response, baseVersions }));
  }
}

/** One `/sync` request polls all cards that are not final, however many there are. */
export function getPollingIntervalMs({ cards }: RootState, stalledMs: number): number {
  const statuses = new Set(Object.values(cards).map(({ status }) => status));
  if (!statuses.has('processing') && !statuses.has('review')) return IDLE_INTERVAL_MS;
  const minIntervalMs = statuses.has('processing') ? PROCESSING_INTERVAL_MS : REVIEW_INTERVAL_MS;
  return Math.min(Math.max(minIntervalMs, stalledMs * STALL_BACKOFF_RATIO), IDLE_INTERVAL_MS);
}

/** Returns the scheduler task that replays the outbox and then pulls changes. */
export function createSyncTask(scope: SessionScope): () => Promise<number> {
  let failureCount = 0;
  let resumeTime = 0;
  let lastProgress = { cards: scope.getState().cards, time: Date.now() };

  async function pushAndPull(): Promise<void> {
    try {
      if (selectPendingEntries(scope.getState()).length > 0) await runWithTabLock('outbox', () => replayOutbox(scope));
    } catch (error) {
      if (!isNetworkError(error)) await pullChanges(scope);
      throw error;
    }
    await pullChanges(scope);
  }

  return async () => {
    if (Date.now() < resumeTime) return resumeTime - Date.now();
    try {
      await pushAndPull();
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error);
      scope.dispatch(syncErrorChanged({ message: getErrorMessage(error), isNetworkError: isNetworkError(error) }));
      resumeTime = Date.now() + (getRetryAfterMs(error) ?? 0);
      return getBackoffMs(++failureCount, IDLE_INTERVAL_MS);
    }
    failureCount = 0;
    const state = scope.getState();
    if (state.status.syncError) scope.dispatch(syncErrorChanged(null));
    if (state.cards !== lastProgress.cards) lastProgress = { cards: state.cards, time: Date.now() };
    return focusManager.isFocused() ? getPollingIntervalMs(state, Date.now() - lastProgress.time) : IDLE_INTERVAL_MS;
  };
}
