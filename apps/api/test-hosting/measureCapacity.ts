// Prints the figures of docs/deployment.md. It reads /proc, so it needs Linux.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { CARD_FIXTURE_DIRECTORY } from '../../../dev/paths';
import { generateMasterKey } from '../src/adapters/masterKeys';
import { importFile } from '../test/exchange/steps';
import { startScan, uploadImage } from '../test/support/cards';
import { createMember } from '../test/support/clients';
import { startDeployment } from './support/deployment';
import { countRecognitionJobs } from './support/scans';

const ROUND_COUNT = 5;
const IMPORTED_CARD_COUNT = 100_000;
const CLOCK_TICK_MS = 10;
const PRINT_USAGE = `--import=data:text/javascript,process.on('exit',()=>console.log(JSON.stringify(process.resourceUsage())))`;

const deployment = await startDeployment();
const { apis, workers, mysql, media, environment } = deployment;
const imageDirectory = join(CARD_FIXTURE_DIRECTORY, 'images');
const photos = readdirSync(imageDirectory).map((name) => readFileSync(join(imageDirectory, name)));

function readCpuMs(replicas) {
  const ticks = replicas.flatMap(({ program }) =>
    readFileSync(`/proc/${program.pid}/stat`, 'utf8').split(' ').slice(13, 15),
  );
  return ticks.reduce((total, tickCount) => total + tickCount * CLOCK_TICK_MS, 0);
}

function readPeakMegabytes({ program }) {
  return Math.round(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${program.pid}/status`, 'utf8'))[1] / 1024);
}

async function scanPhotos(members) {
  for (const member of members) {
    for (const photo of photos) await uploadImage(member, (await startScan(member)).id, photo).expect(201);
  }
  while ((await countRecognitionJobs(deployment)) > 0) await setTimeout(1000);
}

test('the cost of one scan', async () => {
  const [warmUpMember, ...members] = await Promise.all(
    Array.from({ length: ROUND_COUNT + 1 }, () => createMember(deployment)),
  );
  await scanPhotos([warmUpMember]);
  const groups = Object.entries({ worker: workers, api: apis, mysql: [mysql] });
  const startCpuMs = groups.map(([, replicas]) => readCpuMs(replicas));
  await scanPhotos(members);
  console.table(
    groups.map(([name, replicas], index) => ({
      name,
      cpuMsPerScan: Math.round((readCpuMs(replicas) - startCpuMs[index]) / (ROUND_COUNT * photos.length)),
      peakMegabytes: Math.max(...replicas.map(readPeakMegabytes)),
    })),
  );
  let byteCount = 0;
  for await (const { path } of media.store.listObjects()) byteCount += (await media.store.getObject(path)).length;
  console.log(`${Math.round(byteCount / 1000 / ((ROUND_COUNT + 1) * photos.length))} kB of media per scan`);
});

test(`the admin commands with ${IMPORTED_CARD_COUNT} more cards`, async () => {
  const rows = Array.from({ length: IMPORTED_CARD_COUNT }, (_, index) => `Person ${index},Acme,p${index}@acme.example`);
  const { body } = await importFile(await createMember(deployment), ['Name,Company,Email', ...rows].join('\n'));
  assert.equal(body.importedCount, IMPORTED_CARD_COUNT);
  await Promise.all(deployment.listReplicas().map(({ program }) => program.stop('SIGKILL')));
  const overrides = {
    DATABASE_URL: mysql.ownerUrl,
    ENCRYPTION_KEYS: `${generateMasterKey(2)},${environment.ENCRYPTION_KEYS}`,
    NODE_OPTIONS: PRINT_USAGE,
    expectedCodes: [0, 2],
  };
  const results = [];
  for (const command of ['backup', 'verify-storage', 'rotate-keys', 'restore latest']) {
    if (command.startsWith('restore')) await mysql.queryAsRoot('DROP DATABASE deckle; CREATE DATABASE deckle');
    const [startTime, mysqlCpuMs] = [performance.now(), readCpuMs([mysql])];
    const { stdout } = await deployment.runAdmin(command.split(' '), overrides);
    const { userCPUTime, systemCPUTime, maxRSS } = JSON.parse(stdout.trim().split('\n').at(-1));
    results.push({
      command,
      durationMs: Math.round(performance.now() - startTime),
      cpuMs: Math.round((userCPUTime + systemCPUTime) / 1000),
      mysqlCpuMs: readCpuMs([mysql]) - mysqlCpuMs,
      peakMegabytes: Math.round(maxRSS / 1024),
    });
  }
  console.table(results);
});
