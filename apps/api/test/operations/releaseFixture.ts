import { join } from 'node:path';
import { createKeyring } from '../../src/adapters/keyring';

/** Holds one directory per release: a backup of its database and media, and what the API showed of them. */
export const RELEASE_FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures/releases');
export const FIXTURE_KEYRING = createKeyring([{ id: 1, secret: Buffer.from('public-key-of-a-release-fixture!') }]);
