import type { OcrCharacter, OcrLine } from '../../types';
import { getRegionBox, isColumn } from '../detection/textRegion';
import { CJK_CHARACTER, HAN_PLACEHOLDER, UNREADABLE_CHARACTER } from './alphabet';
import { sumByText, type WeightedText } from './compareReadings';
import type { DecodedLine, Glyph } from './decodeLine';
import { WRITING_SYSTEMS, type HanCandidate, type WritingSystem } from './hanClassifier';

/** The frequency assumed for a character of another writing system. */
const FOREIGN_FREQUENCY = 2e-7;
/** Names use rare characters far more than running text does, so frequencies are flattened by this exponent. */
const FREQUENCY_EXPONENT = 0.7;
/**
 * How much the backbone's own output layer counts. It saw real photos and reads in context, but it lacks many Japanese
 * characters and turns traditional forms into simplified ones.
 */
const BACKBONE_WEIGHTS: Record<WritingSystem, number> = { japanese: 0.3, simplified: 1.2, traditional: 0.4 };
const BACKBONE_FLOOR = 0.01;
/** The log odds that each kana adds to Japanese. */
const KANA_EVIDENCE = 3;
const MIN_ALTERNATIVE_CONFIDENCE = 0.005;
const MAX_ALTERNATIVE_COUNT = 4;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}〒]/u;

function weighCandidates(
  candidates: HanCandidate[],
  writingSystem: WritingSystem,
  backboneWeight: number,
): WeightedText[] {
  return candidates.map(({ text, score, backboneProbability, frequencies }) => {
    const prior = (frequencies[writingSystem] + FOREIGN_FREQUENCY) ** FREQUENCY_EXPONENT;
    return { text, confidence: prior * Math.exp(score) * (backboneProbability + BACKBONE_FLOOR) ** backboneWeight };
  });
}

function sumConfidences(items: WeightedText[]): number {
  return items.reduce((sum, { confidence }) => sum + confidence, 0);
}

function chooseWritingSystem(glyphs: Glyph[]): WritingSystem {
  const rateGlyph = ({ text, hanCandidates }: Glyph, writingSystem: WritingSystem): number => {
    if (text === HAN_PLACEHOLDER) return Math.log(sumConfidences(weighCandidates(hanCandidates, writingSystem, 0)));
    return writingSystem === 'japanese' && KANA.test(text) ? KANA_EVIDENCE : 0;
  };
  const ratePage = (writingSystem: WritingSystem): number =>
    glyphs.reduce((sum, glyph) => sum + rateGlyph(glyph, writingSystem), 0);
  return WRITING_SYSTEMS.reduce((best, other) => (ratePage(other) > ratePage(best) ? other : best));
}

function resolveGlyph(glyph: Glyph, writingSystem: WritingSystem): OcrCharacter {
  const hanReadings = sumByText(weighCandidates(glyph.hanCandidates, writingSystem, BACKBONE_WEIGHTS[writingSystem]));
  const hanTotal = sumConfidences(hanReadings);
  const variants = sumByText(
    glyph.variants.flatMap((variant) =>
      variant.text === HAN_PLACEHOLDER
        ? hanReadings.map(({ text, confidence }) => ({
            text,
            confidence: (variant.confidence * confidence) / hanTotal,
          }))
        : { ...variant, text: variant.text.replaceAll(HAN_PLACEHOLDER, hanReadings[0]?.text ?? UNREADABLE_CHARACTER) },
    ),
  );
  const text = glyph.text === HAN_PLACEHOLDER ? hanReadings[0]!.text : glyph.text;
  const confidence =
    text === UNREADABLE_CHARACTER ? 0 : (variants.find((variant) => variant.text === text)?.confidence ?? 0);
  const alternatives = variants
    .filter((variant) => variant.text !== text && variant.confidence >= MIN_ALTERNATIVE_CONFIDENCE)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  return {
    text,
    confidence: Math.min(1, confidence),
    center: glyph.center,
    ...(alternatives.length > 0 && { alternatives }),
  };
}

function restoreKatakanaDot(character: OcrCharacter, index: number, characters: OcrCharacter[]): OcrCharacter {
  const isBesideCjk = [characters[index - 1], characters[index + 1]].some((neighbor) =>
    CJK_CHARACTER.test(neighbor?.text ?? ''),
  );
  return character.text === '·' && isBesideCjk ? { ...character, text: '・' } : character;
}

function listAlternativeTexts(characters: OcrCharacter[]): string[] {
  const texts = characters.map(({ text }) => text);
  const lineVariants = characters.flatMap(({ alternatives = [] }, index) =>
    alternatives.map(({ text, confidence }) => ({ text: texts.with(index, text).join(''), confidence })),
  );
  return sumByText(lineVariants)
    .filter(({ confidence }) => confidence > 0.1)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ text }) => text);
}

/** Finishes the lines of one page. Whether it is Japanese or Chinese decides between similar Han characters. */
export function resolveLines(lines: DecodedLine[]): OcrLine[] {
  const writingSystem = chooseWritingSystem(lines.flatMap(({ glyphs }) => glyphs));
  return lines.flatMap(({ region, glyphs }) => {
    const isInked = ({ text }: Glyph): boolean => text !== ' ';
    if (!glyphs.some(isInked)) return [];
    const characters = glyphs
      .slice(glyphs.findIndex(isInked), glyphs.findLastIndex(isInked) + 1)
      .map((glyph) => resolveGlyph(glyph, writingSystem))
      .map(restoreKatakanaDot);
    return {
      text: characters.map(({ text }) => text).join(''),
      characters,
      confidence: characters.reduce((product, { confidence }) => product * confidence, 1),
      box: getRegionBox(region),
      isVertical: isColumn(region),
      alternativeTexts: listAlternativeTexts(characters),
    };
  });
}
