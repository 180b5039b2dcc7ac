import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { readLabelledCards, scoreCard, summarizeScores } from '../../../../bench/recognition/scoreCards';
import { digitizeCard } from '../../src/pipeline/digitizeCard';
import { getFieldValues } from '../../src/pipeline/getFieldValues';
import { computeDistance } from '../../src/pipeline/image/geometry';
import { normalizePhoto } from '../../src/pipeline/image/normalizePhoto';
import { createOcrEngine } from '../../src/pipeline/ocr/createOcrEngine';
import { createCardOverlay, createPlainImage, FIXTURE_DIRECTORY, readCardPhoto } from './photos';

const engine = await createOcrEngine();
after(() => engine.close());

async function digitizePhoto(photo: Buffer) {
  return digitizeCard(engine, { front: await normalizePhoto(photo) });
}

test('the fixture cards keep their accuracy floor and their corners', async () => {
  const scores = [];
  for (const card of await readLabelledCards(join(FIXTURE_DIRECTORY, 'cards'))) {
    const result = await digitizePhoto(readFileSync(card.file));
    scores.push(...scoreCard(card, { fields: getFieldValues(result), reviewFields: result.reviewFields }));
    const { corners } = result.sides[0];
    if (!card.corners) assert.equal(corners, null, card.id);
    else
      assert.ok(
        card.corners.every((corner, index) => computeDistance(corner, corners![index]) < 12),
        card.id,
      );
  }
  const { fieldAccuracy, silentErrorRate, reviewRate } = summarizeScores(scores);
  const errors = JSON.stringify(scores.filter(({ isCorrect }) => !isCorrect));
  assert.ok(fieldAccuracy >= 94, `fieldAccuracy ${fieldAccuracy}: ${errors}`);
  assert.ok(silentErrorRate <= 2, `silentErrorRate ${silentErrorRate}: ${errors}`);
  assert.ok(reviewRate <= 30, `reviewRate ${reviewRate}`);
});

test('a card is read at any angle on a desk, and its image is upright', async () => {
  for (const degrees of [40, 172, 285]) {
    const desk = createPlainImage(1400, 1400, '#48525c').composite([{ input: await createCardOverlay(1000, degrees) }]);
    const { fields, sides } = await digitizePhoto(await desk.jpeg().toBuffer());
    assert.equal(fields.email?.value, 'owaters@quillonbaylegal.co.uk', `${degrees} degrees`);
    assert.ok(sides[0].width > sides[0].height);
  }
});

test('a tilted card with no visible outline is read', async () => {
  const photo = sharp(await createCardOverlay(1100, 20)).flatten({ background: '#fbf8ee' });
  const { fields } = await digitizePhoto(await photo.jpeg().toBuffer());
  assert.deepEqual([fields.fullName?.value, fields.company?.value], ['Ora Waters', 'Quillon Bay Legal LLP']);
});

test('a vertical Japanese card on its side is turned upright', async () => {
  const { fields, sides } = await digitizePhoto(await sharp(readCardPhoto('japanese-vertical')).rotate(270).toBuffer());
  assert.equal(fields.fullName?.value.replace(' ', ''), '篠原さくら');
  assert.ok(sides[0].height > sides[0].width);
});

test('the characters of a line lie in its box in reading order', async () => {
  const { sides } = await digitizePhoto(readCardPhoto('japanese-vertical'));
  assert.deepEqual(new Set(sides[0].lines.map(({ isVertical }) => isVertical)), new Set([true, false]));
  for (const { text, characters, box, isVertical } of sides[0].lines) {
    const [start, length, thickness] = isVertical
      ? [box.top, box.height, box.width]
      : [box.left, box.width, box.height];
    const positions = [
      start - thickness / 2,
      ...characters.map(({ center }) => center),
      start + length + thickness / 2,
    ];
    assert.deepEqual(
      positions,
      positions.toSorted((first, second) => first - second),
      text,
    );
  }
});

test('a QR code on the back is decoded', async () => {
  const payload = 'MECARD:N:髙橋,翔平;URL:https://crestleaf.example;;';
  const code = await QRCode.toBuffer(payload, { width: 260 });
  const back = await createPlainImage(1050, 600, 'white')
    .composite([{ input: code }])
    .jpeg()
    .toBuffer();
  const { sides } = await digitizeCard(engine, { front: readCardPhoto('japanese-scan'), back });
  assert.deepEqual(
    sides.map(({ side, qrTexts }) => [side, qrTexts]),
    [
      ['front', []],
      ['back', [payload]],
    ],
  );
});

test('a photo of any shape with no text gives no lines and no fields', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const images = [
    ...[
      [1, 1],
      [3000, 2],
      [2, 3000],
      [800, 600],
    ].map(([width, height]) => createPlainImage(width, height, '#876')),
    sharp({ create: { width: 800, height: 600, channels: 3, background: 'black', noise } }),
  ];
  for (const image of images) {
    const { fields, sides } = await digitizePhoto(await image.png().toBuffer());
    assert.deepEqual([fields, sides[0].lines], [{}, []]);
  }
});
