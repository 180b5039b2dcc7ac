import { HOUR_MS } from '../lib/time';
import { deleteExpiredExports } from '../models/exportJobs';
import { deleteExpiredShareLinks } from '../models/shareLinks';
import { exportBooks, exportBooksJob, failExport } from '../services/exchange/bookExports';
import { defineJobHandler } from './jobHandler';

export const exchangeJobHandlers = [
  defineJobHandler(exportBooksJob, exportBooks, { onExhausted: failExport }),
  defineJobHandler({ type: 'deleteExpiredExports', queue: 'bulk' }, deleteExpiredExports, { intervalMs: HOUR_MS }),
  defineJobHandler({ type: 'deleteExpiredShareLinks', queue: 'bulk' }, deleteExpiredShareLinks, {
    intervalMs: HOUR_MS,
  }),
];
