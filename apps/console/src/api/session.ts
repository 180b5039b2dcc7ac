import { staffEndpoints, type EndpointInput } from '@deckle/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './callEndpoint';
import { endSession, queryClient, SESSION_QUERY_KEY, type Session } from './queryClient';
import { getErrorStatus } from './requestError';

export type Credentials = EndpointInput<typeof staffEndpoints.signInStaff>['body'];

async function fetchSession(): Promise<Session> {
  try {
    return { staff: await callEndpoint(staffEndpoints.getStaffSession, {}) };
  } catch (error) {
    if (getErrorStatus(error) === 401) return {};
    throw error;
  }
}

export function useSession(): UseQueryResult<Session> {
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession, staleTime: Infinity });
}

export async function signIn(body: Credentials): Promise<void> {
  queryClient.setQueryData<Session>(SESSION_QUERY_KEY, {
    staff: await callEndpoint(staffEndpoints.signInStaff, { body }),
  });
}

export async function signOut(): Promise<void> {
  await callEndpoint(staffEndpoints.signOutStaff, {});
  endSession();
}

/** Clears the screen at once. If the request fails, the server's own idle timeout ends the session. */
export function signOutIdleSession(): void {
  endSession('idle');
  signOut().catch(() => undefined);
}
