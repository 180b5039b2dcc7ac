import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

export interface RgbaImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

let previousDecoding: Promise<unknown> = Promise.resolve();

async function decodeInWorker(bytes: Buffer): Promise<RgbaImage> {
  // libheif prints its parse errors. `stdout: true` keeps them out of the process's own output.
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), { workerData: bytes, stdout: true });
  try {
    const [image] = await once(worker, 'message');
    return image;
  } finally {
    await worker.terminate();
  }
}

/**
 * Decodes an HEVC-coded HEIF file, with its rotation applied. Each call gets a new worker thread, because WebAssembly
 * memory never shrinks, and calls run one at a time to bound memory.
 */
export function decodeHeic(bytes: Buffer): Promise<RgbaImage> {
  const decoding = previousDecoding.then(() => decodeInWorker(bytes));
  previousDecoding = Promise.allSettled([decoding]).then(() => undefined);
  return decoding;
}
