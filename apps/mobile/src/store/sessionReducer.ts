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
  profile: { card: null },
  status: { syncError: null, uploadedCount: 0 },
};

/**
 * Starts with an empty cache, even for the same account: a session also ends when the server is restored from a
 * backup, which invalidates the sync cursors. Unsent work is kept until its own account signs in.
 */
function openAccount({ session, outbox, scans, suspendedQueues }: RootState, user: User): RootState {
  const queuesByUser = { ...suspendedQueues };
  if (session.user && Object.keys({ ...outbox, ...scans }).length > 0)
    queuesByUser[session.user.id] = { outbox, scans };
  const { [user.id]: ownQueues, ...otherQueues } = queuesByUser;
  return { ...INITIAL_STATE, ...ownQueues, suspendedQueues: otherQueues, session: { ...INITIAL_STATE.session, user } };
}

export const sessionReducer = createReducer(INITIAL_STATE, (builder) =>
  builder
    .addCase(actions.sessionStarted, (state, { payload: user }) => {
      if (state.session.user?.id !== user.id || state.session.isExpired) return openAccount(current(state), user);
      Object.assign(state.session.user, user);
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
