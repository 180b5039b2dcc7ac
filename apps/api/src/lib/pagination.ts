import { commonErrors, type Page, type PageQuery } from '@deckle/shared';
import { ApiError } from './apiError';

/** The sort key of a list that is ordered newest first. */
export interface SortKey {
  createdAt: Date;
  id: string;
}

function matchCursor(cursor: string, pattern: RegExp): RegExpExecArray {
  const match = pattern.exec(cursor);
  if (!match) {
    throw new ApiError(commonErrors.invalid_request, { fieldErrors: { cursor: 'Expected the nextCursor of a page.' } });
  }
  return match;
}

export function decodeCursor(cursor: string | undefined): SortKey | undefined {
  if (!cursor) return undefined;
  const [, time, id = ''] = matchCursor(cursor, /^(\d{1,14})_([\da-f-]{36})$/);
  return { createdAt: new Date(Number(time)), id };
}

export function compareNewestFirst(left: SortKey, right: SortKey): number {
  return (
    right.createdAt.getTime() - left.createdAt.getTime() || Number(right.id > left.id) - Number(right.id < left.id)
  );
}

/** Builds a page from `rows`, which are newest first and hold more than `limit` entries if another page exists. */
export function createPage<Row extends SortKey>(rows: Row[], limit: number): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastRow ? `${lastRow.createdAt.getTime()}_${lastRow.id}` : null };
}

/** Pages by offset through a list that is already in memory. */
export function slicePage<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const offset = cursor ? Number(matchCursor(cursor, /^\d{1,9}$/)[0]) : 0;
  const endIndex = offset + limit;
  return { items: items.slice(offset, endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null };
}

export function mapPage<Source, Item>(page: Page<Source>, mapItem: (source: Source) => Item): Page<Item> {
  return { items: page.items.map(mapItem), nextCursor: page.nextCursor };
}

/** Builds one page from several lists, each of which meets the precondition of `createPage`. */
export function mergePages<Row extends SortKey>(lists: Row[][], limit: number): Page<Row> {
  return createPage(lists.flat().sort(compareNewestFirst), limit);
}
