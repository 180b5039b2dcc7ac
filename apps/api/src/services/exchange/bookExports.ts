import { exchangeErrors, EXPORT_RETENTION_HOURS, type ExportJob } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import type { RateLimit } from '../../adapters/rateLimiter';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, HOUR_MS } from '../../lib/time';
import { recordAuditEvent } from '../../models/auditEvents';
import {
  findExport,
  finishExport,
  insertExport,
  type StoredExport,
  type StoredExportFile,
} from '../../models/exportJobs';
import { enqueueJob, type JobDefinition } from '../../models/jobs';
import { isAllowed, requireAccess } from '../accessPolicy';
import { resolveBookId } from '../cards/cardAccess';
import type { ServiceContext } from '../context';
import { discardMedia, stageMedia } from '../media';
import { signMediaUrl } from '../mediaUrls';
import { iterateExportParts } from './exportedCards';
import { EXPORT_FORMATS } from './exportFormats';

const EXPORTS_PER_USER: RateLimit = { name: 'export', maxCount: 60, windowMs: HOUR_MS };

interface ExportPayload {
  exportId: string;
}

export const exportBooksJob: JobDefinition<ExportPayload> = { type: 'exportBooks', queue: 'bulk' };

function createExportView(
  context: ServiceContext,
  { id, userId, state, format, files, expiresAt }: StoredExport,
): ExportJob {
  const { mediaType } = EXPORT_FORMATS[format];
  return {
    id,
    state,
    files: files.map(({ path, ...file }) => ({ ...file, mediaType, url: signMediaUrl(context, userId, path) })),
    expiresAt: expiresAt.toISOString(),
  };
}

export async function createExport(
  context: ServiceContext,
  userId: string,
  request: Pick<StoredExport, 'bookIds' | 'format' | 'language'>,
): Promise<ExportJob> {
  const bookIds = new Set<string>();
  for (const bookId of request.bookIds) bookIds.add(await resolveBookId(context, userId, bookId));
  await context.rateLimiter.consume(EXPORTS_PER_USER, userId);
  const id = randomUUID();
  const expiresAt = addMilliseconds(context.getNow(), EXPORT_RETENTION_HOURS * HOUR_MS);
  const exportJob: StoredExport = {
    ...request,
    id,
    userId,
    bookIds: [...bookIds],
    state: 'queued',
    files: [],
    expiresAt,
  };
  await runTransaction(context, async (transaction) => {
    await insertExport(transaction, exportJob);
    await enqueueJob(transaction, exportBooksJob, { exportId: id });
    for (const bookId of bookIds) {
      await recordAuditEvent(transaction, { action: 'export.created', actorId: userId, subjectId: id, bookId });
    }
  });
  return createExportView(context, exportJob);
}

export async function getExport(context: ServiceContext, userId: string, exportId: string): Promise<ExportJob> {
  const exportJob = await findExport(context, exportId);
  if (!exportJob) throw new ApiError(exchangeErrors.export_not_found);
  await requireAccess(context, userId, { type: 'export', exportJob });
  return createExportView(context, exportJob);
}

async function writeExportFiles(context: ServiceContext, exportJob: StoredExport): Promise<StoredExportFile[]> {
  const { id: resourceId, userId, format, expiresAt } = exportJob;
  const { fileNameStem, extension, mediaType: contentType, writeFile } = EXPORT_FORMATS[format];
  const date = context.getNow().toISOString().slice(0, 10);
  const files: StoredExportFile[] = [];
  for await (const { cards, isLast } of iterateExportParts(context, exportJob)) {
    const partSuffix = isLast && files.length === 0 ? '' : `-part${files.length + 1}`;
    const fileName = `${fileNameStem}-${date}${partSuffix}.${extension}`;
    const bytes = await writeFile(cards, exportJob, context);
    const path = await stageMedia(context, bytes, {
      kind: 'export',
      resourceId,
      userId,
      contentType,
      fileName,
      expiresAt,
    });
    files.push({ path, name: fileName, rowCount: cards.length });
  }
  return files;
}

export async function failExport(context: ServiceContext, { exportId }: ExportPayload): Promise<void> {
  const exportJob = await findExport(context, exportId);
  if (exportJob?.state !== 'queued') return;
  await finishExport(context, { ...exportJob, state: 'failed' });
  await discardMedia(context, { resourceIds: [exportId], kind: 'export' });
}

/** Files of an interrupted run are unreachable, and expire with the export. */
export async function exportBooks(context: ServiceContext, payload: ExportPayload): Promise<void> {
  const exportJob = await findExport(context, payload.exportId);
  if (exportJob?.state !== 'queued') return;
  if (!(await isAllowed(context, exportJob.userId, { type: 'export', exportJob }))) return failExport(context, payload);
  await finishExport(context, { ...exportJob, state: 'done', files: await writeExportFiles(context, exportJob) });
}
