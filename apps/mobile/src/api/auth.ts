import { authEndpoints, type User } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import { useDataLayer } from '../store/DataProvider';
import { callApi } from './client';
import { useUserMutation, type BodyMutation, type Mutation } from './mutations';
import { startSession } from './session';

export function useSignIn(): BodyMutation<typeof authEndpoints.signIn, User> {
  return useMutation({ mutationFn: (body) => startSession(() => callApi(authEndpoints.signIn, { body })) });
}

export function useSignUp(): BodyMutation<typeof authEndpoints.signUp, User> {
  return useMutation({ mutationFn: (body) => startSession(() => callApi(authEndpoints.signUp, { body })) });
}

export function useVerifyEmail(): BodyMutation<typeof authEndpoints.verifyEmail, User> {
  return useUserMutation((body) => callApi(authEndpoints.verifyEmail, { body }));
}

export function useResendCode(): BodyMutation<typeof authEndpoints.resendCode> {
  return useMutation({ mutationFn: (body) => callApi(authEndpoints.resendCode, { body }) });
}

export function useRequestPasswordReset(): BodyMutation<typeof authEndpoints.requestPasswordReset> {
  return useMutation({ mutationFn: (body) => callApi(authEndpoints.requestPasswordReset, { body }) });
}

export function useResetPassword(): BodyMutation<typeof authEndpoints.resetPassword> {
  return useMutation({ mutationFn: (body) => callApi(authEndpoints.resetPassword, { body }) });
}

export function useSignOut(): Mutation {
  return useMutation({ mutationFn: useDataLayer().signOut });
}

export function useSignOutEverywhere(): Mutation {
  return useMutation({ mutationFn: () => callApi(authEndpoints.signOutEverywhere), onSuccess: useDataLayer().signOut });
}
