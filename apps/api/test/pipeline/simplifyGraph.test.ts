import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createModel, loadModel, readPaddleGraph } from '../../src/pipeline/ocr/models/loadModel';
import { BACKBONE_OUTPUT, DETECTOR_OUTPUT, MODEL_FILES } from '../../src/pipeline/ocr/models/modelFiles';
import { readCardPhoto } from './photos';

const cases = [
  { name: 'detector', path: MODEL_FILES.detector, outputName: DETECTOR_OUTPUT, height: 64 },
  { name: 'backbone', path: MODEL_FILES.backbone, outputName: BACKBONE_OUTPUT, height: 48 },
];

for (const { name, path, outputName, height } of cases) {
  test(`the simplified ${name} computes what the original does`, async () => {
    const width = 320;
    const plane = await sharp(readCardPhoto('japanese-scan'))
      .extract({ left: 450, top: 310, width: 900, height: 160 })
      .resize(width, height, { fit: 'fill' })
      .extractChannel('green')
      .raw()
      .toBuffer();
    const input = Float32Array.from([...plane, ...plane, ...plane], (level) => level / 127.5 - 1);
    const graph = await readPaddleGraph(path);
    assert.equal(graph.findNodes('Clip').length, 0);

    const models = [await loadModel(path), await createModel(graph.encode([outputName]))];
    const [expected, actual] = await Promise.all(
      models.map(async (model) => (await model.run(input, [1, 3, height, width]))[outputName].data),
    );
    assert.ok(expected.some((probability) => probability > 0.9));
    assert.ok(expected.every((probability, index) => Math.abs(probability - actual[index]) < 0.002));
  });
}
