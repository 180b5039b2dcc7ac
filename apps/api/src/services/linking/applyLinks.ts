import type { Store } from '../../db/store';
import { lockLinkableProfiles } from '../../models/profileCards';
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
  const isProfileUpdate = next.linkedFields !== previous.linkedFields;
  return !isProfileUpdate && hasLinkInputChanged(previous, next);
}

/** Returns the `next` of each write, linked or unlinked as its e-mail address and name require, in at most one query. */
export async function applyLinks(transaction: Store, writes: PendingWrite[]): Promise<StoredCard[]> {
  const undecidedCards = new Set(writes.filter(needsLinkDecision).map(({ next }) => next));
  const addresses = new Set([...undecidedCards].flatMap((card) => getLinkableAddress(card) ?? []));
  const profiles = await lockLinkableProfiles(transaction, [...addresses]);
  const profilesByAddress = new Map(profiles.map((profile) => [profile.linkAddress, profile]));
  return writes.map(({ next }) => {
    if (!undecidedCards.has(next)) return next;
    const profile = profilesByAddress.get(getLinkableAddress(next) ?? '');
    return profile && canLink(next, profile) ? linkCard(next, profile, transaction.getNow()) : unlinkCard(next);
  });
}
