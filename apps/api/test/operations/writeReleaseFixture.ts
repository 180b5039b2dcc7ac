// Run this once per release, with `npx tsx`, and commit the result. Never rewrite the fixture of an earlier release.
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { version } from '../../../../package.json';
import { createFilesystemMediaStore } from '../../src/adapters/filesystemMediaStore';
import { MIGRATIONS } from '../../src/db/migrations';
import { createBackup } from '../../src/services/operations/backup';
import { readAccountView } from './accountView';
import { FIXTURE_KEYRING, RELEASE_FIXTURE_DIRECTORY } from './releaseFixture';
import { runSentinelScenario } from './sentinelScenario';

// The helpers close their servers when the enclosing test ends.
test(`write the fixture of release ${version}`, async () => {
  const directory = join(RELEASE_FIXTURE_DIRECTORY, version);
  const { server, owner, operator, paths } = await runSentinelScenario({ keyring: FIXTURE_KEYRING });
  const view = await readAccountView(server, owner, paths);
  await rm(directory, { recursive: true, force: true });
  const backupStore = await createFilesystemMediaStore(join(directory, 'backup'));
  const { manifest } = await createBackup({ ...server.context, backupStore }, 1);
  const description = {
    backupId: manifest.id,
    createdAt: server.context.getNow(),
    migrations: MIGRATIONS,
    owner: { email: owner.email, password: owner.password, refreshToken: owner.refreshToken },
    operator: { email: operator.email, password: operator.password, totpSecret: operator.totpSecret },
    paths,
    view,
  };
  await writeFile(join(directory, 'expected.json'), `${JSON.stringify(description, null, 2)}\n`);
});
