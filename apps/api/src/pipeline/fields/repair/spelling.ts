import { countMatches, foldText, hasCjk } from '../text/scripts';
import type { SourceCharacter } from '../text/segments';
import { tagText, type Term } from '../vocabulary/terms';
import { listReadings, rankReadings } from './readings';

/** Character sequences that are rare in print and common as misreadings, each with its log prior. */
const ODDITIES: Record<string, [weight: number, pattern: RegExp]> = {
  capitalInsideWord: [-2, /(?<!Ma?)\p{Ll}\p{Lu}/gu],
  smallLetterAmongCapitals: [-2.5, /\p{Lu}{2}\p{Ll}|(?<!\p{L})l\p{Lu}/gu],
  digitAmongLetters: [-2.5, /[A-Za-z][015][A-Za-z]|\b[01][a-z]{3}/g],
  letterAmongDigits: [-3, /(?<=[\d+][-.]?)[OoIlsÀ-ɏ]+(?!\p{L})|(?<!\p{L})[OoIlsÀ-ɏ]+(?=[-.]?\d)/gu],
  misplacedSmallKana: [
    -3,
    /(?<![きぎしじちにひびぴみり])[ゃゅょ]|(?<![キギシジチニヒビピミリテデフヴ])[ャュョ]|(?<![ウクシジチツテデトドフヴ])[ァィゥェォ]/g,
  ],
  spaceInEmailAddress: [-2, /[._]\w* (?=[\w.]*@)|@[\w.-]* [a-z]/g],
  rareAccent: [-1, /[āăēėīïľōūőűďť]/gi],
  loneKatakana: [-3, /(?<![ァ-ー])[エカタトニハロ](?![ァ-ー])|(?<![ぁ-ヶ])ー/g],
  kanjiAmongKatakana: [
    -3,
    /[ァ-ー][一二工力夕卜八口才千へべぺり-][ァ-ー]|[ァ-ヶ][一-](?![\p{L}\d])|(?<!\p{Script=Han})[二工力夕卜八口][ァ-ー]/gu,
  ],
  latinAmongCjk: [-2, /\p{Lo}[a-z]\p{Lo}/gu],
  strayPunctuation: [-1.5, /[\\^`{}<>=$"]|\p{L}[!?;]\p{L}/gu],
};

const LATIN_LETTER_WEIGHT = 0.4;
const MAX_LATIN_WORD_WEIGHT = 2.4;
const CJK_CHARACTER_WEIGHT = 1.3;
/** Share of the weight that a known word keeps when its accents differ from the vocabulary's. */
const ACCENT_MISMATCH_SHARE = 0.2;

/** Whether the vocabulary spells `word` with accents that it lacks. Unaccented terms have many accented forms. */
export function hasOtherAccents(word: string, term: Term): boolean {
  return foldText(term.text) !== term.text && !word.toLowerCase().endsWith(term.text);
}

function rateKnownWords(text: string): number {
  const weightsByStart = new Map<number, number>();
  for (const term of tagText(text).terms) {
    const word = text.slice(term.start, term.end).toLowerCase();
    const weight = hasCjk(word)
      ? CJK_CHARACTER_WEIGHT * (word.length - 0.5)
      : Math.min(MAX_LATIN_WORD_WEIGHT, LATIN_LETTER_WEIGHT * (term.text.length - 1)) *
        (hasOtherAccents(word, term) ? ACCENT_MISMATCH_SHARE : 1);
    weightsByStart.set(term.start, Math.max(weight, weightsByStart.get(term.start) ?? 0));
  }
  return [...weightsByStart.values()].reduce((sum, weight) => sum + weight, 0);
}

export function rateOddities(text: string): number {
  return Object.values(ODDITIES).reduce((sum, [weight, pattern]) => sum + weight * countMatches(text, pattern), 0);
}

/** Returns the log prior of `text` as text on a card, up to a constant. */
export function rateSpelling(text: string): number {
  return rateKnownWords(text) + rateOddities(text);
}

/** Returns the log prior of the accented letters of `text` on a card whose country uses `accents`. */
export function rateAccents(text: string, accents: string): number {
  const foreignLetters =
    text
      .toLowerCase()
      .match(/[à-öø-ɏ]/g)
      ?.filter((letter) => !accents.includes(letter)) ?? [];
  return foreignLetters.length * (accents === '' ? -0.7 : -3);
}

function chooseAlternative(character: SourceCharacter, choice: string | undefined): SourceCharacter {
  const { text, confidence, alternatives = [] } = character;
  const index = alternatives.findIndex((alternative) => alternative.text === choice);
  return index < 0
    ? character
    : { ...character, ...alternatives[index], alternatives: alternatives.with(index, { text, confidence }) };
}

/**
 * Swaps characters for their alternatives where that gives a more probable line, keeping every probability. A deleted
 * character would take its doubt with it, so only spaces in an e-mail address are deleted before assignment.
 */
export function correctSpelling(characters: SourceCharacter[]): SourceCharacter[] {
  const [best] = rankReadings(listReadings(characters), ({ text }) => rateSpelling(text));
  return characters.map((character, index) => {
    const choice = best?.choices[index];
    const isDeletable = character.text === ' ' && best?.text.includes('@');
    return choice?.trim() || isDeletable ? chooseAlternative(character, choice) : character;
  });
}
