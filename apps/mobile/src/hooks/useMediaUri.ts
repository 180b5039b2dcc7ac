import { skipToken, useQuery } from '@tanstack/react-query';
import { isRejection } from '../api/errors';
import { getMediaQueryKey } from '../store/dataLayer';
import { loadImageUri } from '../store/mediaCache';

const RETRY_INTERVAL_MS = 15_000;

/** Returns a local URI for the image at a media path, once it is on the device. The content of a path never changes. */
export function useMediaUri(path: string | null | undefined): string | undefined {
  const { data: uri } = useQuery({
    queryKey: getMediaQueryKey(path),
    queryFn: path ? ({ signal }) => loadImageUri(path, signal) : skipToken,
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => state.error !== null && !isRejection(state.error) && RETRY_INTERVAL_MS,
  });
  return uri ?? undefined;
}
