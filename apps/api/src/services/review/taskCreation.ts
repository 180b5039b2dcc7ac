import { FIELD_KEYS, type CardLanguage } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../../lib/time';
import { retainMedia } from '../../models/mediaObjects';
import type { StoredCard } from '../../models/storedCard';
import { insertTasks, NO_LEASE, type TranscriptionTask } from '../../models/transcriptionTasks';
import { findUsers } from '../../models/users';
import { limitPartitions, planReview } from '../../pipeline/crops/planReview';
import { renderCrop } from '../../pipeline/crops/renderCrop';
import type { Fragment, ReviewCandidate } from '../../pipeline/crops/types';
import type { DigitizedCard, RecognizedSide } from '../../pipeline/types';
import { findFieldRegion } from '../cards/fieldRegions';
import type { ServiceContext } from '../context';
import { stageMedia } from '../media';
import { listAvailableOperators } from './operatorPool';

/** A review whose crops are stored, and expire unless `openReview` makes tasks of them. */
export interface StagedReview {
  language: CardLanguage;
  sides: RecognizedSide[];
  candidates: (Omit<ReviewCandidate, 'fragments'> & { fragments: (Fragment & { cropPath: string })[] })[];
}

async function allowsReview(context: ServiceContext, { ownerId, deletedAt }: StoredCard): Promise<boolean> {
  const [owner] = await findUsers(context, ownerId && !deletedAt ? [ownerId] : []);
  return owner?.settings.isOperatorReviewEnabled ?? false;
}

export function stageCrop(context: ServiceContext, resourceId: string, png: Buffer): Promise<string> {
  return stageMedia(context, png, { kind: 'crop', resourceId, contentType: 'image/png' });
}

/** Plans the review of `result` for the operators who are available, and stores its crops. Call it outside a transaction. */
export async function stageReview(
  context: ServiceContext,
  card: StoredCard,
  result: DigitizedCard,
): Promise<StagedReview> {
  const { language, sides } = result;
  const review: StagedReview = { language, sides, candidates: [] };
  if (result.reviewFields.length === 0 || !(await allowsReview(context, card))) return review;
  const partitionCount = context.reviewPolicy.allowsSoleOperator
    ? Infinity
    : (await listAvailableOperators(context, language)).length;
  for (const candidate of limitPartitions(planReview(result), partitionCount)) {
    const fragments = candidate.fragments.map(async (fragment) => ({
      ...fragment,
      cropPath: await stageCrop(context, card.id, await renderCrop(sides, fragment.spans)),
    }));
    review.candidates.push({ ...candidate, fragments: await Promise.all(fragments) });
  }
  return review;
}

/** Creates the tasks for those fields of a locked card that are `unverified`, and returns the card with them `pending`. */
export async function openReview(
  transaction: ServiceContext,
  card: StoredCard,
  review: StagedReview,
): Promise<StoredCard> {
  const candidates = review.candidates.filter(
    ({ fieldKey }) => card.fieldStates[fieldKey]?.verification === 'unverified',
  );
  if (candidates.length === 0 || !(await allowsReview(transaction, card))) return card;
  const createdAt = transaction.getNow();
  const deadlineAt = addMilliseconds(createdAt, transaction.reviewPolicy.timeoutHours * HOUR_MS);
  const recognizedFieldKeys = FIELD_KEYS.filter((fieldKey) => card.fieldStates[fieldKey]);
  const columns = {
    ...NO_LEASE,
    cardId: card.id,
    language: review.language,
    timeoutAt: deadlineAt,
    deadlineAt,
    createdAt,
  };
  const tasks = candidates.flatMap(({ fieldKey, text, isUnassigned, spans, fragments }, index) => {
    const candidate = { index, text, isUnassigned, region: findFieldRegion(review.sides, card.images, spans) };
    const content = { candidate, recognizedFieldKeys, fragmentCount: fragments.length, operatorTexts: [] };
    return fragments.map(({ text: ocrText, separator, partition, cropPath }, fragmentIndex): TranscriptionTask => ({
      ...columns,
      id: randomUUID(),
      fieldKey,
      partitionNumber: partition,
      cropPath,
      state: 'open',
      content: { ...content, fragmentIndex, separator, ocrText },
    }));
  });
  await insertTasks(transaction, tasks);
  await retainMedia(
    transaction,
    tasks.map((task) => task.cropPath),
  );
  const fieldStates = { ...card.fieldStates };
  for (const { fieldKey } of candidates)
    fieldStates[fieldKey] = { ...fieldStates[fieldKey], source: 'ocr', verification: 'pending' };
  return { ...card, fieldStates };
}
