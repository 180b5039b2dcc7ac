import { HOUR_MS } from '../lib/time';
import { deleteExpiredProfileScans } from '../models/profileScans';
import type { OcrEngine } from '../pipeline/types';
import { republishCards, republishCardsJob, syncLinkedCards, syncLinkedCardsJob } from '../services/linking/linkJobs';
import { digitizeProfileScan, digitizeProfileScanJob, failProfileScan } from '../services/profiles/profileScans';
import { defineJobHandler, type JobHandler } from './jobHandler';

export const profileJobHandlers = [
  defineJobHandler(syncLinkedCardsJob, syncLinkedCards),
  defineJobHandler(republishCardsJob, republishCards),
  defineJobHandler({ type: 'deleteExpiredProfileScans', queue: 'bulk' }, deleteExpiredProfileScans, {
    intervalMs: HOUR_MS,
  }),
];

export function createProfileScanJobHandler(engine: OcrEngine): JobHandler {
  return defineJobHandler(
    digitizeProfileScanJob,
    (context, { scanId }) => digitizeProfileScan(context, engine, scanId),
    {
      onExhausted: (context, { scanId }) => failProfileScan(context, scanId),
    },
  );
}
