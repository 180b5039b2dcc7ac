import { memoEndpoints } from '@deckle/shared';
import { createMemo, deleteMemo, listMemos, updateMemo } from '../services/memos';
import { defineMemberRoute } from './route';

export const memoRoutes = [
  defineMemberRoute(memoEndpoints.listMemos, ({ context, userId, query }) => listMemos(context, userId, query)),
  defineMemberRoute(memoEndpoints.createMemo, ({ context, userId, body }) => createMemo(context, userId, body)),
  defineMemberRoute(memoEndpoints.updateMemo, ({ context, userId, params, body }) =>
    updateMemo(context, userId, params.id, body.text),
  ),
  defineMemberRoute(memoEndpoints.deleteMemo, ({ context, userId, params }) => deleteMemo(context, userId, params.id)),
];
