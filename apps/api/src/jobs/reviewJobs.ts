import { HOUR_MS, SECOND_MS } from '../lib/time';
import { sendDueNotices } from '../services/review/notices';
import { settleReview, settleTimedOutReviews } from '../services/review/settlement';
import { deleteOldAnswerRecords } from '../services/review/statistics';
import { settleReviewJob } from '../services/review/taskCleanup';
import { defineJobHandler } from './jobHandler';

const SWEEP_OPTIONS = { intervalMs: 15 * SECOND_MS };

export const reviewJobHandlers = [
  defineJobHandler(settleReviewJob, (context, { cardId }) => settleReview(context, cardId)),
  defineJobHandler({ type: 'settleTimedOutReviews', queue: 'bulk' }, settleTimedOutReviews, SWEEP_OPTIONS),
  defineJobHandler({ type: 'sendReviewNotices', queue: 'bulk' }, sendDueNotices, SWEEP_OPTIONS),
  defineJobHandler({ type: 'deleteOldAnswerRecords', queue: 'bulk' }, deleteOldAnswerRecords, { intervalMs: HOUR_MS }),
];
