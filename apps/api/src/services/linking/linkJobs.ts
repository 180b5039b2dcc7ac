import { isDeepStrictEqual } from 'node:util';
import { runTransaction } from '../../db/store';
import { SECOND_MS } from '../../lib/time';
import { findCards } from '../../models/cards';
import { enqueueJob, type JobDefinition } from '../../models/jobs';
import { listLinkCandidateIds } from '../../models/linkedCards';
import { getProfile, type StoredProfile } from '../../models/profileCards';
import type { StoredCard } from '../../models/storedCard';
import { saveCards } from '../cards/cardWrites';
import type { ServiceContext } from '../context';
import { linkCard, unlinkCard } from './linkCard';
import { canLink } from './linkRules';

export const LINK_BATCH_SIZE = 250;
/** Longer than a transaction that writes a card. */
const SECOND_PASS_DELAY_MS = 30 * SECOND_MS;

interface SyncCursor {
  userId: string;
  afterCardId?: string;
}

export const syncLinkedCardsJob: JobDefinition<SyncCursor> = { type: 'syncLinkedCards', queue: 'default' };
export const republishCardsJob: JobDefinition<{ cardIds: string[] }> = { type: 'republishCards', queue: 'default' };

/** Enqueues the jobs that bring other members' cards in line with a change of a profile, if it affects them. */
export async function enqueueLinkSync(
  transaction: ServiceContext,
  previous: StoredProfile,
  next: StoredProfile,
): Promise<void> {
  const cursor = { userId: next.userId };
  const hasNewAddress = next.linkAddress !== null && next.linkAddress !== previous.linkAddress;
  const affectsLinkedCards =
    previous.allowLinking && (!next.allowLinking || !isDeepStrictEqual(previous.fields, next.fields));
  if (hasNewAddress || affectsLinkedCards) await enqueueJob(transaction, syncLinkedCardsJob, cursor);
  // A card that is being written right now found no profile to lock, and may commit after the first pass.
  if (hasNewAddress) await enqueueJob(transaction, syncLinkedCardsJob, cursor, { delayMs: SECOND_PASS_DELAY_MS });
}

/** An existing link follows the member, even when their address has changed or has passed to another member. */
function syncCard(card: StoredCard, profile: StoredProfile, now: Date): StoredCard {
  if (card.linkedUserId === profile.userId)
    return profile.allowLinking ? linkCard(card, profile, now) : unlinkCard(card);
  return !card.linkedUserId && canLink(card, profile) ? linkCard(card, profile, now) : card;
}

/** Syncs one batch with the current profile and enqueues the next, so that mail never waits behind all of them. */
export function syncLinkedCards(context: ServiceContext, { userId, afterCardId }: SyncCursor): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const profile = await getProfile(transaction, userId, { forShare: true });
    const cardIds = await listLinkCandidateIds(transaction, profile, { afterCardId, limit: LINK_BATCH_SIZE });
    const writes = (await findCards(transaction, cardIds, { forUpdate: true }))
      .map((previous) => ({ previous, next: syncCard(previous, profile, context.getNow()) }))
      .filter(({ previous, next }) => next !== previous);
    await saveCards(transaction, writes);
    if (cardIds.length === LINK_BATCH_SIZE)
      await enqueueJob(transaction, syncLinkedCardsJob, { userId, afterCardId: cardIds.at(-1) });
  });
}

/** Call this before deleting the user. The foreign key then unlinks their cards, and the jobs tell the devices. */
export async function enqueueUnlinkNotices(transaction: ServiceContext, userId: string): Promise<void> {
  let afterCardId: string | undefined;
  do {
    const cardIds = await listLinkCandidateIds(
      transaction,
      { userId, linkAddress: null },
      { afterCardId, limit: LINK_BATCH_SIZE },
    );
    afterCardId = cardIds.at(-1);
    if (afterCardId) await enqueueJob(transaction, republishCardsJob, { cardIds });
  } while (afterCardId);
}

/** Saves the cards unchanged, which gives them a new revision that devices fetch. */
export function republishCards(context: ServiceContext, { cardIds }: { cardIds: string[] }): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const cards = await findCards(transaction, cardIds, { forUpdate: true });
    await saveCards(
      transaction,
      cards.map((card) => ({ previous: card, next: card })),
    );
  });
}
