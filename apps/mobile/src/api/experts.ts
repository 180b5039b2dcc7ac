import {
  expertEndpoints,
  type ExchangeRequest,
  type Expert,
  type ExpertDetail,
  type ExpertFilter,
  type ExpertProfile,
  type ExpertTags,
  type Page,
} from '@deckle/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDataLayer } from '../store/DataProvider';
import { callApi } from './client';
import type { BodyMutation, Mutation } from './mutations';

// The Experts tab stays mounted. With `subscribed`, its queries refetch when it regains focus and rest until then.

const EXPERTS_KEY = ['experts'];
const REQUEST_POLL_INTERVAL_MS = 30_000;

function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: [...EXPERTS_KEY, ...queryKey],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export function useExperts(filter: ExpertFilter): UseInfiniteQueryResult<Expert[]> {
  return usePagedQuery(['list', filter], (cursor, signal) =>
    callApi(expertEndpoints.listExperts, { query: { ...filter, cursor }, signal }),
  );
}

export function useExchangeRequests(
  direction: ExchangeRequest['direction'],
): UseInfiniteQueryResult<ExchangeRequest[]> {
  return usePagedQuery(['requests', direction], (cursor, signal) =>
    callApi(expertEndpoints.listExchangeRequests, { query: { direction, cursor }, signal }),
  );
}

export function usePendingRequestCount(): number {
  const { data: page } = useQuery({
    queryKey: [...EXPERTS_KEY, 'pendingRequests'],
    queryFn: ({ signal }) =>
      callApi(expertEndpoints.listExchangeRequests, {
        query: { direction: 'received', state: 'pending', limit: 1000 },
        signal,
      }),
    refetchInterval: REQUEST_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  return page?.items.length ?? 0;
}

export function useExpertTags(): UseQueryResult<ExpertTags> {
  return useQuery({
    queryKey: [...EXPERTS_KEY, 'tags'],
    queryFn: ({ signal }) => callApi(expertEndpoints.listExpertTags, { signal }),
    subscribed: useIsFocused(),
  });
}

export function useExpert(id: string): UseQueryResult<ExpertDetail> {
  return useQuery({
    queryKey: [...EXPERTS_KEY, 'detail', id],
    queryFn: ({ signal }) => callApi(expertEndpoints.getExpert, { params: { id }, signal }),
    subscribed: useIsFocused(),
  });
}

/** The result is not cached, because a form takes its initial values from it. */
export function useExpertProfile(): UseQueryResult<ExpertProfile> {
  return useQuery({
    queryKey: [...EXPERTS_KEY, 'profile'],
    gcTime: 0,
    queryFn: ({ signal }) => callApi(expertEndpoints.getExpertProfile, { signal }),
  });
}

/** A refusal usually means that the other party acted first, so the queries are refetched either way. */
function useExpertMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => queryClient.invalidateQueries({ queryKey: EXPERTS_KEY }) });
}

export function useUpdateExpertProfile(): BodyMutation<typeof expertEndpoints.updateExpertProfile, ExpertProfile> {
  return useExpertMutation((body) => callApi(expertEndpoints.updateExpertProfile, { body }));
}

export function useRequestExchange(): BodyMutation<typeof expertEndpoints.requestExchange, ExchangeRequest> {
  return useExpertMutation((body) => callApi(expertEndpoints.requestExchange, { body }));
}

export function useAnswerExchangeRequest(id: string): BodyMutation<typeof expertEndpoints.answerExchangeRequest> {
  const { syncNow } = useDataLayer();
  return useExpertMutation(async (body) => {
    await callApi(expertEndpoints.answerExchangeRequest, { params: { id }, body });
    await syncNow();
  });
}

export function useWithdrawExchangeRequest(id: string): Mutation {
  return useExpertMutation(() => callApi(expertEndpoints.withdrawExchangeRequest, { params: { id } }));
}
