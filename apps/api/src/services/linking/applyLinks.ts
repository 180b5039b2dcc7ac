import { applyFieldChanges, FIELD_KEYS } from '@deckle/shared';
import { isDeepStrictEqual } from 'node:util';
import type { Store } from '../../db/store';
import { lockLinkableProfiles, type StoredProfile } from '../../models/profileCards';
import type { StoredCard } from '../../models/storedCard';
import { linkCard, unlinkCard } from './linkCard';
import { canLink, getLinkableAddress, hasLinkInputChanged } from './linkRules';

interface PendingWrite {
  /** Absent for a new card. */
  previous?: StoredCard;
  next: StoredCard;
}

function needsLinkDecision({ previous, next }: PendingWrite): boolean {
  if (!previous) return true;
  const isProfileUpdate = !isDeepStrictEqual(next.linkedFields, previous.linkedFields);
  return !isProfileUpdate && hasLinkInputChanged(previous, next);
}

/** Records the fields that this write's user edited as already received, so that the link does not undo the edit. */
function protectUserEdits({ previous, next }: PendingWrite, profile: StoredProfile): StoredCard {
  if (!previous) return next;
  const editedKeys = FIELD_KEYS.filter(
    (key) =>
      next.fields[key] !== previous.fields[key] && (next.fieldStates[key]?.source ?? 'user_edited') === 'user_edited',
  );
  const receivedFields = Object.fromEntries(editedKeys.map((key) => [key, profile.fields[key]]));
  return { ...next, linkedFields: applyFieldChanges(next.linkedFields ?? {}, receivedFields) };
}

/** Returns the `next` of each write, linked or unlinked as its e-mail address and name require, in at most one query. */
export async function applyLinks(transaction: Store, writes: PendingWrite[]): Promise<StoredCard[]> {
  const undecidedCards = new Set(writes.filter(needsLinkDecision).map(({ next }) => next));
  const addresses = new Set([...undecidedCards].flatMap((card) => getLinkableAddress(card) ?? []));
  const profiles = await lockLinkableProfiles(transaction, [...addresses]);
  const profilesByAddress = new Map(profiles.map((profile) => [profile.linkAddress, profile]));
  return writes.map((write) => {
    const { next } = write;
    if (!undecidedCards.has(next)) return next;
    const profile = profilesByAddress.get(getLinkableAddress(next) ?? '');
    if (!profile || !canLink(next, profile)) return unlinkCard(next);
    return linkCard(protectUserEdits(write, profile), profile, transaction.getNow());
  });
}
