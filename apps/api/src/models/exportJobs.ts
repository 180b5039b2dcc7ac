import type { ExportFormat, ExportJob, Language } from '@deckle/shared';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

export interface StoredExportFile {
  path: string;
  name: string;
  rowCount: number;
}

interface ExportDocument {
  bookIds: string[];
  format: ExportFormat;
  language: Language;
  files: StoredExportFile[];
}

export interface StoredExport extends ExportDocument {
  id: string;
  userId: string;
  state: ExportJob['state'];
  expiresAt: Date;
}

const contentColumn = defineEncryptedColumn<ExportDocument>('export_jobs', 'content');

function encodeExport(store: Store, { id, userId, state, expiresAt, ...document }: StoredExport): Tables['exportJobs'] {
  return { id, userId, state, expiresAt, contentEncrypted: contentColumn.encrypt(store, id, document) };
}

export async function insertExport(store: Store, exportJob: StoredExport): Promise<void> {
  await store.db.insertInto('exportJobs').values(encodeExport(store, exportJob)).execute();
}

/** Writes `exportJob` unless another run of its job has already finished it. */
export async function finishExport(store: Store, exportJob: StoredExport): Promise<void> {
  await store.db
    .updateTable('exportJobs')
    .set(encodeExport(store, exportJob))
    .where('id', '=', exportJob.id)
    .where('state', '=', 'queued')
    .execute();
}

/** An expired export is not found. */
export async function findExport(store: Store, exportId: string): Promise<StoredExport | undefined> {
  const row = await store.db
    .selectFrom('exportJobs')
    .selectAll()
    .where('id', '=', exportId)
    .where('expiresAt', '>', store.getNow())
    .executeTakeFirst();
  if (!row) return undefined;
  const { contentEncrypted, ...columns } = row;
  return { ...columns, ...contentColumn.decrypt(store, exportId, contentEncrypted) };
}

export async function deleteExpiredExports(store: Store): Promise<void> {
  await store.db.deleteFrom('exportJobs').where('expiresAt', '<=', store.getNow()).execute();
}
