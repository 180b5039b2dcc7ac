import { countMatches } from '../text/scripts';
import { findTerms, hasTerm, startsWithTerm, tagText, type TaggedText } from '../vocabulary/terms';
import type { Candidate } from './candidates';

const SENTENCE_CASE = /^\p{Lu}\S*(?: \p{Ll}\S*){2,}$/gu;
const SENTENCE_PUNCTUATION = /[!?。…]|\p{Ll}{5}\.$|^["“「]/gu;
const JAPANESE_PARTICLE = /(?<=[\p{sc=Han}\p{sc=Katakana}ー])[のとがにはでも](?=[\p{sc=Han}\p{sc=Katakana}])/gu;
const HANDLE_OR_URL = /@|www|^[a-z]+[._][a-z]+$/;
const TIME_OF_DAY = /\b\d\d?(?::\d\d|[ap]m)\b/;
const COMMON_NOUN_ENDING =
  /\p{L}{3}(?:tions?|ments?|ics|als|ware|works|ology|ities|ity|ives?|ures?|ices|ção|ções|ción|agem|dade)(?!\p{L})/iu;
const LIST_SEPARATOR = /(?<=\p{L})(?: ?[•·*、] ?| [/|\p{Pd}] |, )(?=\p{L})/u;

/** Returns how much the text reads like a sentence or slogan, from 0 to 1. */
export function measureProse(tagged: TaggedText): number {
  const cueCount = [SENTENCE_CASE, SENTENCE_PUNCTUATION, JAPANESE_PARTICLE].reduce(
    (sum, pattern) => sum + countMatches(tagged.text, pattern),
    findTerms(tagged, 'sloganWords').length,
  );
  return Math.min(1, cueCount / 2);
}

/** Whether the text is a certification, opening hours, a social handle or a phone extension. */
export function isNotice(tagged: TaggedText): boolean {
  const isExtension = startsWithTerm(tagged, 'extension') && /^\D{1,11}\d+\)?$/.test(tagged.text);
  return (
    isExtension ||
    hasTerm(tagged, 'noticeWords', 'socialNetworks') ||
    [HANDLE_OR_URL, TIME_OF_DAY].some((pattern) => pattern.test(tagged.text))
  );
}

/** Whether a word has an ending that is common in English and Romance nouns and rare in names. */
export function hasCommonNounEnding({ text }: TaggedText): boolean {
  return COMMON_NOUN_ENDING.test(text);
}

/** Whether the text comes from a row such as "Gates · Railings · Stairs", which lists products or services. */
export function isListItem({ phrases }: Candidate): boolean {
  return phrases.some(({ row }) => {
    const [firstItem = '', ...otherItems] = row.text.split(LIST_SEPARATOR);
    return (
      otherItems.length >= 2 &&
      !hasTerm(tagText(firstItem), 'titles', 'givenNames') &&
      !hasTerm(tagText(row.text), 'postNominals', 'legalForms', 'departmentUnits')
    );
  });
}
