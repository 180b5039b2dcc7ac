import type { JobHandler } from './jobHandler';

export const profileJobHandlers: JobHandler[] = [];
