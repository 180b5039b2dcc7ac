import { addAccountRoutes } from './accountRoutes';
import { addBookRoutes } from './bookRoutes';
import { addCardRoutes } from './cardRoutes';
import { addMediaRoutes } from './mediaRoutes';
import { addMemoRoutes } from './memoRoutes';
import { MemoryServer } from './MemoryServer';
import { addSyncRoutes } from './syncRoutes';

export { TEST_RESET_CODE, TEST_VERIFICATION_CODE } from './accountRoutes';
export { createPage, TEST_PASSWORD } from './Database';
export { HttpError } from './HttpError';
export { JPEG_SIGNATURE } from './mediaRoutes';
export type { MemoryServer };

/** Returns an in-memory stand-in for the API. The contract suite runs against both, so they cannot drift. */
export function createMemoryServer() {
  const server = new MemoryServer();
  for (const addRoutes of [
    addAccountRoutes,
    addBookRoutes,
    addCardRoutes,
    addMediaRoutes,
    addMemoRoutes,
    addSyncRoutes,
  ])
    addRoutes(server);
  return server;
}
