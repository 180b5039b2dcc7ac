import { isUtf8 } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { KEY_LENGTH } from './cipher';
import type { MasterKey } from './keyring';

/** The 31 differences between neighbours in 32 random bytes take about 29 distinct values. */
const MIN_DISTINCT_DIFFERENCES = 18;
const KEY_ID_MESSAGE = 'a key ID must be an integer from 1 to 65535';

export const keyIdSchema = z.int(KEY_ID_MESSAGE).min(1, KEY_ID_MESSAGE).max(65535, KEY_ID_MESSAGE);

/** Rejects text, such as the development key, and constant, counting or repeating bytes. */
function appearsRandom(secret: Buffer): boolean {
  const differences = secret.subarray(1).map((byte, index) => byte - secret.readUInt8(index));
  return !isUtf8(secret) && new Set(differences).size >= MIN_DISTINCT_DIFFERENCES;
}

function hasDistinctKeys(keys: MasterKey[]): boolean {
  return new Set(keys.flatMap(({ id, secret }) => [id, secret.toString('hex')])).size === keys.length * 2;
}

const masterKeySchema = z
  .string()
  .regex(/^\d+:[\w+/-]+={0,2}$/, 'each key must have the form ID:BASE64')
  .transform((text) => ({ id: parseInt(text), secret: Buffer.from(text.replace(/^\d+:/, ''), 'base64') }))
  .refine(({ id }) => keyIdSchema.safeParse(id).success, KEY_ID_MESSAGE)
  .refine(({ secret }) => secret.length === KEY_LENGTH, { error: `each key must be ${KEY_LENGTH} bytes`, abort: true })
  .refine(({ secret }) => appearsRandom(secret), 'each key must be random bytes: use the generate-key command');

/** Parses keys that commas or white space separate. The first is the active key. */
export const masterKeysSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.tuple([masterKeySchema], masterKeySchema))
  .refine(hasDistinctKeys, {
    error: 'two keys have the same ID or the same bytes',
    when: ({ issues }) => issues.length === 0,
  });

export function generateMasterKey(id: number): string {
  return `${id}:${randomBytes(KEY_LENGTH).toString('base64')}`;
}
