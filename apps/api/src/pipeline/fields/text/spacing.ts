import { getMedian } from './geometry';
import { hasCjk } from './scripts';
import { createSeparator, type SourceCharacter } from './segments';

/** Distances between character centres beyond which a gap separates columns, in multiples of the text size. */
const LATIN_COLUMN_PITCH = 1.6;
const CJK_COLUMN_PITCH = 2.4;
/** In letter-spaced text, a word gap is at least this multiple of the median distance between letters. */
const WORD_PITCH_RATIO = 1.35;
const COLUMN_PITCH_RATIO = 2.4;

function isLetterSpaced(text: string): boolean {
  const words = text.split(' ');
  return words.length >= 4 && words.filter((word) => /^\p{Script=Latin}$/u.test(word)).length >= 0.6 * words.length;
}

/** Trims and collapses white space, turns column gaps into tabs and removes the spaces inside letter-spaced words. */
export function restoreSpacing(characters: SourceCharacter[]): SourceCharacter[] {
  const printed = characters.filter((character) => character.text.trim() !== '');
  const line = printed[0]?.line;
  if (!line) return [];
  const pitches = printed.map((character, index) => character.center - (printed[index - 1] ?? character).center);
  const medianPitch = getMedian(pitches.slice(1));
  const minWordPitch = isLetterSpaced(line.text) ? WORD_PITCH_RATIO * medianPitch : undefined;

  return printed.flatMap((character, index) => {
    const previous = printed[index - 1];
    if (!previous) return [character];
    const pitch = character.center - previous.center;
    const space = characters
      .slice(previous.characterIndex + 1, character.characterIndex)
      .find(({ text }) => text !== '');
    if (minWordPitch !== undefined) {
      return pitch > minWordPitch ? [createSeparator(character, ' '), character] : [character];
    }
    const columnPitch = hasCjk(previous.text + character.text) ? CJK_COLUMN_PITCH : LATIN_COLUMN_PITCH;
    if (pitch > Math.max(columnPitch * character.textSize, COLUMN_PITCH_RATIO * medianPitch))
      return [createSeparator(character, '\t'), character];
    return space ? [{ ...space, text: ' ' }, character] : [character];
  });
}
