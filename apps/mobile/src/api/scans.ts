import { cardEndpoints, type CardOutline } from '@deckle/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readImageBlob } from '../lib/imageStore';
import { callApi } from './client';

/** Finds the outlines of the cards in the local photo at `uri`. */
export function useCardOutlines(uri: string): UseQueryResult<CardOutline[]> {
  return useQuery({
    queryKey: ['outlines', uri],
    queryFn: async ({ signal }) =>
      (await callApi(cardEndpoints.findOutlines, { file: await readImageBlob(uri), signal })).outlines,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
