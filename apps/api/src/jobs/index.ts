import { exchangeJobHandlers } from './exchangeJobs';
import type { JobHandler } from './jobHandler';
import { mailJobHandlers } from './mailJobs';
import { maintenanceJobHandlers } from './maintenanceJobs';
import { profileJobHandlers } from './profileJobs';
import { reviewJobHandlers } from './reviewJobs';

/** Every handler but those of `createRecognitionJobHandlers`, which need an OCR engine. */
export const JOB_HANDLERS: JobHandler[] = [
  ...mailJobHandlers,
  ...maintenanceJobHandlers,
  ...reviewJobHandlers,
  ...exchangeJobHandlers,
  ...profileJobHandlers,
];
