import { reviewEndpoints, staffEndpoints, type ReviewStatistics } from '@deckle/shared';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './callEndpoint';
import { queryClient } from './queryClient';

const STATISTICS_QUERY_KEY = ['statistics'];
const REFRESH_INTERVAL_MS = 15_000;

export function useStatistics(): UseQueryResult<ReviewStatistics> {
  return useQuery({
    queryKey: STATISTICS_QUERY_KEY,
    queryFn: () => callEndpoint(reviewEndpoints.getReviewStatistics, {}),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** The mutation's variable is whether the operator is to be enabled. */
export function useOperatorAccess(id: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: (isEnabled) => callEndpoint(staffEndpoints.updateOperator, { params: { id }, body: { isEnabled } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STATISTICS_QUERY_KEY }),
  });
}
