import type { Endpoint, EndpointInput, User } from '@deckle/shared';
import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { userUpdated } from '../store/actions';
import { useDataLayer } from '../store/DataProvider';

export type Mutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;

/** A mutation whose variables are the request body of `Definition`. */
export type BodyMutation<Definition extends Endpoint, Result = void> = Mutation<
  EndpointInput<Definition> extends { body: infer Body } ? Body : never,
  Result
>;

/** A mutation that changes cards or books. It settles once the cache and the queries under `queryKey` show the change. */
export function useSyncedMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  queryKey?: QueryKey,
): Mutation<Variables, Result> {
  const { syncNow, queryClient } = useDataLayer();
  return useMutation({
    mutationFn,
    onSuccess: () => Promise.all([syncNow(), queryKey && queryClient.invalidateQueries({ queryKey })]),
    // A refusal usually means that the cache is out of date.
    onError: () => void syncNow(),
  });
}

/** A mutation that returns the changed user, who replaces the session's user. */
export function useUserMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<User>,
): Mutation<Variables, User> {
  const { store, queryClient } = useDataLayer();
  return useMutation({
    mutationFn,
    onSuccess(user) {
      store.dispatch(userUpdated(user));
      // The joinable organisation and the linking state depend on the user's addresses.
      void queryClient.invalidateQueries();
    },
  });
}
