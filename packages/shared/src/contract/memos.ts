import { z } from 'zod';
import { MAX_MEMO_LENGTH } from '../limits';
import { createTextSchema } from '../text';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  type Endpoint,
} from './endpoint';

export const memoTextSchema = createTextSchema(MAX_MEMO_LENGTH, { isMultiline: true });

export const memoSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  authorId: idSchema.nullable().describe('Null once that account is deleted.'),
  authorName: z.string().nullable(),
  text: z.string(),
  isPrivate: z.boolean().describe('The memo did not go along when the caller moved its card to a shared book.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Memo = z.output<typeof memoSchema>;

export const memoEndpoints = {
  listMemos: {
    method: 'get',
    path: '/memos',
    summary: "List a card's memos, newest first",
    access: 'member',
    query: pageQuerySchema.extend({ cardId: idSchema }),
    response: createPageSchema(memoSchema),
  },
  createMemo: {
    method: 'post',
    path: '/memos',
    summary: 'Add a memo; repeating an `id` returns the same memo',
    access: 'member',
    body: z.object({ id: idSchema.optional(), cardId: idSchema, text: memoTextSchema }),
    response: memoSchema,
    status: 201,
  },
  updateMemo: {
    method: 'patch',
    path: '/memos/:id',
    summary: "Change one's own memo",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ text: memoTextSchema }),
    response: memoSchema,
  },
  deleteMemo: {
    method: 'delete',
    path: '/memos/:id',
    summary: "Delete a memo, as its author or the book's admin",
    access: 'member',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
