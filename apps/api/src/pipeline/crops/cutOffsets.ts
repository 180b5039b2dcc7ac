import { splitPersonName } from '@deckle/shared';
import { hasCjk } from '../fields/text/scripts';
import { findTerms, tagText } from '../fields/vocabulary/terms';

/** A character that an operator must read: a letter, a digit, or one that OCR could not read. */
export const CONTENT_CHARACTER = /[\p{L}\p{N}\uFFFD]\p{M}*/gu;

const INITIALS = /^(?:\p{Script=Latin}(?:[.-]+|$))+$/u;
const MIN_NUMBER_TAIL_LENGTH = 4;
/** How many digits past the middle a number may be cut, so that the cut falls between two printed groups. */
const MAX_NUMBER_IMBALANCE = 2;

function listContentOffsets(text: string): number[] {
  return [...text.matchAll(CONTENT_CHARACTER)].map(({ index }) => index);
}

/** Returns the offset of the second half of the letters and digits of `text`. */
function findMiddleOffset(text: string): number {
  const offsets = listContentOffsets(text);
  return offsets[Math.ceil(offsets.length / 2)] ?? text.length;
}

/** Returns the offset at which the first part of `name` ends. An honorific or an initial alone is not a part. */
export function findNameCut(name: string): number {
  const { prefix, suffix } = splitPersonName(name);
  const start = name.indexOf(prefix) + prefix.length;
  const bareName = name.slice(start, name.length - suffix.length);
  const words = [...bareName.matchAll(/[^\s・·,]+/g)];
  const isLetterSpaced = words.length > 2 && words.every(([word]) => [...word].length === 1);
  if (words.length > 1 && !isLetterSpaced) {
    const firstWordIndex = words.slice(0, -1).findIndex(([word]) => !INITIALS.test(word) && !word.endsWith('.'));
    return start + (words.at(firstWordIndex < 0 ? -1 : firstWordIndex + 1)?.index ?? 0);
  }
  const [familyName] = hasCjk(bareName)
    ? findTerms(tagText(bareName), 'japaneseFamilyNames', 'chineseFamilyNames')
    : [];
  if (familyName?.start === 0 && familyName.end < bareName.length) return start + familyName.end;
  const capitalOffset = bareName.search(/(?<=\p{Ll}{2})\p{Lu}/u);
  return start + (capitalOffset < 0 ? findMiddleOffset(bareName) : capitalOffset);
}

/** Returns the offset of the second half of a phone number. */
export function findNumberCut(number: string): number {
  // Unassigned text may still have its label.
  const offsets = listContentOffsets(number).filter((offset) => offset >= number.search(/\d/));
  const middle = offsets.length / 2;
  const lastIndex = Math.min(middle + MAX_NUMBER_IMBALANCE, offsets.length - MIN_NUMBER_TAIL_LENGTH);
  const groupOffset = offsets.find(
    (offset, index) => index >= Math.floor(middle) && index <= lastIndex && offsets[index - 1] !== offset - 1,
  );
  return groupOffset ?? offsets[Math.ceil(middle)] ?? number.length;
}

/** Returns the offset of the second word of an e-mail address's local part, or else of its second half. */
export function findMailboxCut(mailbox: string): number {
  const wordOffset = mailbox.search(/(?<=[\p{L}\p{N}][._+-]+)[\p{L}\p{N}]/u);
  return wordOffset < 0 ? findMiddleOffset(mailbox) : wordOffset;
}
