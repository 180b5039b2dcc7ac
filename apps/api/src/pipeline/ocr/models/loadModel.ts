import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor, type TypedTensor } from 'onnxruntime-node';
import { OnnxGraph } from './onnxGraph';
import { simplifyGraph } from './simplifyGraph';

export type FloatTensor = TypedTensor<'float32'>;

/** A network with one float input. */
export interface Model<OutputName extends string> {
  run(input: Float32Array, dims: number[]): Promise<Record<OutputName, FloatTensor>>;
  close(): Promise<void>;
}

/** Workers scale by process. The idle threads of ONNX Runtime's pool spin, which multiplies the CPU time. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  // Every input has another shape, and ONNX Runtime keeps one memory pattern per shape.
  enableMemPattern: false,
};

export async function createModel<OutputName extends string>(modelBytes: Uint8Array): Promise<Model<OutputName>> {
  const session = await InferenceSession.create(modelBytes, SESSION_OPTIONS);
  return {
    run: (input, dims) =>
      session.run({ x: new Tensor('float32', input, dims) }) as Promise<Record<OutputName, FloatTensor>>,
    close: () => session.release(),
  };
}

export async function loadModel<OutputName extends string>(path: string): Promise<Model<OutputName>> {
  return createModel(await readFile(path));
}

export async function readPaddleGraph(path: string): Promise<OnnxGraph> {
  const graph = new OnnxGraph(await readFile(path));
  simplifyGraph(graph);
  return graph;
}
