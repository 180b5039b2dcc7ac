import type { UnknownAction } from '@reduxjs/toolkit';
import { openTabChannel } from '../lib/tabs';
import { deleteTokens } from '../lib/tokenStore';
import { sessionStarted } from './actions';
import type { AppStore } from './createStore';

const MIRRORED_ACTION_TYPE = /^(session|cache|outbox|scans)\//;

interface TabMessage {
  action: UnknownAction;
  /** The owner of the state that `action` applied to. */
  userId: string | undefined;
}

/** Repeats each change of the persisted state in the other tabs. Returns the function that stops it. */
export function mirrorActionsAcrossTabs(store: AppStore): () => void {
  const receivedActions = new WeakSet<UnknownAction>();
  const getUserId = (): string | undefined => store.getState().session.user?.id;

  const channel = openTabChannel<TabMessage>('deckle-store', ({ action, userId }) => {
    const previousUserId = getUserId();
    if (userId !== previousUserId && !sessionStarted.match(action)) return;
    receivedActions.add(action);
    store.dispatch(action);
    if (getUserId() !== previousUserId) void deleteTokens();
  });
  const unsubscribe = store.subscribeToActions((action, previousState) => {
    if (receivedActions.has(action) || !MIRRORED_ACTION_TYPE.test(action.type)) return;
    if (store.getState() !== previousState) channel.post({ action, userId: previousState.session.user?.id });
  });

  return () => {
    unsubscribe();
    channel.close();
  };
}
