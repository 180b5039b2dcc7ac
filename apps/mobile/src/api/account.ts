import { accountEndpoints, type User } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import { useDataLayer } from '../store/DataProvider';
import { callApi } from './client';
import { useUserMutation, type BodyMutation, type Mutation } from './mutations';

export function useUpdateAccount(): BodyMutation<typeof accountEndpoints.updateAccount, User> {
  return useUserMutation((body) => callApi(accountEndpoints.updateAccount, { body }));
}

export function useChangeEmail(): BodyMutation<typeof accountEndpoints.changeEmail, User> {
  return useUserMutation((body) => callApi(accountEndpoints.changeEmail, { body }));
}

export function useChangeWorkEmail(): BodyMutation<typeof accountEndpoints.changeWorkEmail, User> {
  return useUserMutation((body) => callApi(accountEndpoints.changeWorkEmail, { body }));
}

export function useRemoveWorkEmail(): Mutation<void, User> {
  return useUserMutation(() => callApi(accountEndpoints.removeWorkEmail));
}

export function useChangePassword(): BodyMutation<typeof accountEndpoints.changePassword> {
  return useMutation({ mutationFn: (body) => callApi(accountEndpoints.changePassword, { body }) });
}

export function useDeleteAccount(): BodyMutation<typeof accountEndpoints.deleteAccount> {
  return useMutation({
    mutationFn: (body) => callApi(accountEndpoints.deleteAccount, { body }),
    onSuccess: useDataLayer().signOut,
  });
}
