import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { ImageStore, ImageStoreOptions } from './imageStore';

export async function readImageBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A browser holds unconfirmed photos in memory only. */
export function deleteTemporaryPhotos(): void {}

export function createImageStore(name: string, _options: ImageStoreOptions): ImageStore {
  const database = createStore(`deckle-${name}`, 'images');
  const objectUrls = new Map<string, string>();

  // Bytes are stored instead of blobs, which Safari refuses to store in private browsing.
  const write: ImageStore['write'] = (key, bytes) => set(key, bytes, database);
  const getBlob: ImageStore['getBlob'] = async (key) => {
    const bytes = await get<Uint8Array<ArrayBuffer>>(key, database);
    return bytes ? new Blob([bytes]) : null;
  };

  return {
    write,
    getBlob,
    copy: async (key, sourceUri) => write(key, new Uint8Array(await (await readImageBlob(sourceUri)).arrayBuffer())),
    async getUri(key) {
      const blob = objectUrls.has(key) ? null : await getBlob(key);
      if (blob && !objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
      return objectUrls.get(key) ?? null;
    },
    listKeys: () => keys<string>(database),
    async delete(deletedKeys) {
      await delMany(deletedKeys, database);
      for (const key of deletedKeys) {
        URL.revokeObjectURL(objectUrls.get(key) ?? '');
        objectUrls.delete(key);
      }
    },
  };
}
