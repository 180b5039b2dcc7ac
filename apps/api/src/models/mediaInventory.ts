import type { Store } from '../db/store';
import { readPages } from '../lib/asyncIterables';

export interface MediaEntry {
  path: string;
  /** False for an object with an expiry, whose row can exist before its upload has ended or after it has failed. */
  isRetained: boolean;
}

const PAGE_SIZE = 5000;

/** Reads the unexpired media rows in ascending order of path, one page at a time. */
export async function* readMediaPages(store: Store): AsyncIterable<MediaEntry[]> {
  const pages = readPages<{ id: string; expiresAt: Date | null }>((lastRow) =>
    store.db
      .selectFrom('mediaObjects')
      .select(['id', 'expiresAt'])
      .where('id', '>', lastRow?.id ?? '')
      .where((where) => where('expiresAt', 'is', null).or('expiresAt', '>', store.getNow()))
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute(),
  );
  for await (const rows of pages) yield rows.map(({ id, expiresAt }) => ({ path: id, isRetained: expiresAt === null }));
}

/** Returns those of `paths` that have no media row. */
export async function findUnknownPaths(store: Store, paths: string[]): Promise<string[]> {
  if (paths.length === 0) return [];
  const rows = await store.db.selectFrom('mediaObjects').select('id').where('id', 'in', paths).execute();
  const knownPaths = new Set(rows.map(({ id }) => id));
  return paths.filter((path) => !knownPaths.has(path));
}
