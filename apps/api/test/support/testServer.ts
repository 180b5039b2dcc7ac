import { after } from 'node:test';
import { startTemporaryServer } from '../../../../dev/temporaryServer';
import { JOB_HANDLERS } from '../../src/jobs';
import { runNextJob, schedulePeriodicJobs, startJobRunner } from '../../src/jobs/jobRunner';
import { createRecognitionJobHandlers } from '../../src/jobs/recognitionJobs';
import { createLogger } from '../../src/lib/logger';
import { QUEUE_NAMES } from '../../src/models/jobs';
import { createFakeOcrEngine } from './fakeOcrEngine';

/**
 * Starts the API on its own database until the test file, or the enclosing test, ends. Jobs run when the test calls
 * `runJobs`, or continuously with `hasWorker`. Set `TEST_LOG=1` to print the server's log.
 */
export async function startTestServer({
  engine = createFakeOcrEngine(),
  hasWorker = false,
  httpOptions = {},
  ...dependencies
} = {}) {
  const logLines = [];
  let clockOffsetMs = 0;
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });
  const server = await startTemporaryServer(
    { logger, getNow: () => new Date(Date.now() + clockOffsetMs), ...dependencies },
    httpOptions,
  );
  const handlers = [...JOB_HANDLERS, ...createRecognitionJobHandlers(engine)];
  await schedulePeriodicJobs(server.context, handlers);
  const worker = hasWorker ? await startJobRunner(server.context, handlers) : undefined;
  after(async () => {
    await worker?.stop();
    await server.close();
    await engine.close();
  });

  return {
    ...server,
    engine,
    handlers,
    logLines,
    advanceClock(milliseconds) {
      clockOffsetMs += milliseconds;
    },
    /** Runs jobs until none is due. */
    async runJobs() {
      for (let hasRunJob = true; hasRunJob;) {
        hasRunJob = false;
        for (const queue of QUEUE_NAMES) while (await runNextJob(server.context, handlers, queue)) hasRunJob = true;
      }
    },
  };
}
