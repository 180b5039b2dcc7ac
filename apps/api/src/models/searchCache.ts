import { createSearchText } from '@deckle/shared';
import { LRUCache } from 'lru-cache';
import type { Store } from '../db/store';
import { compareNewestFirst, type SortKey } from '../lib/pagination';
import { HOUR_MS } from '../lib/time';
import { listBookChanges } from './bookChanges';

export interface SearchEntry extends SortKey {
  searchText: string;
}

export interface SearchCache {
  /** Returns the search text of each card of a book, newest first, as of `version` or later. */
  getEntries(store: Store, book: { bookId: string; version: number }): Promise<SearchEntry[]>;
}

interface BookIndex {
  version: number;
  entries: SearchEntry[];
}

/** About 150 MB of heap. */
const MAX_CACHED_CARDS = 300_000;
const BATCH_SIZE = 1000;
const EMPTY_INDEX: BookIndex = { version: 0, entries: [] };

async function updateIndex(store: Store, bookId: string, index: BookIndex, targetVersion: number): Promise<BookIndex> {
  const changedEntries = new Map<string, SearchEntry | undefined>();
  let { version } = index;
  while (version < targetVersion) {
    const batch = await listBookChanges(store, bookId, version, BATCH_SIZE);
    if (batch.version === version) break;
    for (const id of batch.removedCardIds) changedEntries.set(id, undefined);
    for (const { id, createdAt, fields } of batch.cards)
      changedEntries.set(id, { id, createdAt, searchText: createSearchText(fields) });
    version = batch.version;
  }
  const entries = [...changedEntries.values()]
    .filter((entry) => entry !== undefined)
    .concat(index.entries.filter((entry) => !changedEntries.has(entry.id)));
  return { version, entries: entries.sort(compareNewestFirst) };
}

export function createSearchCache(): SearchCache {
  const indexes = new LRUCache<string, BookIndex>({
    maxSize: MAX_CACHED_CARDS,
    sizeCalculation: (index) => Math.min(index.entries.length + 1, MAX_CACHED_CARDS),
    ttl: HOUR_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
  });
  const pendingUpdates = new Map<string, Promise<BookIndex>>();

  return {
    async getEntries(store, { bookId, version }) {
      while (pendingUpdates.has(bookId)) await pendingUpdates.get(bookId);
      const cachedIndex = indexes.get(bookId) ?? EMPTY_INDEX;
      if (cachedIndex.version >= version) return cachedIndex.entries;
      const update = updateIndex(store, bookId, cachedIndex, version);
      pendingUpdates.set(bookId, update);
      try {
        const index = await update;
        indexes.set(bookId, index);
        return index.entries;
      } finally {
        pendingUpdates.delete(bookId);
      }
    },
  };
}
