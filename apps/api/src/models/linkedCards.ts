import type { Store } from '../db/store';
import { cardEmailColumn } from './cards';
import type { StoredProfile } from './profileCards';

/** Returns, in order, the first IDs after `afterCardId` of cards that are linked to the member or have `linkAddress`. */
export async function listLinkCandidateIds(
  store: Store,
  { userId, linkAddress }: Pick<StoredProfile, 'userId' | 'linkAddress'>,
  { afterCardId = '', limit }: { afterCardId?: string; limit: number },
): Promise<string[]> {
  const query = store.db.selectFrom('cards').select('id').where('id', '>', afterCardId).orderBy('id').limit(limit);
  const linkedRows = await query.where('linkedUserId', '=', userId).execute();
  const matchingRows = linkAddress
    ? await query.where('emailIndex', 'in', cardEmailColumn.computeLookupIndexes(store, linkAddress)).execute()
    : [];
  return [...new Set([...linkedRows, ...matchingRows].map((row) => row.id))].sort().slice(0, limit);
}
