import type { StaffMember } from '@deckle/shared';
import { QueryClient } from '@tanstack/react-query';

export interface Session {
  staff?: StaffMember;
  /** Why the previous session ended, unless its holder signed out. */
  endReason?: 'idle' | 'expired';
}

export const SESSION_QUERY_KEY = ['session'];

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: 0, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

/** Returns to the sign-in page. If the session has already ended, its reason stays. */
export function endSession(endReason?: Session['endReason']): void {
  queryClient.setQueryData<Session>(SESSION_QUERY_KEY, (session) => (session?.staff ? { endReason } : undefined));
}
