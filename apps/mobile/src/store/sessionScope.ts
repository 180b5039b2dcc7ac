import type { UnknownAction } from '@reduxjs/toolkit';
import { reportError } from '../lib/crashReporting';
import type { AppStore } from './createStore';
import type { RootState } from './types';

/** The store as the background work of one session sees it. `signal` aborts when that session ends. */
export interface SessionScope {
  signal: AbortSignal;
  getState: () => RootState;
  /** Does nothing after the session has ended, so that a late response never reaches another account's state. */
  dispatch: (action: UnknownAction) => void;
  /** Never rejects: a full disk must not stop changes from reaching the server. */
  flush: () => Promise<void>;
}

export function createSessionScope(store: AppStore, signal: AbortSignal): SessionScope {
  return {
    signal,
    getState: store.getState,
    dispatch(action) {
      if (!signal.aborted) store.dispatch(action);
    },
    flush: () => store.flush().catch(reportError),
  };
}
