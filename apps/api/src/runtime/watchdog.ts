import { Worker } from 'node:worker_threads';
import { MINUTE_MS, SECOND_MS } from '../lib/time';

const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const TIMEOUT_MS = 2 * MINUTE_MS;

/** Kills the process once the event loop has been blocked, or `isHealthy` false, for two minutes. */
export function startWatchdog(isHealthy: () => boolean): void {
  const thread = new Worker(new URL('./watchdogWorker.js', import.meta.url), { workerData: TIMEOUT_MS });
  setInterval(() => {
    if (isHealthy()) thread.postMessage(null);
  }, HEARTBEAT_INTERVAL_MS);
}
