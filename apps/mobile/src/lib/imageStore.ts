import { Directory, File, Paths } from 'expo-file-system';

/** Images on the device, by key. Only keys are persisted, because iOS moves the app's directory at each update. */
export interface ImageStore {
  /** Copies the local image at `sourceUri`. */
  copy: (key: string, sourceUri: string) => Promise<void>;
  write: (key: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns a URI for `<Image>`, or `null` if `key` is not stored. */
  getUri: (key: string) => Promise<string | null>;
  /** Returns a value for `FormData`, or `null` if `key` is not stored. */
  getBlob: (key: string) => Promise<Blob | null>;
  listKeys: () => Promise<string[]>;
  delete: (keys: string[]) => Promise<void>;
}

export interface ImageStoreOptions {
  /** Whether the operating system may delete the images when storage runs low. */
  isEvictable: boolean;
}

// React Native on iOS appends `.png` to a file URI that has no extension.
const FILE_EXTENSION = '.jpg';

/** Returns the local image at `uri` as a value for `FormData`. */
export async function readImageBlob(uri: string): Promise<Blob> {
  return new File(uri);
}

/** Deletes the copies that expo-camera, expo-image-picker and expo-image-manipulator leave in the cache directory. */
export function deleteTemporaryPhotos(): void {
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator']) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export function createImageStore(name: string, { isEvictable }: ImageStoreOptions): ImageStore {
  const directory = new Directory(isEvictable ? Paths.cache : Paths.document, name);
  const getFile = (key: string): File => new File(directory, key + FILE_EXTENSION);
  const findFile = (key: string): File | null => {
    const file = getFile(key);
    return file.exists ? file : null;
  };

  return {
    async copy(key, sourceUri) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(getFile(key), { overwrite: true });
    },
    async write(key, bytes) {
      directory.create({ idempotent: true });
      getFile(key).write(bytes);
    },
    getUri: async (key) => findFile(key)?.uri ?? null,
    getBlob: async (key) => findFile(key),
    listKeys: async () =>
      directory.exists ? directory.list().map((file) => file.name.slice(0, -FILE_EXTENSION.length)) : [],
    async delete(keys) {
      for (const key of keys) findFile(key)?.delete();
    },
  };
}
