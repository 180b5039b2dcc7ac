import assert from 'node:assert/strict';
import { once } from 'node:events';
import { copyFileSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { test } from 'node:test';
import { connect } from 'node:tls';
import { TOTP } from 'otpauth';
import { assertNoLeakInStore, findLeaks } from '../test/operations/leakDetection';
import { runMemberScenario } from '../test/operations/sentinelScenario';
import { createCounterStep, runUnderLoad } from '../test/operations/storageSteps';
import { createManualCard, readCardFixture, scanCard, startScan, uploadImage } from '../test/support/cards';
import { createClient, createMember, waitUntil } from '../test/support/clients';
import { startDeployment } from './support/deployment';
import { installProductionBuild } from './support/productionInstall';
import { findFreePort, runProgram } from './support/programs';
import { countLeasedScans, countRecognitionJobs } from './support/scans';

const installDirectory = await installProductionBuild();
const deployment = await startDeployment(installDirectory);
const { apis, workers, mysql, ca } = deployment;
const photo = await readCardFixture('english-desk');
const member = await createMember(deployment);
const INTERNAL_OPTIONS = { host: '127.0.0.1', port: apis[0].port, servername: 'deckle.internal', ca };

/** Returns the negotiated protocol and the certificate's expiry, or the error's code. */
async function probeTls(options) {
  const socket = connect({ ...INTERNAL_OPTIONS, ciphers: 'DEFAULT@SECLEVEL=0', ...options });
  return once(socket, 'secureConnect')
    .then(
      () => ({ protocol: socket.getProtocol(), expiry: socket.getPeerCertificate().valid_to }),
      ({ code }) => ({ code }),
    )
    .finally(() => socket.destroy());
}

test('the installation has no development dependency, and the bundles no dev or test code', () => {
  for (const name of ['tsx', 'typescript', 'expo', 'react-native', 'supertest']) {
    assert.ok(!existsSync(join(installDirectory, 'node_modules', name)), name);
  }
  for (const name of ['index', 'worker', 'cli']) {
    const { sources } = JSON.parse(readFileSync(`${deployment.getEntryPath(name)}.map`, 'utf8'));
    assert.deepEqual(
      sources.filter((path) => /\/(dev|test|bench)\//.test(path)),
      [],
    );
  }
});

test('a card is scanned through Caddy, two API replicas and two workers', async () => {
  const { status, fields, thumbnailUrl } = await scanCard(deployment, member, { photo });
  assert.deepEqual([status, fields.fullName, fields.email], ['ready', 'Isadore Monahan', 'i.monahan@oakhythe.com.sg']);
  await member.api.get(thumbnailUrl.replace(deployment.url, '')).expect(200).expect('Content-Type', 'image/jpeg');
  for (const { program } of apis) assert.match(program.output, /"route":"\/cards/);
});

test('the bundle finds the worker thread that decodes HEIC', async () => {
  const heicPhoto = readFileSync(new URL('../test/fixtures/red-blue.heic', import.meta.url));
  await member.api.put('/profile-card/photo').attach('image', heicPhoto, 'photo.heic').expect(200);
});

test('the site serves both clients with security headers, and neither metrics nor dev routes', async () => {
  const visitor = createClient(deployment);
  for (const path of ['/app/', '/ops/']) {
    await visitor
      .get(path)
      .expect(200)
      .expect('Strict-Transport-Security', /max-age=\d{8}/)
      .expect('Content-Security-Policy', /script-src 'self';/);
  }
  for (const path of ['/metrics', '/dev/mail.json', '/dev/totp']) await visitor.get(path).expect(404);
});

test('Caddy, the API and the metrics port refuse TLS 1.1 and accept 1.2 and 1.3', async () => {
  const publicOptions = { port: new URL(deployment.url).port, servername: 'localhost' };
  for (const options of [publicOptions, {}, { port: workers[0].metricsPort }]) {
    const probeVersion = (version) => probeTls({ ...options, minVersion: version, maxVersion: version });
    // This code is an alert from the server, so it was not the client that refused.
    assert.deepEqual(await probeVersion('TLSv1.1'), { code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION' });
    for (const version of ['TLSv1.2', 'TLSv1.3']) assert.equal((await probeVersion(version)).protocol, version);
  }
});

test('a rate limit holds across replicas, whatever X-Forwarded-For a client sends', async () => {
  const statuses = [];
  for (let index = 0; index < 12; index++) {
    statuses.push(
      (await createClient(deployment).post('/auth/signin').send({ email: 'nobody@acme.example', password: 'wrong' }))
        .status,
    );
  }
  assert.deepEqual(statuses, [...Array(10).fill(401), 429, 429]);
});

test('the admin command creates, lists, disables and resets a staff account', async () => {
  const runStaffCommand = async (...args) => (await deployment.runAdmin(['staff', ...args])).stdout;
  const api = createClient(deployment).set('Origin', deployment.url);
  const signIn = (login) =>
    api.post('/ops/auth/signin').send({ ...login, totpCode: new TOTP({ secret: login.totpSecret }).generate() });
  const login = JSON.parse(await runStaffCommand('create', 'Ann@Staff.example', '--languages', 'en', 'ja'));
  await signIn(login)
    .expect(200)
    .expect('Set-Cookie', /HttpOnly; Secure; SameSite=Strict/);
  await deployment.runAdmin(['staff', 'create', login.email], { expectedCodes: [1] });
  await runStaffCommand('disable', login.email);
  await api.get('/ops/auth/session').expect(401);
  const expectedMember = { id: login.id, email: 'ann@staff.example', role: 'operator', languages: ['en', 'ja'] };
  assert.deepEqual(JSON.parse(await runStaffCommand('list')), { ...expectedMember, isEnabled: false });
  const newLogin = JSON.parse(await runStaffCommand('reset', login.email));
  await signIn(login).expect(401);
  await signIn(newLogin).expect(200);
  await runStaffCommand('disable', login.email);
  assert.match((await deployment.runAdmin(['audit-log', '--since', '2020-01-01'])).stdout, /"action":"staff.disabled"/);
});

test('STAFF_NETWORKS hides the console from other addresses', async () => {
  const url = `https://localhost:${await findFreePort()}`;
  const caddy = deployment.startCaddy({ PUBLIC_URL: url, STAFF_NETWORKS: '192.0.2.0/24' });
  await caddy.waitForOutput('serving initial configuration');
  const visitor = createClient({ url, ca }).set('X-Forwarded-For', '192.0.2.1');
  for (const path of ['/ops', '/ops/', '/ops/auth/session', '/OPS/auth/session']) await visitor.get(path).expect(404);
  await visitor.get('/health/live').expect(200);
  await caddy.stop('SIGKILL');
});

test('a renewed certificate is served after SIGHUP', async () => {
  const { expiry } = await probeTls();
  const renewed = await deployment.authority.issueCertificate('deckle.internal', 20);
  for (const name of ['certFile', 'keyFile']) copyFileSync(renewed[name], deployment.internalCertificate[name]);
  process.kill(apis[0].program.pid, 'SIGHUP');
  await apis[0].program.waitUntil(async () => ![expiry, undefined].includes((await probeTls()).expiry));
});

test('SIGTERM lets a request in progress complete, and no request through Caddy fails', async () => {
  const headers = { Authorization: `Bearer ${member.accessToken}`, 'Content-Type': 'application/json' };
  const slowRequest = request({ ...INTERNAL_OPTIONS, method: 'POST', path: '/cards', headers });
  const responseEvent = once(slowRequest, 'response');
  slowRequest.write('{"fields":');
  await runUnderLoad([createCounterStep(member, (await createManualCard(member)).id)], async () => {
    const exit = apis[0].program.stop();
    await waitUntil(async () => (await probeTls()).code === 'ECONNREFUSED');
    slowRequest.end('{"fullName":"Ada Byron"}}');
    assert.equal((await responseEvent)[0].resume().statusCode, 201);
    assert.equal(await exit, 0);
    await apis[0].start();
  });
});

test('SIGTERM lets a worker finish its scan and lease no other', async () => {
  assert.deepEqual(await Promise.all(workers.map(({ program }) => program.stop())), [0, 0]);
  for (let index = 0; index < 6; index++) await uploadImage(member, (await startScan(member)).id, photo).expect(201);
  const program = workers[0].spawn();
  await program.waitUntil(() => countLeasedScans(deployment));
  assert.equal(await program.stop(), 0);
  assert.equal(await countRecognitionJobs(deployment, 'attempt_count > 0'), 0);
  assert.ok((await countRecognitionJobs(deployment)) > 0);
  await Promise.all(workers.map((worker) => worker.start()));
  await workers[0].program.waitUntil(async () => (await countRecognitionJobs(deployment)) === 0);
});

test('the watchdog kills a process whose main thread is blocked', async () => {
  const script = 'new worker_threads.Worker(process.argv[1], { workerData: 100 }); for (;;);';
  const args = ['--eval', script, deployment.getEntryPath('watchdogWorker')];
  assert.match((await runProgram(process.execPath, args, { expectedCodes: ['SIGKILL'] })).output, /no heartbeat/);
});

test("no sentinel is in a dump, the binary log, the bucket, the metrics or any log, Caddy's errors included", async () => {
  const secrets = [...(await runMemberScenario(deployment, photo)).secrets, 'monahan', 'oakhythe'];
  const metrics = await Promise.all(deployment.listReplicas().map((replica) => replica.readMetrics()));
  await Promise.all(
    [deployment.caddy, ...apis.map(({ program }) => program)].map((program) => program.stop('SIGKILL')),
  );
  // Caddy logs an error that the Caddyfile handles only at this level.
  deployment.caddy = deployment.startCaddy({ globalOptions: ['debug'] });
  await deployment.caddy.waitForOutput('serving initial configuration');
  const { body } = await member.api.get('/cards?q=sentinel').set('Referer', `${deployment.url}/c/sentinel`).expect(503);
  assert.equal(body.code, 'unavailable');
  await deployment.caddy.waitForOutput('http.log.error');
  const dump = await runProgram('mysqldump', [
    '--no-defaults',
    '--hex-blob',
    '-uroot',
    '-S',
    mysql.socketPath,
    'deckle',
  ]);
  assert.match(dump.stdout, /INSERT INTO `cards`/);
  const dataDirectory = join(mysql.directory, 'data');
  const binaryLogs = readdirSync(dataDirectory)
    .filter((name) => /^binlog\.\d+$/.test(name))
    .map((name) => readFileSync(join(dataDirectory, name)));
  const contents = {
    dump: dump.stdout,
    binaryLog: Buffer.concat(binaryLogs),
    metrics: metrics.join(''),
    logs: deployment.readLogs(),
  };
  for (const [name, content] of Object.entries(contents)) {
    assert.ok(content.length > 1000, name);
    assert.deepEqual(findLeaks(content, secrets), [], name);
  }
  await assertNoLeakInStore(deployment.media.store, secrets);
});
