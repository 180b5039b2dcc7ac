import { reviewEndpoints } from '@deckle/shared';
import type { TaskApi } from '../operator/TaskQueue';
import { callEndpoint } from './callEndpoint';

export const taskApi: TaskApi = {
  leaseTask: (heldIds) => callEndpoint(reviewEndpoints.getNextTask, { query: { exclude: heldIds.join(',') } }),
  sendAnswer: (id, body) => callEndpoint(reviewEndpoints.answerTask, { params: { id }, body }),
  hasTasksForOthers: async () => (await callEndpoint(reviewEndpoints.getQueueStatus, {})).hasTasksForOthers,
  async loadCrop({ cropUrl }) {
    const image = new Image();
    // The session cookie belongs to this page's host name, which may be an alias of the one in the URL.
    image.src = new URL(cropUrl).pathname;
    await image.decode();
    return image;
  },
};
