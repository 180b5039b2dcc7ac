const BASE_BACKOFF_MS = 1000;

export interface Scheduler {
  /** Runs the task now, or right after the run in progress. Resolves when that run has ended. */
  requestRun: () => Promise<void>;
}

/** Returns an exponential delay with jitter, of at most `maxDelayMs`. `failureCount` starts at 1. */
export function getBackoffMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(BASE_BACKOFF_MS * 2 ** (failureCount - 1), maxDelayMs) * (0.75 + Math.random() / 4);
}

/**
 * Runs `task`, never concurrently, until `signal` aborts. `task` must not reject. It returns the delay in
 * milliseconds before its next run, or `Infinity` to wait for `requestRun`.
 */
export function createScheduler(task: () => Promise<number>, signal: AbortSignal): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function runTask(): Promise<void> {
    isRunQueued = false;
    clearTimeout(timer);
    if (signal.aborted) return;
    const delayMs = await task();
    if (!signal.aborted && delayMs < Infinity) timer = setTimeout(requestRun, delayMs);
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(runTask);
    isRunQueued = true;
    return lastRun;
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return { requestRun };
}
