import { onlineContactEndpoints, type CardDavAccount, type CardDavCredentials } from '@deckle/shared';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import type { Mutation } from './mutations';

const ACCOUNT_KEY = ['cardDavAccount'];

export function useCardDavAccount(): UseQueryResult<CardDavAccount | null> {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async ({ signal }) => (await callApi(onlineContactEndpoints.getCardDavAccount, { signal })).account,
  });
}

export function useConnectCardDavAccount(): Mutation<CardDavCredentials, CardDavAccount> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => callApi(onlineContactEndpoints.connectCardDavAccount, { body }),
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_KEY, account),
  });
}

export function useDisconnectCardDavAccount(): Mutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callApi(onlineContactEndpoints.disconnectCardDavAccount),
    onSuccess: () => queryClient.setQueryData(ACCOUNT_KEY, null),
  });
}

export function useSaveOnlineContact(cardId: string): Mutation {
  return useMutation({
    mutationFn: () => callApi(onlineContactEndpoints.saveOnlineContact, { params: { id: cardId } }),
  });
}
