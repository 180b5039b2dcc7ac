import type { CardFields } from '../cards/fields';
import { splitNameReading, splitPersonName } from './personName';

export const VCARD_MEDIA_TYPE = 'text/vcard';
export const VCARD_CONTENT_TYPE = `${VCARD_MEDIA_TYPE}; charset=utf-8`;

/** The extension property that holds one entry of a card's `unassignedText`. */
export const VCARD_UNASSIGNED_PROPERTY = 'X-DECKLE-TEXT';

const MAX_LINE_BYTES = 75;
const MAX_FILE_STEM_LENGTH = 60;

export interface VCardContact {
  /** Address books update the contact that has this UID instead of adding another. */
  uid: string;
  fields: CardFields;
  unassignedText?: string[];
  note?: string;
}

function escapeText(text = ''): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function countUtf8Bytes(character: string): number {
  if (character.length === 2) return 4;
  if (character < '\u0080') return 1;
  return character < '\u0800' ? 2 : 3;
}

/** Folds `line` at `MAX_LINE_BYTES` octets, between code points. */
function foldLine(line: string): string {
  if (line.length * 3 <= MAX_LINE_BYTES) return line;
  let foldedLine = '';
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = countUtf8Bytes(character);
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      lineBytes = 1;
    }
    foldedLine += character;
    lineBytes += characterBytes;
  }
  return foldedLine;
}

/** Returns one vCard 3.0, with the phonetic extensions that iOS, Android and Google Contacts read. */
export function createVCard({ uid, fields, unassignedText = [], note }: VCardContact): string {
  const name = splitPersonName(fields.fullName);
  const reading = splitNameReading(fields);
  const properties: [name: string, value: string | undefined][] = [
    ['BEGIN', 'VCARD'],
    ['VERSION', '3.0'],
    ['UID', escapeText(uid)],
    ['N', [name.familyName, name.givenName, name.middleName, name.prefix, name.suffix].map(escapeText).join(';')],
    ['FN', escapeText(fields.fullName || fields.company)],
    ['X-PHONETIC-LAST-NAME', escapeText(reading.familyName)],
    ['X-PHONETIC-FIRST-NAME', escapeText(reading.givenName)],
    ['SORT-STRING', escapeText(fields.nameReading)],
    ['ORG', escapeText(fields.company) + (fields.department ? `;${escapeText(fields.department)}` : '')],
    ['X-PHONETIC-ORG', escapeText(fields.companyReading)],
    ['X-ABShowAs', fields.fullName ? '' : 'COMPANY'],
    ['TITLE', escapeText(fields.title)],
    ['TEL;TYPE=WORK,VOICE', escapeText(fields.phone)],
    ['TEL;TYPE=CELL,VOICE', escapeText(fields.mobile)],
    ['TEL;TYPE=WORK,FAX', escapeText(fields.fax)],
    ['EMAIL;TYPE=INTERNET,WORK', escapeText(fields.email)],
    ['ADR;TYPE=WORK', fields.address && `;;${escapeText(fields.address)};;;;`],
    // A URI value has no backslash escapes.
    ['URL;TYPE=WORK', fields.website?.replace(/\s/g, encodeURIComponent)],
    ...unassignedText.map((text): [string, string] => [VCARD_UNASSIGNED_PROPERTY, escapeText(text)]),
    ['NOTE', escapeText(note)],
    ['END', 'VCARD'],
  ];
  return properties
    .filter(([propertyName, value]) => value || propertyName === 'FN')
    .map(([propertyName, value]) => `${foldLine(`${propertyName}:${value}`)}\r\n`)
    .join('');
}

/** Returns the card's name or company as a `.vcf` file name that every file system accepts. */
export function createVCardFileName(fields: CardFields): string {
  const characters = [...(fields.fullName || fields.company || '').replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ')];
  return `${characters.slice(0, MAX_FILE_STEM_LENGTH).join('').trim() || 'contact'}.vcf`;
}
