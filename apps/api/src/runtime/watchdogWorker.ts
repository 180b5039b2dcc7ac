// Worker thread entry point of watchdog.ts. A thread keeps running when the main thread is stuck in a loop.
import { writeSync } from 'node:fs';
import { parentPort, workerData as timeoutMs } from 'node:worker_threads';

const STDERR_DESCRIPTOR = 2;

const timer = setTimeout(() => {
  writeSync(STDERR_DESCRIPTOR, `The watchdog received no heartbeat for ${timeoutMs} ms and is killing the process\n`);
  process.kill(process.pid, 'SIGKILL');
}, timeoutMs);
parentPort?.on('message', () => timer.refresh());
