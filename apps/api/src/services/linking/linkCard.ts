import {
  applyFieldChanges,
  FIELD_KEYS,
  hasNameOrCompany,
  overwriteFields,
  type CardContent,
  type CardFields,
  type HistoryEntry,
} from '@deckle/shared';
import { isDeepStrictEqual } from 'node:util';
import type { StoredProfile } from '../../models/profileCards';
import type { StoredCard } from '../../models/storedCard';
import { applyCardEvent } from '../cards/cardStatus';

type Replacement = Pick<HistoryEntry, 'reason' | 'replacedAt'>;

/** Bounds how far a member can grow the cards in other people's books. */
export const MAX_LINKED_HISTORY_PER_FIELD = 10;

/** Keeps, per field, the newest entries and the oldest one, which is the value that was scanned. */
function trimHistory(history: HistoryEntry[]): HistoryEntry[] {
  const excessEntries = FIELD_KEYS.flatMap((fieldKey) =>
    history
      .filter((entry) => entry.reason === 'linked' && entry.fieldKey === fieldKey)
      .slice(MAX_LINKED_HISTORY_PER_FIELD - 1, -1),
  );
  return history.filter((entry) => !excessEntries.includes(entry));
}

/** Moves each value that came from the profile, and that the profile no longer has, to the history. */
function clearRemovedFields(card: StoredCard, profileFields: CardFields, replacement: Replacement): StoredCard {
  const next = { ...card, fields: { ...card.fields }, fieldStates: { ...card.fieldStates } };
  for (const fieldKey of FIELD_KEYS) {
    const value = card.linkedFields?.[fieldKey];
    if (value === undefined || value !== card.fields[fieldKey] || fieldKey in profileFields) continue;
    delete next.fields[fieldKey];
    delete next.fieldStates[fieldKey];
    next.history = [{ fieldKey, value, ...replacement }, ...next.history];
  }
  return next;
}

/** Writes the values that the card has not received yet, so a viewer's edit lasts until the member changes that field. */
function writeChangedFields(card: StoredCard, profileFields: CardFields, replacement: Replacement): StoredCard {
  const receivedFields = hasNameOrCompany(card.fields) ? card.linkedFields : undefined;
  const changes: Pick<CardContent, 'fields' | 'fieldStates'> = { fields: {}, fieldStates: {} };
  for (const fieldKey of FIELD_KEYS) {
    const value = profileFields[fieldKey];
    if (value === undefined || value === receivedFields?.[fieldKey]) continue;
    changes.fields[fieldKey] = value;
    changes.fieldStates[fieldKey] = { source: 'linked', verification: 'verified' };
  }
  return overwriteFields(card, changes, replacement);
}

/** Returns `card` linked to `profile` and up to date with it. If it is both already, the same object is returned. */
export function linkCard(card: StoredCard, profile: StoredProfile, now: Date): StoredCard {
  // An address that the member has not verified is never passed on.
  const linkedFields = profile.linkAddress
    ? profile.fields
    : applyFieldChanges(profile.fields, { email: card.linkedFields?.email ?? null });
  if (card.linkedUserId === profile.userId && isDeepStrictEqual(card.linkedFields, linkedFields)) return card;
  const replacement = { reason: 'linked', replacedAt: now.toISOString() } as const;
  const next = writeChangedFields(clearRemovedFields(card, linkedFields, replacement), linkedFields, replacement);
  return applyCardEvent(
    { ...next, history: trimHistory(next.history), linkedUserId: profile.userId, linkedFields },
    { type: 'fieldsChanged' },
  );
}

/** The card keeps its values. If it is not linked, the same object is returned. */
export function unlinkCard(card: StoredCard): StoredCard {
  return card.linkedUserId ? { ...card, linkedUserId: null } : card;
}
