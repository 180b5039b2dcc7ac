import type { Tokens } from './tokenStore';

export const USES_SESSION_COOKIE = true;

// The access token lives in memory only. After a reload the refresh cookie yields a new one.
let tokens: Tokens | null = null;

export async function readTokens(): Promise<Tokens | null> {
  return tokens;
}

export async function writeTokens({ accessToken }: Tokens): Promise<void> {
  tokens = { accessToken };
}

export async function deleteTokens(): Promise<void> {
  tokens = null;
}
