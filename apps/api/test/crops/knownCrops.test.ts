import { CARD_LANGUAGES, FIELD_KEYS, findAnswerError, normalizeAnswerText } from '@deckle/shared';
import { distance } from 'fastest-levenshtein';
import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { recognizeCrop } from '../../../../bench/review/auditCrops';
import { generateKnownText } from '../../src/pipeline/crops/known/generateKnownText';
import { renderKnownCrop } from '../../src/pipeline/crops/known/renderKnownCrop';
import { createOcrEngine } from '../../src/pipeline/ocr/createOcrEngine';

// A font configuration with no font directory stands for a production image.
const directory = await mkdtemp(join(tmpdir(), 'deckle-fonts-'));
process.env.FONTCONFIG_FILE = join(directory, 'fonts.conf');
await writeFile(process.env.FONTCONFIG_FILE, `<fontconfig><cachedir>${directory}</cachedir></fontconfig>`);
const engine = await createOcrEngine();
after(() => Promise.all([engine.close(), rm(directory, { recursive: true })]));

test('every field, language and partition has a known text that is a valid answer', () => {
  for (const fieldKey of FIELD_KEYS) {
    for (const text of CARD_LANGUAGES.flatMap((language) =>
      [1, 2, 3].map((partition) => generateKnownText(fieldKey, language, partition)),
    )) {
      assert.equal(findAnswerError(fieldKey, normalizeAnswerText(fieldKey, text)), undefined, text);
      assert.doesNotMatch(text, /[{}#]/);
    }
  }
});

for (const text of ['Hartwell & Kirkby Engineering', '株式会社山本電機 品質管理部']) {
  test(`renders "${text}" legibly with no system fonts`, async () => {
    const recognizedText = await recognizeCrop(engine, await renderKnownCrop(text));
    assert.ok(distance(text, recognizedText) <= 0.3 * text.length, recognizedText);
  });
}
