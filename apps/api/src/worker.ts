import { JOB_HANDLERS } from './jobs';
import { startJobRunner } from './jobs/jobRunner';
import { createRecognitionJobHandlers } from './jobs/recognitionJobs';
import { createOcrEngine } from './pipeline/ocr/createOcrEngine';
import { runService } from './runtime/lifecycle';
import { startMetricsServer } from './runtime/metricsServer';
import { probePublicUrl } from './runtime/publicProbe';
import { startWatchdog } from './runtime/watchdog';

await runService(async (context, settings) => {
  const handlers = [...JOB_HANDLERS, ...createRecognitionJobHandlers(await createOcrEngine())];
  await startMetricsServer(context, settings, probePublicUrl);
  const runner = await startJobRunner(context, handlers);
  startWatchdog(() => !runner.hasTimedOutJob());
  return runner;
});
