import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/time';
import { deleteExpiredRows } from '../models/expiredRows';
import { abortIncompleteUploads } from '../services/cards/digitizationQueue';
import { purgeExpiredCards } from '../services/cards/trash';
import { deleteExpiredMedia, deleteExpiredMediaJob } from '../services/media';
import { deleteOrphanedMedia } from '../services/operations/orphanedMedia';
import { defineJobHandler } from './jobHandler';

export const maintenanceJobHandlers = [
  defineJobHandler(deleteExpiredMediaJob, deleteExpiredMedia, { intervalMs: 10 * MINUTE_MS }),
  defineJobHandler({ type: 'abortIncompleteUploads', queue: 'bulk' }, abortIncompleteUploads, {
    intervalMs: 5 * MINUTE_MS,
  }),
  defineJobHandler({ type: 'purgeCards', queue: 'bulk' }, purgeExpiredCards, { intervalMs: HOUR_MS }),
  defineJobHandler({ type: 'deleteExpiredRows', queue: 'bulk' }, deleteExpiredRows, { intervalMs: HOUR_MS }),
  defineJobHandler({ type: 'deleteOrphanedMedia', queue: 'bulk' }, deleteOrphanedMedia, { intervalMs: DAY_MS }),
];
