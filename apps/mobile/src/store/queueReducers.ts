import { createReducer } from '@reduxjs/toolkit';
import * as actions from './actions';
import { INITIAL_STATE } from './sessionReducer';
import type { QueueEntry } from './types';

/** Returns a sequence number after those of `queue`. The clock orders entries that two tabs add at once. */
export function getNextSequence(queue: Record<string, QueueEntry>): number {
  return Object.values(queue).reduce((next, { sequence }) => Math.max(next, sequence + 1), Date.now());
}

export const outboxReducer = createReducer(INITIAL_STATE, (builder) =>
  builder
    .addCase(actions.changesQueued, ({ outbox }, { payload: entries }) => {
      for (const entry of entries) outbox[entry.id] = entry;
    })
    .addCase(actions.changeAccepted, ({ outbox }, { payload }) => {
      delete outbox[payload.entry.id];
    })
    .addCase(actions.changeRejected, ({ outbox }, { payload }) => {
      const entry = outbox[payload.id];
      if (entry) entry.errorMessage = payload.errorMessage;
    })
    .addCase(actions.changeRetried, ({ outbox }, { payload: id }) => {
      delete outbox[id]?.errorMessage;
    })
    .addCase(actions.changeDiscarded, ({ outbox }, { payload: id }) => {
      delete outbox[id];
    }),
);

export const scanQueueReducer = createReducer(INITIAL_STATE, (builder) =>
  builder
    .addCase(actions.scansQueued, ({ scans, status }, { payload: newScans }) => {
      if (Object.values(scans).every(({ errorMessage }) => errorMessage)) status.uploadedCount = 0;
      for (const scan of newScans) scans[scan.id] = scan;
    })
    .addCase(actions.scanCardCreated, ({ scans }, { payload: card }) => {
      Object.assign(scans[card.id] ?? {}, { isCardCreated: true, bookId: card.bookId });
    })
    .addCase(actions.scanUpdated, ({ scans }, { payload }) => {
      Object.assign(scans[payload.id] ?? {}, payload);
    })
    .addCase(actions.scanRetried, ({ scans }, { payload: id }) => {
      Object.assign(scans[id] ?? {}, { uploadState: 'queued', errorMessage: undefined });
    })
    .addCase(actions.changeAccepted, ({ scans }, { payload: { entry } }) => {
      if (entry.change.type === 'deleteCard') delete scans[entry.change.cardId];
    })
    .addCase(actions.scanUploaded, ({ scans, status }, { payload: id }) => {
      if (scans[id]) status.uploadedCount += 1;
      delete scans[id];
    })
    .addCase(actions.scanDiscarded, ({ scans }, { payload: id }) => {
      delete scans[id];
    }),
);
