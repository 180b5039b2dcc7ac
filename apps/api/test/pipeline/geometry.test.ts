import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  computeDistance,
  createHomography,
  createRectangle,
  estimateAspectRatio,
  invertHomography,
  mapQuad,
  projectQuad,
  rotatePoint,
} from '../../src/pipeline/image/geometry';
import { warpQuad } from '../../src/pipeline/image/raster';

const PHOTO_SIZE = { width: 1600, height: 1200 };

/** A card of 91 x 55 mm, tilted and turned, as a pinhole camera 200 mm away sees it. */
const photographedCard = fc
  .record({ tilt: fc.double({ min: -0.8, max: 0.8, noNaN: true }), turn: fc.double({ min: -3, max: 3, noNaN: true }) })
  .map(({ tilt, turn }) =>
    mapQuad(createRectangle(-45.5, -27.5, 45.5, 27.5), (corner) => {
      const [x, y] = rotatePoint(corner, turn);
      const scale = 2000 / (200 + y * Math.sin(tilt));
      return [800 + scale * x, 600 + scale * y * Math.cos(tilt)];
    }),
  );

test('the aspect ratio of a card is recovered under any perspective', () => {
  const property = fc.property(
    photographedCard,
    (quad) => Math.abs(estimateAspectRatio(quad, PHOTO_SIZE) - 91 / 55) < 1e-6,
  );
  fc.assert(property, { seed: 1 });
});

test('the inverse homography maps a quad to the unit square', () => {
  const unitSquare = createRectangle(0, 0, 1, 1);
  const property = fc.property(photographedCard, (quad) =>
    projectQuad(invertHomography(createHomography(quad)), quad).every(
      (corner, index) => computeDistance(corner, unitSquare[index]) < 1e-9,
    ),
  );
  fc.assert(property, { seed: 1 });
});

test('warping a whole number of pixels copies them without a shift', () => {
  const image = { data: Uint8Array.from({ length: 4 * 4 * 3 }, (_, index) => 5 * index), width: 4, height: 4 };
  const { data } = warpQuad(image, createRectangle(1, 2, 3, 3), { width: 2, height: 1 });
  assert.deepEqual(data, image.data.slice(27, 33));
});
