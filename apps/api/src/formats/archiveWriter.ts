import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  name: string;
  bytes: Buffer;
}

export function createJsonEntry(name: string, value: unknown): ArchiveEntry {
  return { name, bytes: Buffer.from(JSON.stringify(value, null, 2)) };
}

export function writeArchive(entries: ArchiveEntry[]): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const { name, bytes } of entries) zipFile.addBuffer(bytes, name, { compress: !name.endsWith('.jpg') });
  zipFile.end();
  return buffer(zipFile.outputStream);
}
