import { translateIssueMessage } from '@deckle/shared';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { createKeyring } from '../adapters/keyring';
import type { MediaStore } from '../adapters/mediaStore';
import { bucketSettings, readSettings, storeSettings } from '../config';
import type { Store } from '../db/store';
import { openBucket, openDatabase } from '../runtime/connections';

/** The command ran, and found something that is not finished or not intact. */
export const INCOMPLETE_EXIT_CODE = 2;

export async function openStore(): Promise<Store> {
  const settings = readSettings(storeSettings);
  const { db } = await openDatabase(settings.DATABASE_URL);
  return { db, keyring: createKeyring(settings.ENCRYPTION_KEYS), getNow: () => new Date() };
}

export function openMediaStore(): Promise<MediaStore> {
  return openBucket(readSettings(bucketSettings));
}

export function openBackupStore(): Promise<MediaStore> {
  const prefix = 'BACKUP_';
  return openBucket(readSettings(bucketSettings, { prefix }), prefix);
}

export function createArgumentParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(
      result.error.issues.map(({ message }) => translateIssueMessage(message, 'en')).join(' '),
    );
  };
}
