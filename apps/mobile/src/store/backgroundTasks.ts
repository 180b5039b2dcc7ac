import { accountEndpoints } from '@deckle/shared';
import { isAnyOf } from '@reduxjs/toolkit';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { callApi } from '../api/client';
import { createScheduler, type Scheduler } from '../lib/scheduler';
import * as actions from './actions';
import type { AppStore } from './createStore';
import { prefetchThumbnails } from './mediaCache';
import { createSessionScope, type SessionScope } from './sessionScope';
import { createUploadTask } from './scanUploads';
import { createSyncTask } from './sync';

const OPTIONAL_TASK_RETRY_MS = 60_000;

const requiresSync = isAnyOf(actions.changesQueued, actions.changeRetried, actions.scanUploaded, actions.scanDiscarded);

async function refreshUser({ dispatch, signal }: SessionScope): Promise<void> {
  dispatch(actions.userUpdated(await callApi(accountEndpoints.getAccount, { signal })));
}

/** Schedules a task whose failure the user need not know about. */
function scheduleOptionalTask(task: (scope: SessionScope) => Promise<void>, scope: SessionScope): Scheduler {
  return createScheduler(
    () =>
      task(scope).then(
        () => Infinity,
        () => OPTIONAL_TASK_RETRY_MS,
      ),
    scope.signal,
  );
}

/** Runs sync, uploads and thumbnail prefetch for the signed-in user until `signal` aborts. Returns the sync scheduler. */
export function startBackgroundTasks(store: AppStore, signal: AbortSignal): Scheduler {
  const scope = createSessionScope(store, signal);
  const sync = createScheduler(createSyncTask(scope), signal);
  const uploads = createScheduler(createUploadTask(scope), signal);
  const thumbnails = scheduleOptionalTask(prefetchThumbnails, scope);
  const account = scheduleOptionalTask(refreshUser, scope);

  function triggerAll(isActive: boolean): void {
    if (isActive) for (const scheduler of [sync, uploads, thumbnails, account]) void scheduler.requestRun();
  }

  const unsubscribers = [
    onlineManager.subscribe(triggerAll),
    focusManager.subscribe(triggerAll),
    store.subscribeToActions((action, previousState) => {
      const { cards, status } = store.getState();
      if (requiresSync(action)) void sync.requestRun();
      if (cards !== previousState.cards) void thumbnails.requestRun();
      if (actions.scansQueued.match(action) || actions.scanRetried.match(action)) void uploads.requestRun();
      if (previousState.status.syncError && !status.syncError) triggerAll(true);
    }),
  ];
  signal.addEventListener('abort', () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
  // A new session is written at once, because rendering the signed-in screens would delay the write.
  // `flush` dispatches an action, so it must not run inside the listener that starts the session.
  void Promise.resolve()
    .then(scope.flush)
    .then(() => triggerAll(true));
  return sync;
}
