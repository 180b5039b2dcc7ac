import { JOB_HANDLERS } from '../apps/api/src/jobs';
import { startJobRunner } from '../apps/api/src/jobs/jobRunner';
import { createRecognitionJobHandlers } from '../apps/api/src/jobs/recognitionJobs';
import { createOcrEngine } from '../apps/api/src/pipeline/ocr/createOcrEngine';
import { createDevContext } from './context';

// Forked by index.ts, with its `DevAddresses` as the one argument.
process.once('disconnect', () => process.exit());
const context = await createDevContext(JSON.parse(process.argv[2] ?? ''));
await startJobRunner(context, [...JOB_HANDLERS, ...createRecognitionJobHandlers(await createOcrEngine())]);
process.send?.('ready');
