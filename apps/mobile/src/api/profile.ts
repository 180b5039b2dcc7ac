import {
  onlineCardEndpoints,
  profileEndpoints,
  type Card,
  type OnlineCard,
  type ProfileCard,
  type ProfileScan,
} from '@deckle/shared';
import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readImageBlob } from '../lib/imageStore';
import type { Photo } from '../lib/photos';
import { profileCardReceived } from '../store/actions';
import { useDataLayer } from '../store/DataProvider';
import { callApi, downloadBytes } from './client';
import { useSyncedMutation, type BodyMutation, type Mutation } from './mutations';

const PROFILE_KEY = ['profileCard'];
const SCAN_POLL_INTERVAL_MS = 500;

export function useProfileCard(): UseQueryResult<ProfileCard> {
  const { store } = useDataLayer();
  return useQuery({
    queryKey: PROFILE_KEY,
    async queryFn({ signal }) {
      const profile = await callApi(profileEndpoints.getProfileCard, { signal });
      store.dispatch(profileCardReceived(profile));
      return profile;
    },
  });
}

/** The scope sends the changes one at a time, so that the last response holds them all. */
function useProfileMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<ProfileCard>,
): Mutation<Variables, ProfileCard> {
  const { store, queryClient } = useDataLayer();
  return useMutation({
    mutationFn,
    scope: { id: 'profileCard' },
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
      store.dispatch(profileCardReceived(profile));
    },
  });
}

export function useUpdateProfileCard(): BodyMutation<typeof profileEndpoints.updateProfileCard, ProfileCard> {
  return useProfileMutation((body) => callApi(profileEndpoints.updateProfileCard, { body }));
}

export function useReplaceSlug(): Mutation<void, ProfileCard> {
  return useProfileMutation(() => callApi(profileEndpoints.replaceSlug));
}

/** `null` removes the photo. */
export function useSetProfilePhoto(): Mutation<Photo | null, ProfileCard> {
  return useProfileMutation(async (photo) =>
    photo
      ? callApi(profileEndpoints.uploadPhoto, { file: await readImageBlob(photo.uri) })
      : callApi(profileEndpoints.deletePhoto),
  );
}

export function useCreateProfileScan(): Mutation<Photo, ProfileScan> {
  return useMutation({
    mutationFn: async ({ uri }) => callApi(profileEndpoints.createScan, { file: await readImageBlob(uri) }),
  });
}

/** Polls until the scan has been read. */
export function useProfileScan(id: string | undefined): UseQueryResult<ProfileScan> {
  return useQuery({
    queryKey: ['profileScan', id],
    queryFn: id ? ({ signal }) => callApi(profileEndpoints.getScan, { params: { id }, signal }) : skipToken,
    refetchInterval: ({ state }) => state.data?.status === 'processing' && SCAN_POLL_INTERVAL_MS,
  });
}

/** Renders the background once each time the caller mounts. */
export function useMeetingBackground(): UseQueryResult<{ url: string }> {
  return useQuery({
    queryKey: ['meetingBackground'],
    queryFn: () => callApi(profileEndpoints.createBackground),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Renders the background again, since the URL of an earlier rendering may have expired. */
export async function downloadMeetingBackground(): Promise<Uint8Array<ArrayBuffer>> {
  return downloadBytes((await callApi(profileEndpoints.createBackground)).url);
}

export function useOnlineCard(slug: string): UseQueryResult<OnlineCard> {
  return useQuery({
    queryKey: ['onlineCard', slug],
    queryFn: ({ signal }) => callApi(onlineCardEndpoints.getOnlineCard, { params: { slug }, signal }),
    gcTime: 0,
  });
}

export function useSaveOnlineCard(slug: string): Mutation<void, Card> {
  return useSyncedMutation(() => callApi(onlineCardEndpoints.saveOnlineCard, { params: { slug } }));
}
