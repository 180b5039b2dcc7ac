import { cardEndpoints, MAX_BATCH_SIZE, type Card } from '@deckle/shared';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { splitIntoBatches } from '../lib/collections';
import { cardsReceived } from '../store/actions';
import type { AppStore } from '../store/createStore';
import { useDataLayer } from '../store/DataProvider';
import { callApi } from './client';
import { useSyncedMutation, type BodyMutation, type Mutation } from './mutations';

const TRASH_KEY = ['trash'];
const CARD_POLLING_INTERVAL_MS = 5000;
const MAX_QUERY_LENGTH = 200;

/** Stores the cards that `fetchCards` returns in the offline cache, and returns their count. */
async function cacheCards(store: AppStore, fetchCards: () => Promise<Card[]>): Promise<number> {
  const baseVersions = store.getState().sync.versions;
  const cards = await fetchCards();
  store.dispatch(cardsReceived({ cards, baseVersions }));
  return cards.length;
}

/** Polls one card into the offline cache, until a request fails. Does nothing without `cardId`. */
export function useCardPolling(cardId: string | undefined): UseQueryResult<number> {
  const { store } = useDataLayer();
  return useQuery({
    queryKey: ['card', cardId],
    queryFn: cardId
      ? ({ signal }) =>
          cacheCards(store, async () => [await callApi(cardEndpoints.getCard, { params: { id: cardId }, signal })])
      : skipToken,
    refetchInterval: ({ state }) => !state.error && CARD_POLLING_INTERVAL_MS,
  });
}

/** Adds the server's matches for `searchText` to the offline cache. Does nothing for a blank text. */
export function useServerSearch(searchText: string, bookId: string | undefined): UseQueryResult<number> {
  const { store } = useDataLayer();
  const query = { q: searchText.trim().slice(0, MAX_QUERY_LENGTH), bookId };
  return useQuery({
    queryKey: ['cardSearch', query],
    queryFn: ({ signal }) =>
      cacheCards(store, async () => (await callApi(cardEndpoints.listCards, { query, signal })).items),
    enabled: query.q !== '',
  });
}

export function useTrash(): UseInfiniteQueryResult<Card[]> {
  const { syncNow } = useDataLayer();
  return useInfiniteQuery({
    queryKey: TRASH_KEY,
    async queryFn({ pageParam: cursor, signal }) {
      // Deletions that are still in the outbox belong in the list.
      if (!cursor) await syncNow();
      return callApi(cardEndpoints.listTrash, { query: { cursor }, signal });
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useRestoreCard(): Mutation<{ cardId: string }, Card> {
  return useSyncedMutation(({ cardId }) => callApi(cardEndpoints.restoreCard, { params: { id: cardId } }), TRASH_KEY);
}

export function useRetryCard(): Mutation<{ cardId: string }, Card> {
  return useSyncedMutation(({ cardId }) => callApi(cardEndpoints.retryCard, { params: { id: cardId } }));
}

/** A mutation that reads the cards' values and memos on the server, and therefore sends the outbox first. */
function useMutationAfterSync<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  const { syncNow } = useDataLayer();
  return useSyncedMutation((variables) => syncNow().then(() => mutationFn(variables)));
}

export function useMergeCard(): Mutation<{ cardId: string; targetId: string }, Card> {
  return useMutationAfterSync(({ cardId, targetId }) =>
    callApi(cardEndpoints.mergeCard, { params: { id: cardId }, body: { targetId } }),
  );
}

export function useTransferCards(): BodyMutation<typeof cardEndpoints.transferCards> {
  return useMutationAfterSync(async (body) => {
    for (const cardIds of splitIntoBatches(body.cardIds, MAX_BATCH_SIZE)) {
      await callApi(cardEndpoints.transferCards, { body: { ...body, cardIds } });
    }
  });
}
