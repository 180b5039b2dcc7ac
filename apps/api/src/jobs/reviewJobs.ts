import type { JobHandler } from './jobHandler';

export const reviewJobHandlers: JobHandler[] = [];
