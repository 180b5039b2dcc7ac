import { createHash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

/** Returns 256 random bits in URL-safe form. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns `length` uniformly random characters of `alphabet`. */
export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function hashSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hashSha256(actual), hashSha256(expected));
}
