import { shareEndpoints, type ShareLink } from '@deckle/shared';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import type { Mutation } from './mutations';

const LINKS_KEY = ['shareLinks'];

export function useShareCardByEmail(cardId: string): Mutation<{ email: string }> {
  return useMutation({
    mutationFn: (body) => callApi(shareEndpoints.shareCardByEmail, { params: { id: cardId }, body }),
  });
}

export function useShareLinks(cardId: string): UseQueryResult<ShareLink[]> {
  const request = { params: { id: cardId }, query: { limit: 1000 } };
  return useQuery({
    queryKey: [...LINKS_KEY, cardId],
    queryFn: async ({ signal }) => (await callApi(shareEndpoints.listShareLinks, { ...request, signal })).items,
  });
}

function useLinkMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: LINKS_KEY }) });
}

export function useCreateShareLink(cardId: string): Mutation<{ lifetimeDays: number }, ShareLink> {
  return useLinkMutation((body) => callApi(shareEndpoints.createShareLink, { params: { id: cardId }, body }));
}

export function useRevokeShareLink(): Mutation<{ id: string }> {
  return useLinkMutation(({ id }) => callApi(shareEndpoints.revokeShareLink, { params: { id } }));
}
