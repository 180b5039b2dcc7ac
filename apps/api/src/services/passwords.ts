import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults: 19 MiB, two passes, one lane. NFKC makes input methods irrelevant. */
export function hashPassword(password: string, salt?: Buffer): Promise<string> {
  return hash(password.normalize('NFKC'), { salt });
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

/** Reads the salt of a PHC string: `$argon2id$v=19$parameters$salt$digest`. */
export function readSalt(passwordHash: string): Buffer {
  return Buffer.from(passwordHash.split('$').at(-2) ?? '', 'base64');
}
