// Renders random lines of card text and stores their backbone features and labels. See docs/recognition.md.
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ALPHABET, findClassIndex, UNREADABLE_CHARACTER } from '../apps/api/src/pipeline/ocr/recognition/alphabet';
import { loadBackbone } from '../apps/api/src/pipeline/ocr/recognition/backbone';
import { normalizeStrip } from '../apps/api/src/pipeline/ocr/recognition/lineStrip';
import { createCoverageTextGenerator, createJapaneseTextGenerator, drawChineseText, drawVariantKanji } from './cjkText';
import { drawFont, listFonts, listIcons, registerFont } from './fonts';
import { listHanCharacters, readJapaneseNouns, type HanCharacter } from './hanCharacters';
import { drawContactText, drawLatinText, drawUnreadableText } from './latinText';
import { photographLine } from './photographLine';
import { drawBoolean, drawItem, drawWeighted, seedRandom } from './random';
import { renderLine, type LineSpecification } from './renderLine';

const MAX_TEXT_LENGTH = 56;

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '0' },
    'han-only': { type: 'boolean', default: false },
    'frame-count': { type: 'string', default: '200000' },
    'share-directory': { type: 'string', default: '/usr/share' },
    'output-directory': { type: 'string', default: '.data/training' },
  },
});
seedRandom(Number(options.seed));

const backbone = await loadBackbone();
const fonts = listFonts(options['share-directory']);
const cjkFonts = fonts.filter(({ isCjk }) => isCjk);
const icons = listIcons();
const contactIcons = icons.filter(({ label }) => label);
const nouns = readJapaneseNouns(options['share-directory']);
const hanCharacters = listHanCharacters(options['share-directory'], nouns, backbone.dictionary);
const drawJapaneseText = createJapaneseTextGenerator(nouns);
const drawKanjiText = createHanTextGenerator(({ japanese }) => japanese > 0);
const drawCommonKanjiText = createHanTextGenerator(({ japanese }) => japanese > 30);
const drawHanziText = createHanTextGenerator(({ japanese }) => japanese === 0);

function createHanTextGenerator(isIncluded: (character: HanCharacter) => boolean): () => string {
  return createCoverageTextGenerator(hanCharacters.filter(isIncluded).map(({ character }) => character));
}

/** Each of the 7,500 Han classes needs more examples than ordinary lines give it. */
function drawHanLine(): LineSpecification | undefined {
  const isJapanese = drawBoolean(0.65);
  const drawJapanese = (): string => (drawBoolean(0.2) ? drawVariantKanji() : drawKanjiText() + drawCommonKanjiText());
  const text = isJapanese ? drawJapanese() : drawHanziText() + drawHanziText();
  const font = drawFont(cjkFonts, text);
  const isVertical = isJapanese && drawBoolean(0.3);
  return font && { text, prefix: '', fontName: registerFont(font.path), isVertical, isUpsideDown: false };
}

function drawLine(): LineSpecification | undefined {
  const isColumn = drawBoolean(0.25);
  const [fullText, candidateFonts, isVertical] = drawWeighted<[string, typeof fonts, boolean]>([
    [40, () => [drawLatinText(), fonts, false]],
    [3, () => [drawContactText(), cjkFonts, false]],
    [34, () => [drawJapaneseText(isColumn), cjkFonts, isColumn]],
    [2, () => [drawKanjiText(), cjkFonts, isColumn]],
    [3, () => [drawCommonKanjiText(), cjkFonts, isColumn]],
    [2, () => [drawHanziText(), cjkFonts, false]],
    [2, () => [drawChineseText(), cjkFonts, false]],
    [3, () => [drawUnreadableText(), fonts, false]],
    [2, () => ['', cjkFonts, false]],
  ]);
  const text = [...fullText.normalize('NFC')].slice(0, MAX_TEXT_LENGTH).join('').trim();
  const hasIcon = !text || (!isVertical && drawBoolean(/[\d@]|www/.test(text) ? 0.25 : 0.04));
  const icon = hasIcon ? drawItem(drawBoolean(0.75) ? contactIcons : icons) : undefined;
  const isUpsideDown = text !== '' && drawBoolean(isVertical ? 0.06 : 0.025);
  const prefix = icon && /^[ -~]{1,26}$/.test(text) && drawBoolean(0.25) ? drawContactText().slice(-12).trim() : '';
  const font = drawFont(candidateFonts, prefix + text);
  return font && { text, prefix, fontName: registerFont(font.path), isVertical, isUpsideDown, icon };
}

function createLabel({ text, icon, prefix }: LineSpecification): string {
  return [...`${prefix} ${icon?.label ?? ''} ${text}`.replace(/\s+/g, ' ').trim()]
    .map((character) => (findClassIndex(character) === undefined ? UNREADABLE_CHARACTER : character))
    .join('')
    .replace(/\ufffd+/g, UNREADABLE_CHARACTER);
}

function convertToBfloat16(values: Float32Array): Buffer {
  return Buffer.from(new Uint16Array(new Uint32Array(values.buffer).map((bits) => (bits + 0x8000) >>> 16)).buffer);
}

const shardPath = join(options['output-directory'], `${options['han-only'] ? 'han' : 'shard'}-${options.seed}`);
mkdirSync(options['output-directory'], { recursive: true });
writeFileSync(`${shardPath}.bin`, '');
const lines = [];
for (let firstFrame = 0; firstFrame < Number(options['frame-count']);) {
  const line = options['han-only'] ? drawHanLine() : drawLine();
  const mask = line && renderLine(line);
  if (!line || !mask) continue;
  const strip = normalizeStrip(await photographLine(mask, /\p{sc=Han}/u.test(line.text) ? 0.38 : 0.28));
  const { features, frameCount } = await backbone.encodeStrip(strip);
  appendFileSync(`${shardPath}.bin`, convertToBfloat16(features));
  const text = createLabel(line);
  const quarterTurnCount = Number(line.isVertical) + 2 * Number(line.isUpsideDown);
  lines.push({ text, classes: [...text].map(findClassIndex), quarterTurnCount, firstFrame, frameCount });
  firstFrame += frameCount;
}
writeFileSync(`${shardPath}.json`, JSON.stringify(lines));
writeFileSync(join(options['output-directory'], 'classes.json'), JSON.stringify({ alphabet: ALPHABET, hanCharacters }));
