import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { alignText, listCharacterVariants } from '../../src/pipeline/ocr/recognition/compareReadings';
import { searchReadings } from '../../src/pipeline/ocr/recognition/searchReadings';

const CLASS_COUNT = 3;

/** Sums the probability of every path by the text that it collapses to. */
function enumerateReadings(frames: number[][]) {
  let paths = [{ path: '', probability: 1 }];
  for (const frame of frames) {
    paths = paths.flatMap(({ path, probability }) =>
      frame.map((share, index) => ({ path: path + String.fromCharCode(index), probability: probability * share })),
    );
  }
  const readings = new Map<string, number>();
  for (const { path, probability } of paths) {
    const classes = path.replace(/(.)\1+/g, '$1').replaceAll('\0', '');
    readings.set(classes, (readings.get(classes) ?? 0) + probability);
  }
  return readings;
}

test('beam search gives each reading the probability of all its paths', () => {
  const frame = fc
    .array(fc.integer({ min: 1, max: 50 }), { minLength: CLASS_COUNT, maxLength: CLASS_COUNT })
    .map((weights) => weights.map((weight) => weight / (weights[0] + weights[1] + weights[2])));
  const property = fc.property(fc.array(frame, { maxLength: 3 }), (frames) => {
    const expected = enumerateReadings(frames);
    const readings = searchReadings(Float32Array.from(frames.flat()), CLASS_COUNT);
    assert.equal(readings.length, expected.size);
    for (const { classes, probability } of readings) assert.ok(Math.abs(probability - expected.get(classes)!) < 1e-6);
  });
  fc.assert(property, { seed: 1 });
});

test('an alignment has one piece per reference character and loses nothing', () => {
  const createText = (minLength: number) => fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength });
  const property = fc.property(createText(1), createText(0), (reference, other) => {
    const pieces = alignText(reference, other);
    assert.equal(pieces.length, reference.length);
    assert.equal(pieces.join(''), other);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a substitution, a deletion and a missed character each lower the confidence of one character', () => {
  const readings = [
    { text: 'abcd', confidence: 0.5 },
    { text: 'xbcd', confidence: 0.25 },
    { text: 'abd', confidence: 0.125 },
    { text: 'abcde', confidence: 0.125 },
  ];
  const variants = listCharacterVariants('abcd', readings);
  assert.deepEqual(
    variants.map((items) => items.map(({ text, confidence }) => `${text}:${confidence}`).join(' ')),
    ['a:0.75 x:0.25', 'b:1', 'c:0.875 :0.125', 'd:0.875 de:0.125'],
  );
});
