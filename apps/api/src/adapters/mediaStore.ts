export interface StoredObject {
  path: string;
  modifiedAt: Date;
}

/** Object storage. It only ever receives ciphertext. */
export interface MediaStore {
  /** Writes atomically: a reader sees the whole object or none. */
  putObject(path: string, bytes: Buffer): Promise<void>;
  /** Returns `undefined` if there is no object at `path`. */
  getObject(path: string): Promise<Buffer | undefined>;
  /** Succeeds if there is no object at `path`. */
  deleteObject(path: string): Promise<void>;
  /** Lists the objects whose path starts with `prefix`, in ascending order of path. */
  listObjects(prefix?: string): AsyncIterable<StoredObject>;
  /** Rejects if the store cannot be reached. */
  checkHealth(): Promise<void>;
}
