import pLimit, { type LimitFunction } from 'p-limit';

const MAX_CONCURRENT_UPLOADS = 3;

/** Per process, because it protects the process's own memory. */
const queuesByUser = new Map<string, { limit: LimitFunction; requestCount: number }>();

/** Bounds the number of one user's uploads that are buffered at once. The others wait with their bodies unread. */
export async function queueUpload(userId: string, handleUpload: () => Promise<void>): Promise<void> {
  const queue = queuesByUser.get(userId) ?? { limit: pLimit(MAX_CONCURRENT_UPLOADS), requestCount: 0 };
  queuesByUser.set(userId, queue);
  queue.requestCount++;
  try {
    await queue.limit(handleUpload);
  } finally {
    if (--queue.requestCount === 0) queuesByUser.delete(userId);
  }
}
