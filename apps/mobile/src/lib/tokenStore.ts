import type { Session } from '@deckle/shared';
import * as SecureStore from 'expo-secure-store';

export type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

const STORAGE_KEY = 'tokens';
// Readable while the phone is locked, so that an upload in progress can finish, and never restored to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether the refresh token is an HttpOnly cookie instead of a value in this store. */
export const USES_SESSION_COOKIE: boolean = false;

/** Android rejects the read if the Keystore cannot decrypt the entry. That session is lost, and the user signs in again. */
export async function readTokens(): Promise<Tokens | null> {
  return JSON.parse((await SecureStore.getItemAsync(STORAGE_KEY, KEYCHAIN_OPTIONS).catch(() => null)) ?? 'null');
}

export function writeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  return SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify({ accessToken, refreshToken }), KEYCHAIN_OPTIONS);
}

export function deleteTokens(): Promise<void> {
  return SecureStore.deleteItemAsync(STORAGE_KEY, KEYCHAIN_OPTIONS);
}
