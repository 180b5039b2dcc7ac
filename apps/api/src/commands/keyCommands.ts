import { Command } from 'commander';
import { z } from 'zod';
import { generateMasterKey, keyIdSchema } from '../adapters/masterKeys';
import { withBackupLock } from '../db/backupLock';
import { listBackups } from '../services/operations/backupArchive';
import { rotateKeys, type KeyUsage } from '../services/operations/keyRotation';
import { createArgumentParser, INCOMPLETE_EXIT_CODE, openBackupStore, openStore } from './commandContext';

function describeKeyUsage({ keyId, valueCount, hasWriter }: KeyUsage, backupIds: string[]): string {
  if (hasWriter) return `Key ${keyId} is still needed: a process had it as its active key moments ago.`;
  if (valueCount > 0) {
    return `Key ${keyId} is still needed by ${valueCount} values. Run rotate-keys again, and verify-storage if they remain.`;
  }
  if (backupIds.length > 0) return `Key ${keyId} is needed only to restore these backups: ${backupIds.join(', ')}.`;
  return `Key ${keyId} can be destroyed: no row, object, blind index or retained backup needs it.`;
}

async function runRotation(): Promise<void> {
  const context = { ...(await openStore()), backupStore: await openBackupStore() };
  const { rotatedCount, oldKeys } = await rotateKeys(context);
  console.log(`Rewrote ${rotatedCount} values with key ${context.keyring.activeKeyId}.`);
  // A backup in progress has no manifest yet, and may need an old key.
  const backups = await withBackupLock(context.db, () => listBackups(context));
  for (const usage of oldKeys) {
    // A backup that this keyring cannot open may need any key.
    const backupIds = backups
      .filter(({ manifest }) => manifest?.keyIds.includes(usage.keyId) ?? true)
      .map(({ id }) => id);
    console.log(describeKeyUsage(usage, backupIds));
    if (usage.hasWriter || usage.valueCount > 0) process.exitCode = INCOMPLETE_EXIT_CODE;
  }
}

export const keyCommands = [
  new Command('generate-key')
    .description('print a new entry for ENCRYPTION_KEYS')
    .argument('[id]', 'an ID that no earlier key had', createArgumentParser(z.coerce.number().pipe(keyIdSchema)), 1)
    .action((id: number) => console.log(generateMasterKey(id))),
  new Command('rotate-keys')
    .description('rewrite all data with the first of ENCRYPTION_KEYS, and report what still needs the others')
    .action(runRotation),
];
