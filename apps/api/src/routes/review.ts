import { reviewEndpoints } from '@deckle/shared';
import { answerTask } from '../services/review/answering';
import { getNextTask, getQueueStatus, readTaskCrop } from '../services/review/leasing';
import { getReviewStatistics } from '../services/review/statistics';
import { defineStaffRoute } from './route';

export const reviewRoutes = [
  defineStaffRoute(reviewEndpoints.getNextTask, ({ context, staff, query }) =>
    getNextTask(context, { operator: staff, excludedIds: query.exclude?.split(',') ?? [] }),
  ),
  defineStaffRoute(reviewEndpoints.getTaskCrop, async ({ context, staff, params, response }) => {
    const png = await readTaskCrop(context, staff.id, params.id);
    response.type('png').send(png);
  }),
  defineStaffRoute(reviewEndpoints.answerTask, ({ context, staff, caller, params, body }) =>
    answerTask(context, { operatorId: staff.id, taskId: params.id, body, language: caller.language }),
  ),
  defineStaffRoute(reviewEndpoints.getQueueStatus, ({ context, staff }) => getQueueStatus(context, staff.id)),
  defineStaffRoute(reviewEndpoints.getReviewStatistics, ({ context }) => getReviewStatistics(context)),
];
