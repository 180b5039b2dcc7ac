import { distance } from 'fastest-levenshtein';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { readLabelledCards } from '../../../../bench/recognition/scoreCards';
import { auditCrops } from '../../../../bench/review/auditCrops';
import { CARD_FIXTURE_DIRECTORY } from '../../../../dev/paths';
import { findSeam } from '../../src/pipeline/crops/findSeam';
import { extractLineImage, PAPER_LEVEL } from '../../src/pipeline/crops/lineImage';
import { digitizeCard } from '../../src/pipeline/digitizeCard';
import { createOcrEngine } from '../../src/pipeline/ocr/createOcrEngine';

const engine = await createOcrEngine();
after(() => engine.close());

function listChunkTypes(png) {
  const types = new Set();
  for (let offset = 8; offset < png.length; offset += png.readUInt32BE(offset) + 12)
    types.add(png.toString('latin1', offset + 4, offset + 8));
  return [...types];
}

for (const card of await readLabelledCards(CARD_FIXTURE_DIRECTORY)) {
  test(`OCR of the crops of ${card.id} finds their own text, no whole identifier and no other field`, async () => {
    const crops = await auditCrops(engine, card, await digitizeCard(engine, { front: await readFile(card.file) }));
    const legibleCrops = crops.filter(
      ({ text, recognizedText }) => distance(text, recognizedText) <= 0.3 * text.length,
    );
    assert.ok(
      crops.length >= 9 && legibleCrops.length >= crops.length / 2,
      `${legibleCrops.length} of ${crops.length} crops are legible`,
    );
    for (const { fileName, leakedFields, png } of crops) {
      assert.deepEqual(leakedFields, [], fileName);
      assert.deepEqual(listChunkTypes(png), ['IHDR', 'pHYs', 'IDAT', 'IEND']);
      assert.equal((await sharp(png).metadata()).channels, 1);
    }
  });
}

test('the audit reports a crop that shows a whole name', async () => {
  const [card] = await readLabelledCards(CARD_FIXTURE_DIRECTORY);
  const result = await digitizeCard(engine, { front: await readFile(card.file) });
  const [crop] = await auditCrops(engine, card, {
    ...result,
    fields: { title: result.fields.fullName },
    unassigned: [],
  });
  assert.deepEqual(crop.leakedFields, ['fullName']);
});

test('a seam passes between slanted strokes that no straight cut separates', () => {
  const box = { left: 0, top: 0, width: 40, height: 30 };
  const getGapColumn = (y) => 26 - Math.floor(y / 3);
  const pixels = Uint8ClampedArray.from({ length: box.width * box.height }, (_pixel, index) =>
    Math.abs((index % box.width) - getGapColumn(Math.floor(index / box.width))) <= 1 ? 255 : 0,
  );
  findSeam({ pixels, box }, { center: 20, radius: 12 }).forEach((column, y) =>
    assert.equal(pixels[y * box.width + column], 255),
  );
});

test('text becomes dark on white on light and on dark paper, also above a printed rule', () => {
  const [width, height] = [200, 60];
  const line = { box: { left: 0, top: 10, width, height: 40 }, isVertical: false };
  const isInk = (x, y) => y >= 57 || (y >= 10 && y < 50 && x % 10 === 0);
  for (const [paperLevel, inkLevel] of [
    [230, 40],
    [40, 230],
  ]) {
    const data = Uint8Array.from({ length: 3 * width * height }, (_level, offset) =>
      isInk(Math.floor(offset / 3) % width, Math.floor(offset / 3 / width)) ? inkLevel : paperLevel,
    );
    const { pixels } = extractLineImage({ data, width, height }, [line], line);
    assert.ok(pixels[30 * width + 50] < 50);
    assert.equal(pixels[30 * width + 55], PAPER_LEVEL);
  }
});
