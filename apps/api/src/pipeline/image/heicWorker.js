// Worker thread entry point of decodeHeic.ts. It is JavaScript because a worker on Node 20 gets no TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

const image = await decode({ buffer: workerData });
parentPort.postMessage(image, [image.data.buffer]);
