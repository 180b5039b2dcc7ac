import { applyFieldChanges, mapFieldKeys, profileErrors, type ProfileScan } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { runTransaction, type Store } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, DAY_MS } from '../../lib/time';
import { enqueueJob, type JobDefinition } from '../../models/jobs';
import { findProfileScan, insertProfileScan, updateProfileScan } from '../../models/profileScans';
import { digitizeCard } from '../../pipeline/digitizeCard';
import { encodeJpeg } from '../../pipeline/image/encodeImage';
import type { OcrEngine } from '../../pipeline/types';
import { reportError, type ServiceContext } from '../context';
import { discardMedia, readMedia } from '../media';
import { decodeProfileUpload, stageProfileImage } from './profileImages';

const SCAN_LIFETIME_MS = DAY_MS;

export const digitizeProfileScanJob: JobDefinition<{ scanId: string }> = {
  type: 'digitizeProfileScan',
  queue: 'recognition',
};

/** Queues the member's own paper card for OCR. The result only fills the form, so it needs neither a book nor operators. */
export async function createProfileScan(context: ServiceContext, userId: string, bytes: Buffer): Promise<ProfileScan> {
  const expiresAt = addMilliseconds(context.getNow(), SCAN_LIFETIME_MS);
  const photo = await decodeProfileUpload(context, userId, bytes);
  const imagePath = await stageProfileImage(context, userId, photo, { expiresAt });
  const scan: ProfileScan = { id: randomUUID(), status: 'processing', fields: {}, reviewFields: [], imagePath };
  await runTransaction(context, async (transaction) => {
    await insertProfileScan(transaction, { scan, userId, expiresAt });
    await enqueueJob(transaction, digitizeProfileScanJob, { scanId: scan.id });
  });
  return scan;
}

export async function getProfileScan(store: Store, userId: string, scanId: string): Promise<ProfileScan> {
  const stored = await findProfileScan(store, scanId);
  if (stored?.userId !== userId) throw new ApiError(profileErrors.scan_not_found);
  return stored.scan;
}

export async function failProfileScan(store: Store, scanId: string): Promise<void> {
  const stored = await findProfileScan(store, scanId);
  if (stored?.scan.status === 'processing') await updateProfileScan(store, { ...stored.scan, status: 'failed' });
}

export async function digitizeProfileScan(context: ServiceContext, engine: OcrEngine, scanId: string): Promise<void> {
  const stored = await findProfileScan(context, scanId);
  if (stored?.scan.status !== 'processing') return;
  const { scan, userId, expiresAt } = stored;
  const result = await digitizeCard(engine, { front: await readMedia(context, scan.imagePath) }).catch((error) =>
    reportError(context, error, 'Recognition failed', { scanId }),
  );
  const front = result?.sides[0];
  if (!front || Object.keys(result.fields).length === 0) return failProfileScan(context, scanId);
  const fields = applyFieldChanges(
    {},
    mapFieldKeys((fieldKey) => result.fields[fieldKey]?.value),
  );
  const imagePath = await stageProfileImage(context, userId, await encodeJpeg(front.image), { expiresAt });
  await runTransaction(context, async (transaction) => {
    await updateProfileScan(transaction, {
      ...scan,
      status: 'ready',
      fields,
      reviewFields: result.reviewFields,
      imagePath,
    });
    await discardMedia(transaction, { paths: [scan.imagePath] });
  });
}
