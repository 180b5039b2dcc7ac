import {
  cardErrors,
  FIELD_KEYS,
  overwriteFields,
  type CardFields,
  type CardImages,
  type HistoryEntry,
} from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { recordAuditEvent } from '../../models/auditEvents';
import { retainMedia } from '../../models/mediaObjects';
import { reassignMemos } from '../../models/memos';
import { listImagePaths, type StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { getAccessibleCard } from './cardAccess';
import { replaceImages } from './cardImages';
import { applyCardEvent, requireRecognizedCard } from './cardStatus';
import { saveCard } from './cardWrites';
import { purgeCards } from './trash';

/** The source's values win, except where one is doubtful and the target's is verified. The others go to the history. */
function mergeContent(target: StoredCard, source: StoredCard, now: Date): StoredCard {
  const replacement = { reason: 'merged', replacedAt: now.toISOString() } as const;
  const fields: CardFields = {};
  const rejectedValues: HistoryEntry[] = [];
  for (const fieldKey of FIELD_KEYS) {
    const value = source.fields[fieldKey];
    if (value === undefined) continue;
    const [isSourceVerified, isTargetVerified] = [source, target].map(
      (card) => card.fieldStates[fieldKey]?.verification === 'verified',
    );
    if (isSourceVerified || !isTargetVerified) fields[fieldKey] = value;
    else if (value !== target.fields[fieldKey]) rejectedValues.push({ fieldKey, value, ...replacement });
  }
  const merged = overwriteFields(target, { fields, fieldStates: source.fieldStates }, replacement);
  return {
    ...merged,
    history: [...rejectedValues, ...merged.history, ...source.history],
    unassignedText: [...new Set([...target.unassignedText, ...source.unassignedText])],
  };
}

/** The source's photos become the card's own. The target's stay, in the form that was shown. */
function mergeImages(target: CardImages, source: CardImages): CardImages {
  const [primary, secondary] = source.frontImagePath ? [source, target] : [target, source];
  const secondaryPaths = [
    secondary.frontRectifiedPath ?? secondary.frontImagePath,
    secondary.backRectifiedPath ?? secondary.backImagePath,
  ];
  const mergedImagePaths = [
    ...primary.mergedImagePaths,
    ...secondaryPaths.filter((path) => path !== null),
    ...secondary.mergedImagePaths,
  ];
  return { ...primary, mergedImagePaths };
}

export function mergeCards(
  context: ServiceContext,
  userId: string,
  sourceId: string,
  targetId: string,
): Promise<StoredCard> {
  return runTransaction(context, async (transaction) => {
    const lockedSource = await getAccessibleCard(transaction, userId, sourceId, 'remove');
    const target = await getAccessibleCard(transaction, userId, targetId);
    if (sourceId === targetId || lockedSource.bookId !== target.bookId)
      throw new ApiError(cardErrors.merge_target_invalid);
    [lockedSource, target].forEach(requireRecognizedCard);
    const source = await saveCard(transaction, lockedSource, applyCardEvent(lockedSource, { type: 'reviewEnded' }));
    const merged = await replaceImages(
      transaction,
      mergeContent(target, source, context.getNow()),
      mergeImages(target.images, source.images),
    );
    await retainMedia(transaction, listImagePaths(merged.images), targetId);
    await reassignMemos(transaction, sourceId, targetId);
    await purgeCards(transaction, [sourceId]);
    await recordAuditEvent(transaction, {
      action: 'card.merged',
      actorId: userId,
      subjectId: sourceId,
      bookId: target.bookId,
    });
    return saveCard(transaction, target, applyCardEvent(merged, { type: 'fieldsChanged' }));
  });
}
