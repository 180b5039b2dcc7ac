import fc from 'fast-check';
import { getOutlineCrop, getPreviewCrop, rescaleOutline } from '../../src/lib/cropGeometry';

const sizeArbitrary = fc.record({
  width: fc.integer({ min: 200, max: 8000 }),
  height: fc.integer({ min: 200, max: 8000 }),
});
const fractionArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

function expectInside(crop, photo) {
  expect(Object.values(crop).every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
  expect(crop.originX + crop.width).toBeLessThanOrEqual(photo.width);
  expect(crop.originY + crop.height).toBeLessThanOrEqual(photo.height);
}

test('the crop keeps everything that the preview showed, so a card that overhangs the guide stays whole', () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (photo, preview) => {
      const crop = getPreviewCrop(photo, preview);
      const previewScale = Math.max(preview.width / photo.width, preview.height / photo.height);
      expectInside(crop, photo);
      for (const [origin, side] of [
        ['originX', 'width'],
        ['originY', 'height'],
      ]) {
        const hiddenLength = Math.round((photo[side] - preview[side] / previewScale) / 2);
        expect(crop[origin]).toBeLessThanOrEqual(hiddenLength);
        expect(crop[origin] + crop[side]).toBeGreaterThanOrEqual(photo[side] - hiddenLength);
      }
    }),
    { seed: 2 },
  );
});

test('a rescaled outline lies in its crop and marks the same pixels', () => {
  const pointArbitrary = fc.tuple(fractionArbitrary, fractionArbitrary);
  fc.assert(
    fc.property(
      sizeArbitrary,
      fc.uniqueArray(pointArbitrary, { minLength: 4, maxLength: 4, selector: String }),
      (photo, outline) => {
        const crop = getOutlineCrop(photo, outline);
        expectInside(crop, photo);
        rescaleOutline(outline, photo, crop).forEach(([x, y], index) => {
          expect([x, y].every((value) => value >= 0 && value <= 1)).toBe(true);
          expect(crop.originX + x * crop.width).toBeCloseTo(outline[index][0] * photo.width);
          expect(crop.originY + y * crop.height).toBeCloseTo(outline[index][1] * photo.height);
        });
      },
    ),
    { seed: 8 },
  );
});
