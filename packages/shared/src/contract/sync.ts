import { z } from 'zod';
import { cardSnapshotSchema } from '../cards/card';
import { sharedBookSchema } from './books';
import { idSchema, type Endpoint } from './endpoint';
import { memoSchema } from './memos';

const syncedCardSchema = cardSnapshotSchema.extend({ memos: z.array(memoSchema) });
export type SyncedCard = z.output<typeof syncedCardSchema>;

const bookChangesSchema = z.object({
  bookId: z.string().describe('A book ID or `personal`.'),
  version: z.number().describe('The value to send for this book in the next request.'),
  cards: z.array(syncedCardSchema).describe('Cards that were added or changed, or whose memos changed.'),
  removedCardIds: z.array(idSchema).describe('Cards that were deleted from this book or moved out of it.'),
});
export type BookChanges = z.output<typeof bookChangesSchema>;

const syncResponseSchema = z.object({
  books: z.array(sharedBookSchema).describe('Every shared book of the caller. A client drops any other.'),
  changes: z.array(bookChangesSchema),
  hasMore: z.boolean(),
});
export type SyncResponse = z.output<typeof syncResponseSchema>;

export const syncEndpoints = {
  syncCards: {
    method: 'post',
    path: '/sync',
    summary: 'Get what changed in each readable book since the given versions; a book that is not listed starts at 0',
    access: 'member',
    body: z.object({ versions: z.record(z.string(), z.number().int().min(0)).default({}) }),
    response: syncResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
