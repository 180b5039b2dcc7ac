import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, opendir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from './mediaStore';

const TEMPORARY_SUFFIX = '.tmp';

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export async function createFilesystemMediaStore(directory: string): Promise<MediaStore> {
  await mkdir(directory, { recursive: true });
  const resolveFile = (path: string): string => join(directory, encodeURIComponent(path));
  return {
    async putObject(path, bytes) {
      const temporaryFile = join(directory, randomUUID() + TEMPORARY_SUFFIX);
      await writeFile(temporaryFile, bytes, { flush: true });
      await rename(temporaryFile, resolveFile(path));
    },
    getObject: (path) => readFile(resolveFile(path)).catch(ignoreMissingFile),
    deleteObject: (path) => rm(resolveFile(path), { force: true }),
    async *listObjects() {
      for await (const { name } of await opendir(directory)) {
        const stats = await stat(join(directory, name)).catch(ignoreMissingFile);
        if (stats && !name.endsWith(TEMPORARY_SUFFIX))
          yield { path: decodeURIComponent(name), modifiedAt: stats.mtime };
      }
    },
    checkHealth: () => access(directory, constants.W_OK),
  };
}
