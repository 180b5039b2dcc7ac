import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { MediaKind } from '../db/tables/operations';

export interface MediaDescriptor {
  /** The object's own AES key, in base64. */
  dataKey: string;
  contentType: string;
  /** If set, the object is served as a download with this name. */
  fileName?: string;
}

export interface MediaObject extends MediaDescriptor {
  path: string;
  kind: MediaKind;
  resourceId: string;
  userId?: string | null;
  expiresAt: Date | null;
}

export type MediaFilter = { paths: string[] } | { resourceIds: string[]; kind: MediaKind } | { userId: string };

const descriptorColumn = defineEncryptedColumn<MediaDescriptor>('media_objects', 'descriptor');

export async function insertMediaObject(store: Store, media: MediaObject): Promise<void> {
  const { path, kind, resourceId, userId, expiresAt, ...descriptor } = media;
  const descriptorEncrypted = descriptorColumn.encrypt(store, path, descriptor);
  await store.db
    .insertInto('mediaObjects')
    .values({ id: path, kind, resourceId, userId, expiresAt, descriptorEncrypted, createdAt: store.getNow() })
    .execute();
}

/** An expired object is not found, even before it is deleted. */
export async function findMediaObject(store: Store, path: string): Promise<MediaObject | undefined> {
  const row = await store.db.selectFrom('mediaObjects').selectAll().where('id', '=', path).executeTakeFirst();
  if (!row || (row.expiresAt && row.expiresAt <= store.getNow())) return undefined;
  const { kind, resourceId, userId, expiresAt } = row;
  return {
    path,
    kind,
    resourceId,
    userId,
    expiresAt,
    ...descriptorColumn.decrypt(store, path, row.descriptorEncrypted),
  };
}

/** Cancels the expiry of staged objects, and assigns them to `resourceId` if that is given. */
export async function retainMedia(store: Store, paths: string[], resourceId?: string): Promise<void> {
  if (paths.length === 0) return;
  await store.db.updateTable('mediaObjects').set({ expiresAt: null, resourceId }).where('id', 'in', paths).execute();
}

/** Returns the number of objects that `filter` matched. */
export async function expireMediaObjects(store: Store, filter: MediaFilter): Promise<number> {
  let query = store.db.updateTable('mediaObjects').set({ expiresAt: store.getNow() });
  if ('userId' in filter) {
    query = query.where('userId', '=', filter.userId);
  } else {
    const [column, ids] =
      'paths' in filter ? (['id', filter.paths] as const) : (['resourceId', filter.resourceIds] as const);
    if (ids.length === 0) return 0;
    query = query.where(column, 'in', ids);
  }
  if ('kind' in filter) query = query.where('kind', '=', filter.kind);
  return Number((await query.executeTakeFirst()).numUpdatedRows);
}

export async function listExpiredMediaPaths(store: Store, limit: number): Promise<string[]> {
  const rows = await store.db
    .selectFrom('mediaObjects')
    .select('id')
    .where('expiresAt', '<=', store.getNow())
    .limit(limit)
    .execute();
  return rows.map((row) => row.id);
}

export async function deleteMediaObjects(store: Store, paths: string[]): Promise<void> {
  await store.db.deleteFrom('mediaObjects').where('id', 'in', paths).execute();
}
