import type { Store } from '../../db/store';
import { listSimilarCards } from '../../models/cards';
import { getLookupValues, type StoredCard } from '../../models/storedCard';

function hasVerifiedName(card: StoredCard): boolean {
  return card.fieldStates.fullName?.verification === 'verified';
}

/**
 * Returns another card of the book that seems to be the same person: one with the same name or, unless both names
 * are verified and differ, as on two cards that print a shared mailbox, one with the same e-mail address.
 */
export async function findDuplicateId(store: Store, card: StoredCard): Promise<string | null> {
  const { name } = getLookupValues(card.fields);
  const candidates = (await listSimilarCards(store, card)).filter((other) => other.duplicateOfId !== card.id);
  const duplicate =
    candidates.find((other) => name && getLookupValues(other.fields).name === name) ??
    candidates.find((other) => !hasVerifiedName(card) || !hasVerifiedName(other));
  return duplicate?.id ?? null;
}
