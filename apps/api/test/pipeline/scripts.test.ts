import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { decodePhoto } from '../../src/pipeline/image/raster';
import { createOcrEngine } from '../../src/pipeline/ocr/createOcrEngine';
import { FIXTURE_DIRECTORY, readCardPhoto } from './photos';

/** scripts.jpg has one line of text in each band of this height. */
const ROW_HEIGHT = 80;

const engine = await createOcrEngine();
after(() => engine.close());

async function recognizeLines(jpeg: Buffer) {
  return (await engine.recognizePage(await decodePhoto(jpeg, 1600))).lines;
}

const sheetLines = await recognizeLines(readFileSync(join(FIXTURE_DIRECTORY, 'scripts.jpg')));

function getRow(index: number) {
  return sheetLines.filter(({ box }) => Math.floor((box.top + box.height / 2) / ROW_HEIGHT) === index);
}

test('accents and word spaces are read, in letter-spaced text too', () => {
  assert.deepEqual(
    [0, 1, 2].flatMap(getRow).map(({ text }) => text),
    ['João Muñoz, Søren Bäcker, Hélène François', 'Łukasz Wiśniewski, Jiří Dvořák', 'NORTH HARBOUR STUDIO'],
  );
});

test('Korean, Russian and Thai get no confidence', () => {
  for (const rowIndex of [3, 4, 5]) {
    assert.notEqual(getRow(rowIndex).length, 0);
    for (const { text, confidence } of getRow(rowIndex)) assert.ok(confidence < 0.2, `${text}: ${confidence}`);
  }
});

test('a variant kanji is read right or with doubt, and furigana are read as one line', async () => {
  const lines = await recognizeLines(readFileSync(join(FIXTURE_DIRECTORY, 'variant-kanji.jpg')));
  const name = lines.reduce((tallest, line) => (line.box.height > tallest.box.height ? line : tallest));
  const characters = name.characters.filter(({ text }) => text !== ' ');
  assert.equal(characters.length, 4);
  for (const [index, expected] of [...'髙﨑𠮷徳'].entries()) {
    const { text, confidence } = characters[index];
    assert.ok(text === expected || confidence < 0.7, `${expected} was read as ${text} with confidence ${confidence}`);
  }
  assert.ok(lines.some(({ text }) => text.replaceAll(' ', '') === 'たかさきよしのり'));
});

test('a Chinese page keeps its simplified characters', async () => {
  const lines = await recognizeLines(readFileSync(join(FIXTURE_DIRECTORY, 'simplified-chinese.jpg')));
  assert.deepEqual(
    lines.map(({ text }) => text.replaceAll(' ', '')),
    ['广东华宇电子科技有限公司', '陈晓东', '营销部总经理'],
  );
});

test('the icons before phone numbers are read', async () => {
  const text = (await recognizeLines(readCardPhoto('english-dark'))).map((line) => line.text).join('\n');
  assert.match(text, /☎[^]*📱/u);
});
