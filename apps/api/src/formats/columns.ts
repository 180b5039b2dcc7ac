import { foldCharacters, normalizeLineText } from '@deckle/shared';
import HEADER_VOCABULARY from './headerVocabulary.json';

type VocabularyRole = keyof typeof HEADER_VOCABULARY;
export type ColumnRole = VocabularyRole | 'label' | 'unknown';

export interface Column {
  index: number;
  header: string;
  role: ColumnRole;
  /** Shared by the columns of one value, such as "Phone 1 - Label" and "Phone 1 - Value". Otherwise empty. */
  group: string;
}

const MAX_HEADER_LENGTH = 200;
const NAME_ROLES: ColumnRole[] = ['fullName', 'familyName', 'givenName', 'company'];
/** Google Contacts' repeated columns. */
const NUMBERED_HEADER = /^((email|phone|website|address|customfield)\d+)(\D+)$/;
/** Outlook's address columns. */
const ADDRESS_HEADER = /^(?:business|work|mailing|(home|other))(.+)$/;
export const ADDRESS_ROLES: ColumnRole[] = ['address', 'street', 'city', 'region', 'postalCode', 'country'];

function normalizeHeader(header: string): string {
  return foldCharacters(header.slice(0, MAX_HEADER_LENGTH)).replace(/[^\p{L}\p{N}〒]/gu, '');
}

/** Where several columns have one role, the header listed first in the vocabulary fills the field. */
const VOCABULARY_ENTRIES = new Map(
  Object.entries(HEADER_VOCABULARY).flatMap(([role, headers]) =>
    headers.map((header, rank) => [normalizeHeader(header), { role: role as VocabularyRole, rank }] as const),
  ),
);

function findVocabularyEntry(key: string): { role: VocabularyRole; rank: number } | undefined {
  return VOCABULARY_ENTRIES.get(key) ?? VOCABULARY_ENTRIES.get(key.replace(/\d/g, ''));
}

export function classifyHeader(header: string): { role: ColumnRole; group: string; rank: number } {
  const key = normalizeHeader(header);
  const entry = findVocabularyEntry(key);
  if (entry) return { ...entry, group: '' };
  const [, numberedGroup, kind = '', part = ''] = NUMBERED_HEADER.exec(key) ?? [];
  if (numberedGroup) {
    const role = /^(?:label|type)$/.test(part) ? 'label' : findVocabularyEntry(part === 'value' ? kind : part)?.role;
    return { role: role ?? 'unknown', group: numberedGroup, rank: 0 };
  }
  const [, addressGroup = '', addressPart = ''] = ADDRESS_HEADER.exec(key) ?? [];
  const role = findVocabularyEntry(addressPart)?.role;
  if (role && ADDRESS_ROLES.includes(role)) return { role, group: addressGroup, rank: 0 };
  return { role: 'unknown', group: '', rank: 0 };
}

/** Classifies the cells of a header row. The result is ordered by preference, not by `index`. */
export function classifyColumns(headerCells: string[]): Column[] {
  // Beside "Job Title", as in Outlook, "Title" is the honorific.
  const hasJobTitle = headerCells.some((header) => /^(?:jobtitle|position)$/.test(normalizeHeader(header)));
  return headerCells
    .map((cell, index) => {
      const column = { index, header: normalizeLineText(cell.slice(0, MAX_HEADER_LENGTH)), ...classifyHeader(cell) };
      return hasJobTitle && normalizeHeader(cell) === 'title' ? { ...column, role: 'unknown' as const } : column;
    })
    .sort((first, second) => first.rank - second.rank);
}

/** Returns the number of different known columns in `cells`, or 0 if none is for a name or a company. */
export function scoreHeaderRow(cells: string[]): number {
  const roles = new Set(cells.filter(Boolean).map((cell) => classifyHeader(cell).role));
  roles.delete('unknown');
  return NAME_ROLES.some((role) => roles.has(role)) ? roles.size : 0;
}
