import type { JobHandler } from './jobHandler';

export const exchangeJobHandlers: JobHandler[] = [];
