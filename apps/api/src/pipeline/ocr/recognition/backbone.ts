import { readFile } from 'node:fs/promises';
import { createModel, readPaddleGraph } from '../models/loadModel';
import { BACKBONE_FEATURE_MAPS, BACKBONE_OUTPUT, MODEL_FILES } from '../models/modelFiles';
import type { OnnxGraph } from '../models/onnxGraph';
import { BACKBONE_CLASS_COUNT, findClassIndex } from './alphabet';
import { FRAME_WIDTH, STRIP_HEIGHT, type LineStrip } from './lineStrip';

const FEATURE_MAP_CHANNEL_COUNT = 1200;
const MIN_PROBABILITY = 1e-5;

/** The channels of the feature maps, then the log probabilities of the first `BACKBONE_CLASS_COUNT` classes. */
export const FEATURE_COUNT = FEATURE_MAP_CHANNEL_COUNT + BACKBONE_CLASS_COUNT;

export interface EncodedStrip {
  frameCount: number;
  /** `frameCount` rows of `FEATURE_COUNT` values. */
  features: Float32Array;
  /** `frameCount` rows with one probability per entry of `Backbone.dictionary`. */
  dictionaryProbabilities: Float32Array;
}

/** The PP-OCRv4 recogniser, used as a frozen feature extractor. */
export interface Backbone {
  dictionary: string[];
  encodeStrip(strip: LineStrip): Promise<EncodedStrip>;
  close(): Promise<void>;
}

/** Adds an output with one row per frame, which holds the frame's mean of every channel of the feature maps. */
function appendFeatureOutput(graph: OnnxGraph): string {
  const pooledNames = BACKBONE_FEATURE_MAPS.map(({ name, frameShape }) =>
    graph.appendNode('AveragePool', [name], { kernel_shape: frameShape, strides: frameShape }),
  );
  return graph.appendNode('Transpose', [graph.appendNode('Concat', pooledNames, { axis: 1 })], { perm: [0, 2, 3, 1] });
}

function writeClassLogProbabilities(probabilities: Float32Array, classes: Uint8Array, features: Float32Array): void {
  for (let frame = 0; frame < features.length / FEATURE_COUNT; frame++) {
    const sums = new Float64Array(BACKBONE_CLASS_COUNT + 1).fill(MIN_PROBABILITY);
    for (let entry = 0, offset = frame * classes.length; entry < classes.length; entry++, offset++) {
      if (probabilities[offset]! > MIN_PROBABILITY / 10) sums[classes[entry]!]! += probabilities[offset]!;
    }
    features.set(sums.subarray(0, -1).map(Math.log), frame * FEATURE_COUNT + FEATURE_MAP_CHANNEL_COUNT);
  }
}

export async function loadBackbone(): Promise<Backbone> {
  const graph = await readPaddleGraph(MODEL_FILES.backbone);
  const featureOutput = appendFeatureOutput(graph);
  const model = await createModel(graph.encode([featureOutput, BACKBONE_OUTPUT]));
  const dictionary = ['', ...(await readFile(MODEL_FILES.backboneDictionary, 'utf8')).split('\n'), ' '];
  const classes = Uint8Array.from(dictionary, (entry) =>
    Math.min(findClassIndex(entry.normalize('NFD').replace(/\p{M}/u, '')) ?? Infinity, BACKBONE_CLASS_COUNT),
  );

  async function encodeStrip({ pixels, width }: LineStrip): Promise<EncodedStrip> {
    const input = new Float32Array(3 * pixels.length);
    for (let channel = 0; channel < 3; channel++) input.set(pixels, channel * pixels.length);
    const outputs = await model.run(input, [1, 3, STRIP_HEIGHT, width]);
    const frameCount = width / FRAME_WIDTH;
    const features = new Float32Array(frameCount * FEATURE_COUNT);
    const channels = outputs[featureOutput]!.data;
    for (let frame = 0; frame < frameCount; frame++) {
      const offset = frame * FEATURE_MAP_CHANNEL_COUNT;
      features.set(channels.subarray(offset, offset + FEATURE_MAP_CHANNEL_COUNT), frame * FEATURE_COUNT);
    }
    const dictionaryProbabilities = outputs[BACKBONE_OUTPUT]!.data;
    writeClassLogProbabilities(dictionaryProbabilities, classes, features);
    return { frameCount, features, dictionaryProbabilities };
  }

  return { dictionary, encodeStrip, close: model.close };
}
