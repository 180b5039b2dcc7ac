import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

function isWorthRetrying(error: Error): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

/** Queries pause while the device is offline. Mutations fail at once, so that a form can show the cause. */
export function createQueryClient(onError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount < 1 && isWorthRetrying(error) },
      // Mutation variables include passwords, so they are not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
