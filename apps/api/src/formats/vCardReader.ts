import type { CardFields } from '@deckle/shared';
import type { ContactRow } from './contact';
import { readVCardContact } from './vCardContact';
import { OversizedVCardError, parseVCardProperties } from './vCardProperties';

/** Matches BEGIN:VCARD on its own line, or where concatenated files left it after END:VCARD or a byte order mark. */
const VCARD_START = /(?<=^(?:END:VCARD)?\uFEFF?)BEGIN:VCARD[ \t]*$/im;
const VCARD_END = /^END:VCARD/im;

export function isVCardText(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

/** Returns the text after each BEGIN:VCARD, for at most `limit` vCards. */
export function splitVCards(text: string, limit: number): string[] {
  return text
    .trimStart()
    .split(VCARD_START, limit + 1)
    .slice(1);
}

/** Reads one element of `splitVCards`. `charset` applies to quoted-printable values that name none. */
export function readVCard(vCardText: string, row: number, charset: string): ContactRow {
  const endIndex = vCardText.search(VCARD_END);
  if (endIndex < 0) return { row, fault: 'truncated' };
  try {
    return { row, contact: readVCardContact(parseVCardProperties(vCardText.slice(0, endIndex), charset)) };
  } catch (error) {
    return { row, fault: error instanceof OversizedVCardError ? 'tooLong' : 'undecodable' };
  }
}

/** Returns the valid fields of the first vCard in `text`, or no fields if there is no readable vCard. */
export function readVCardFields(text: string): CardFields {
  const result = readVCard(splitVCards(text, 1)[0] ?? '', 1, 'utf-8');
  return 'contact' in result ? result.contact.fields : {};
}
