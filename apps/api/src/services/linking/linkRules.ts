import { foldCharacters, splitPersonName, type CardContent, type CardFields } from '@deckle/shared';
import type { StoredCard } from '../../models/storedCard';
import sharedMailboxWords from './sharedMailboxWords.json';

const SHARED_MAILBOX_WORDS = new Set(Object.values(sharedMailboxWords).flatMap((words) => words.split(' ')));

function foldLetters(text: string): string {
  return foldCharacters(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Tells whether `address`, in lower case, names a role (info@, sales-jp@) or the business itself (kite@kite.example). */
export function isSharedAddress(address: string): boolean {
  const [localPart = '', domain = ''] = address.split('@');
  const mailbox = localPart.replace(/\+.*/, '');
  return domain.startsWith(`${mailbox}.`) || mailbox.split(/\P{L}+/u).some((word) => SHARED_MAILBOX_WORDS.has(word));
}

/** Lists `name` as written and in both word orders, without titles, initials, spacing, case or accents. */
function listNameForms(name?: string): string[] {
  if (!name) return [];
  const { givenName, familyName } = splitPersonName(name);
  return [name, givenName + familyName, familyName + givenName].map(foldLetters).filter(Boolean);
}

/** A name that OCR probably missed may be anyone's. */
function namesAnotherPerson({ fields, fieldStates }: CardContent, profileFields: CardFields): boolean {
  if (!fields.fullName) return fieldStates.fullName !== undefined;
  const profileForms = [profileFields.fullName, profileFields.nameReading].flatMap(listNameForms);
  return !listNameForms(fields.fullName).some((form) => profileForms.includes(form));
}

/** Returns the address by which `card` may link, in lower case. A doubtful reading gives none. */
export function getLinkableAddress({ status, fields, fieldStates }: StoredCard): string | undefined {
  const isCertain = status !== 'processing' && fieldStates.email?.verification === 'verified';
  return isCertain ? fields.email?.toLowerCase() : undefined;
}

export function canLink(card: StoredCard, profile: { linkAddress: string | null; fields: CardFields }): boolean {
  const address = getLinkableAddress(card);
  if (!address || address !== profile.linkAddress) return false;
  return !isSharedAddress(address) || !namesAnotherPerson(card, profile.fields);
}

/** Tells whether `canLink` may answer differently for `next` than for `previous`. */
export function hasLinkInputChanged(previous: StoredCard, next: StoredCard): boolean {
  const address = getLinkableAddress(next);
  if (address !== getLinkableAddress(previous)) return true;
  const hasNameChanged =
    next.fields.fullName !== previous.fields.fullName || !next.fieldStates.fullName !== !previous.fieldStates.fullName;
  return hasNameChanged && address !== undefined && isSharedAddress(address);
}
