import type { GraphNode, OnnxGraph } from './onnxGraph';

/** The map `x * scale + shift`, computed by the nodes `multiply` and `add`. */
interface ScalarAffine {
  multiply: GraphNode;
  add: GraphNode;
  scale: number;
  shift: number;
}

interface Convolution {
  node: GraphNode;
  weights: Float32Array;
  biases: Float32Array;
}

function readScalar(graph: OnnxGraph, node: GraphNode): number | undefined {
  const values = node.input.map((_, inputIndex) => graph.readConstant(node, inputIndex));
  return values.find((constant) => constant?.length === 1)?.[0];
}

function findVariableProducer(graph: OnnxGraph, node: GraphNode): GraphNode | undefined {
  return node.input.map((name) => graph.findProducer(name)).find((producer) => producer?.opType !== 'Constant');
}

function readConvolution(graph: OnnxGraph, node: GraphNode | undefined): Convolution | undefined {
  if (node?.opType !== 'Conv') return undefined;
  const weights = graph.readConstant(node, 1);
  const biases = graph.readConstant(node, 2);
  return weights && biases && { node, weights, biases };
}

/** Rewrites `x * clip(x + 3, 0, 6) / 6` as `x * hardSigmoid(x)`. */
function fuseHardSwish(graph: OnnxGraph, clip: GraphNode): void {
  const add = graph.findProducer(clip.input[0]);
  const [multiply] = graph.findConsumers(clip);
  const [divide] = multiply ? graph.findConsumers(multiply) : [];
  if (!add || !multiply || !divide || readScalar(graph, add) !== 3 || readScalar(graph, divide) !== 6) return;
  graph.replaceOperator(clip, 'HardSigmoid', add.input.slice(0, 1), { alpha: 1 / 6, beta: 0.5 });
  graph.replaceOperator(divide, 'Identity', multiply.output);
}

function foldIntoProducer(graph: OnnxGraph, { node, weights, biases }: Convolution, affine: ScalarAffine): void {
  const scaledWeights = weights.map((weight) => weight * affine.scale);
  const shiftedBiases = biases.map((bias) => bias * affine.scale + affine.shift);
  graph.writeConstant(node, 1, scaledWeights);
  graph.writeConstant(node, 2, shiftedBiases);
}

function foldIntoConsumer(graph: OnnxGraph, { node, weights, biases }: Convolution, affine: ScalarAffine): void {
  const filterLength = weights.length / biases.length;
  const scaledWeights = weights.map((weight) => weight * affine.scale);
  const shiftedBiases = biases.map((bias, filterIndex) => {
    const filter = weights.subarray(filterIndex * filterLength, (filterIndex + 1) * filterLength);
    return bias + affine.shift * filter.reduce((sum, weight) => sum + weight, 0);
  });
  graph.writeConstant(node, 1, scaledWeights);
  graph.writeConstant(node, 2, shiftedBiases);
}

function isPadded(node: GraphNode): boolean {
  return node.attribute.some(({ name, ints }) => name === 'pads' && ints?.some((pad) => Number(pad) > 0));
}

function countChannels(graph: OnnxGraph, node: GraphNode | undefined): number {
  if (!node) throw new Error('A scalar affine map has no preceding convolution');
  return readConvolution(graph, node)?.biases.length ?? countChannels(graph, findVariableProducer(graph, node));
}

function replaceWithBatchNormalization(graph: OnnxGraph, source: GraphNode, { add, scale, shift }: ScalarAffine): void {
  const channelCount = countChannels(graph, source);
  graph.replaceOperator(add, 'BatchNormalization', source.output, { epsilon: 0 });
  const [mean, variance] = [0, 1];
  [scale, shift, mean, variance].forEach((value, index) => {
    graph.writeConstant(add, index + 1, new Float32Array(channelCount).fill(value), [channelCount]);
  });
}

function removeScalarAffine(graph: OnnxGraph, add: GraphNode): void {
  const multiply = findVariableProducer(graph, add);
  if (multiply?.opType !== 'Mul') return;
  const [scale, shift, source] = [
    readScalar(graph, multiply),
    readScalar(graph, add),
    findVariableProducer(graph, multiply),
  ];
  if (scale === undefined || shift === undefined || !source) return;

  const affine = { multiply, add, scale, shift };
  const producer = readConvolution(graph, source);
  const consumers = graph.findConsumers(add);
  const consumer = consumers.length === 1 ? readConvolution(graph, consumers[0]) : undefined;
  if (producer) foldIntoProducer(graph, producer, affine);
  // Zero padding is applied after the shift, so the shift cannot move into a padded convolution.
  else if (consumer && !isPadded(consumer.node)) foldIntoConsumer(graph, consumer, affine);
  else return replaceWithBatchNormalization(graph, source, affine);
  graph.replaceOperator(add, 'Identity', source.output);
}

/**
 * Removes the eight element-wise nodes that follow each convolution of a PP-OCRv4 model, without changing its result.
 * They make ONNX Runtime convert every activation out of its blocked memory layout and back.
 */
export function simplifyGraph(graph: OnnxGraph): void {
  for (const clip of graph.findNodes('Clip')) fuseHardSwish(graph, clip);
  for (const add of graph.findNodes('Add')) removeScalarAffine(graph, add);
}
