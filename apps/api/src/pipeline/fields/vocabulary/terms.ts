import { CJK_CLASS, foldText, ICON_CLASS, listMatches } from '../text/scripts';
import addresses from './addresses.json' with { type: 'json' };
import companies from './companies.json' with { type: 'json' };
import labels from './labels.json' with { type: 'json' };
import names from './names.json' with { type: 'json' };
import roles from './roles.json' with { type: 'json' };

/**
 * Each list maps a language to rows of comma-separated terms. `*term` also matches the end of a compound word, and
 * `term=reading` gives a romanisation. Matching ignores case, accents and punctuation.
 */
const TERM_LISTS = { ...addresses, ...companies, ...labels, ...names, ...roles };

export type TermCategory = keyof typeof TERM_LISTS;

/** A folded word, a number or one CJK character, with its offsets in the text. */
export interface Token {
  text: string;
  start: number;
  end: number;
}

/** An occurrence of a vocabulary term. `text` is its spelling in the vocabulary. */
export interface Term extends Token {
  category: TermCategory;
  reading?: string;
}

export interface TaggedText {
  text: string;
  tokens: Token[];
  terms: Term[];
}

type Entry = Omit<Term, 'start' | 'end'>;

const TOKEN = new RegExp(`\\([株有同]\\)|[${CJK_CLASS}${ICON_CLASS}、。&]|\\d+|(?:(?![${CJK_CLASS}])\\p{L})+`, 'gu');
const MIN_COMPOUND_PART_LENGTH = 3;

const entriesByKey = new Map<string, Entry[]>();
const keyPrefixes = new Set<string>();

function tokenizeText(text: string): Token[] {
  return listMatches(text, TOKEN).map(({ 0: word, index }) => ({
    text: foldText(word),
    start: index,
    end: index + word.length,
  }));
}

function indexTerm(category: TermCategory, definition: string): void {
  const [text = '', reading] = definition.replace('*', '').split('=');
  let key = '';
  for (const token of tokenizeText(text)) {
    keyPrefixes.add(key);
    key += ` ${token.text}`;
  }
  for (const entryKey of definition.startsWith('*') ? [key, `*${key.trim()}`] : [key]) {
    entriesByKey.set(entryKey, [...(entriesByKey.get(entryKey) ?? []), { category, text, reading }]);
  }
  if (reading) indexTerm('familyNames', reading);
}

function listTerms(category: TermCategory): string[] {
  return Object.values<string[]>(TERM_LISTS[category]).flatMap((rows) => rows.flatMap((row) => row.split(', ')));
}

for (const category of Object.keys(TERM_LISTS) as TermCategory[]) {
  for (const definition of listTerms(category)) indexTerm(category, definition);
}

function isInsideLongerTerm(term: Term, other: Term): boolean {
  return other.start <= term.start && term.end <= other.end && other.end - other.start > term.end - term.start;
}

/** Finds the vocabulary terms in `text`, except those inside a longer term: the 部 of 部長, the "co" of "co-founder". */
export function tagText(text: string): TaggedText {
  const tokens = tokenizeText(text);
  const terms: Term[] = [];
  const addTerms = (key: string, start: number, end: number): void => {
    for (const entry of entriesByKey.get(key) ?? []) terms.push({ ...entry, start, end });
  };
  tokens.forEach((first, firstIndex) => {
    let key = '';
    for (const last of tokens.slice(firstIndex)) {
      key += ` ${last.text}`;
      addTerms(key, first.start, last.end);
      if (!keyPrefixes.has(key)) break;
    }
    for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= first.text.length - MIN_COMPOUND_PART_LENGTH; offset++) {
      addTerms(`*${first.text.slice(offset)}`, first.start, first.end);
    }
  });
  return { text, tokens, terms: terms.filter((term) => !terms.some((other) => isInsideLongerTerm(term, other))) };
}

export function findTerms({ terms }: TaggedText, ...categories: TermCategory[]): Term[] {
  return terms.filter((term) => categories.includes(term.category));
}

export function hasTerm({ terms }: TaggedText, ...categories: TermCategory[]): boolean {
  return terms.some((term) => categories.includes(term.category));
}

export function startsWithTerm(tagged: TaggedText, ...categories: TermCategory[]): boolean {
  return findTerms(tagged, ...categories).some((term) => term.start === tagged.tokens[0]?.start);
}

export function endsWithTerm(tagged: TaggedText, ...categories: TermCategory[]): boolean {
  return findTerms(tagged, ...categories).some((term) => term.end === tagged.tokens.at(-1)?.end);
}

/** Returns the share of the tokens, from 0 to 1, that lie inside a term of one of `categories`. */
export function getCoverage(tagged: TaggedText, ...categories: TermCategory[]): number {
  const terms = findTerms(tagged, ...categories);
  const covered = tagged.tokens.filter(({ start, end }) =>
    terms.some((term) => term.start <= start && end <= term.end),
  );
  return covered.length / Math.max(1, tagged.tokens.length);
}
