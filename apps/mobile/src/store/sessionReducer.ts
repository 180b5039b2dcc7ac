import type { User } from '@deckle/shared';
import { createReducer, current } from '@reduxjs/toolkit';
import * as actions from './actions';
import type { RootState } from './types';

export const INITIAL_STATE: RootState = {
  session: { user: null, isExpired: false, isRevocationPending: false },
  cards: {},
  outbox: {},
  scans: {},
  suspendedQueues: {},
  sync: { books: [], versions: {}, hasSynced: false },
  status: { syncError: null, uploadedCount: 0 },
};

/** Drops the previous account's cache and keeps its unsent work until that account signs in again. */
function switchAccount({ session, outbox, scans, suspendedQueues }: RootState, user: User): RootState {
  const { [user.id]: resumedQueues, ...otherQueues } = suspendedQueues;
  if (session.user && Object.keys({ ...outbox, ...scans }).length > 0) otherQueues[session.user.id] = { outbox, scans };
  return {
    ...INITIAL_STATE,
    ...resumedQueues,
    suspendedQueues: otherQueues,
    session: { ...INITIAL_STATE.session, user },
  };
}

export const sessionReducer = createReducer(INITIAL_STATE, (builder) =>
  builder
    .addCase(actions.sessionStarted, (state, { payload: user }) => {
      if (state.session.user?.id !== user.id) return switchAccount(current(state), user);
      Object.assign(state.session.user, user);
      state.session.isExpired = false;
    })
    .addCase(actions.userUpdated, ({ session }, { payload: user }) => {
      if (session.user?.id === user.id) Object.assign(session.user, user);
    })
    .addCase(actions.sessionExpired, ({ session }) => {
      session.isExpired = session.user !== null;
    })
    .addCase(actions.signedOut, ({ suspendedQueues }) => ({
      ...INITIAL_STATE,
      suspendedQueues: current(suspendedQueues),
      session: { ...INITIAL_STATE.session, isRevocationPending: true },
    }))
    .addCase(actions.sessionRevoked, ({ session }) => {
      session.isRevocationPending = false;
    })
    .addCase(actions.syncErrorChanged, ({ status }, { payload }) => {
      status.syncError = payload;
    }),
);
