import { FIELD_KEYS, type FieldKey } from '@deckle/shared';
import type { StoredCard } from '../../models/storedCard';
import { deleteTaskRows, listCardTasks, type TranscriptionTask } from '../../models/transcriptionTasks';
import { enqueueJob, type JobDefinition } from '../../models/jobs';
import type { ServiceContext } from '../context';
import { discardMedia } from '../media';

export const settleReviewJob: JobDefinition<{ cardId: string }> = { type: 'settleReview', queue: 'default' };

function isPending(card: StoredCard, fieldKey: FieldKey): boolean {
  return card.fieldStates[fieldKey]?.verification === 'pending';
}

/** Deletes `tasks` with their answers and crops. */
export async function deleteTasks(
  transaction: ServiceContext,
  tasks: Pick<TranscriptionTask, 'id' | 'cropPath'>[],
): Promise<void> {
  if (tasks.length === 0) return;
  await deleteTaskRows(
    transaction,
    tasks.map((task) => task.id),
  );
  await discardMedia(transaction, { paths: tasks.map((task) => task.cropPath) });
}

/** Runs on every write of a card: a field has tasks only while it is `pending`, whatever ended that. */
export async function deleteObsoleteTasks(
  transaction: ServiceContext,
  previous: StoredCard,
  card: StoredCard,
): Promise<void> {
  const settlesField = FIELD_KEYS.some((fieldKey) => isPending(previous, fieldKey) && !isPending(card, fieldKey));
  // The write that opens a review can settle its fields at once, by linking the card to a member.
  const endsRecognition = previous.status === 'processing' && card.status !== 'processing';
  if (!settlesField && !endsRecognition) return;
  const tasks = await listCardTasks(transaction, card.id);
  await deleteTasks(
    transaction,
    tasks.filter(({ fieldKey }) => !isPending(card, fieldKey)),
  );
  const hasOpenTask = tasks.some(({ fieldKey, state }) => state === 'open' && isPending(card, fieldKey));
  // Corrections of the assignment wait for the last open task, which this write has just removed.
  if (card.status === 'review' && !hasOpenTask) await enqueueJob(transaction, settleReviewJob, { cardId: card.id });
}
