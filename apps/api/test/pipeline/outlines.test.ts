import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { extractCardPhoto, findCardOutlines } from '../../src/pipeline/image/findCardOutlines';
import { computeCenter, containsPoint, createRectangle } from '../../src/pipeline/image/geometry';
import { chooseOutline } from '../../src/pipeline/image/outline/chooseOutline';
import { createCardOverlay, createPlainImage, FIXTURE_DIRECTORY, readCardPhoto } from './photos';

const CELL_SIZE = { width: 760, height: 540 };

async function photographDesk(tilts: number[], background: string) {
  const overlays = tilts.map(async (degrees, index) => ({
    input: await createCardOverlay(600, degrees, index % 3 === 1 ? 'japanese-scan' : undefined),
    left: 50 + CELL_SIZE.width * (index % 2),
    top: 60 - 20 * (index % 2) + CELL_SIZE.height * Math.floor(index / 2),
  }));
  return createPlainImage(2 * CELL_SIZE.width, 4 * CELL_SIZE.height, background)
    .composite(await Promise.all(overlays))
    .jpeg()
    .toBuffer();
}

for (const background of ['#5a4030', '#e6e4e0']) {
  test(`eight cards on a ${background} desk are found in reading order`, async () => {
    const { outlines } = await findCardOutlines(await photographDesk([0, 4, -6, 0, 2, -3, 7, 0], background));
    const cellIndexes = outlines
      .map(computeCenter)
      .map(([x, y]) => Math.floor(x / CELL_SIZE.width) + 2 * Math.floor(y / CELL_SIZE.height));
    assert.deepEqual(cellIndexes, [0, 1, 2, 3, 4, 5, 6, 7]);
  });
}

test('an extracted card has its own shape and shows no desk', async () => {
  const photo = await photographDesk([0, 8], 'black');
  const { outlines } = await findCardOutlines(photo);
  const card = await extractCardPhoto(photo, outlines[1]);
  const { width, height } = await sharp(card).metadata();
  assert.ok(Math.abs(width / height - 1400 / 846) < 0.03, `${width} x ${height}`);
  const topRow = await sharp(card)
    .extract({ left: width - 604, top: 4, width: 600, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(Math.min(...topRow) > 200);
});

test('a photo or scan of one card is never split', async () => {
  for (const fileName of readdirSync(join(FIXTURE_DIRECTORY, 'cards/images'))) {
    const { outlines } = await findCardOutlines(readCardPhoto(parse(fileName).name));
    assert.equal(outlines.length, fileName.includes('scan') ? 0 : 1, fileName);
  }
});

test('two card-shaped boxes printed on a scanned card are not taken for cards', async () => {
  const box = await sharp(await createCardOverlay(380))
    .negate({ alpha: false })
    .toBuffer();
  const scan = await sharp(readCardPhoto('japanese-scan'))
    .composite([30, 300].map((top) => ({ input: box, left: 990, top })))
    .jpeg()
    .toBuffer();
  assert.deepEqual((await findCardOutlines(scan)).outlines, []);
});

const candidate = { quad: createRectangle(200, 300, 1000, 780), support: 1, quality: 0.95, elongation: 1.67 };
const textOnCard = [400, 500, 600].map((top) => createRectangle(250, top, 800, top + 40));

test('the region that is read includes text on a band that blends into the desk', () => {
  const heading = createRectangle(250, 230, 700, 280);
  const outline = chooseOutline([candidate], [heading, ...textOnCard], { width: 1200, height: 900 });
  assert.deepEqual(outline?.corners, candidate.quad);
  assert.ok(heading.every((corner) => containsPoint(outline!.region, corner)));
});

test('a box on a scan is not the outline if there is text outside it', () => {
  const footer = createRectangle(250, 830, 700, 860);
  assert.equal(chooseOutline([candidate], [...textOnCard, footer], { width: 1500, height: 900 }), undefined);
});
