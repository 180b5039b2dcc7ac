import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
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
    async *listObjects(prefix = '') {
      const fileNames = (await readdir(directory)).filter((name) => !name.endsWith(TEMPORARY_SUFFIX));
      const paths = fileNames.map(decodeURIComponent).filter((path) => path.startsWith(prefix));
      for (const path of paths.sort()) {
        const stats = await stat(resolveFile(path)).catch(ignoreMissingFile);
        if (stats) yield { path, modifiedAt: stats.mtime };
      }
    },
    checkHealth: () => access(directory, constants.W_OK),
  };
}
