import { createConnection } from 'mysql2/promise';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { test } from 'node:test';
import { DEV_MASTER_KEY } from '../../../dev/context';
import { generateMasterKey } from '../src/adapters/masterKeys';
import { MIGRATION_NAMES } from '../src/db/migrate';
import { createAuthority } from './support/certificates';
import { prepareDeployment } from './support/deployment';
import { startSmtpServer } from './support/smtpServer';

const deployment = await prepareDeployment();
const { mysql, authority, certificate } = deployment;
const [api] = deployment.apis;
const TLS_1_1 = { minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' };
// Each would weaken TLS in a program that relied on Node's defaults.
const WEAKENING_VARIABLES = {
  NODE_TLS_REJECT_UNAUTHORIZED: '0',
  NODE_OPTIONS: '--tls-min-v1.0 --tls-cipher-list=DEFAULT@SECLEVEL=0',
};
const BAD_CERTIFICATES = [
  [await (await createAuthority()).issueCertificate('localhost'), /verify|signature/],
  [await authority.issueCertificate('other.example'), /altnames/],
];

async function assertRefusal(settingName, reason, overrides = {}, replica = api) {
  await assert
    .rejects(replica.start({ ...WEAKENING_VARIABLES, ...overrides }))
    .finally(() => replica.program.stop('SIGKILL'));
  assert.equal(await replica.program.exit, 1);
  assert.match(replica.program.output, new RegExp(`^${settingName}\\b.*(${reason.source})`, 'm'));
}

test('refuses a database that is not migrated', async () => {
  await assertRefusal('DATABASE_URL', /migration 001-operations is pending/, { DATABASE_URL: mysql.ownerUrl });
  await assertRefusal('DATABASE_URL', /Run the migrate command/);
});

test('three concurrent migrations apply each step once', async () => {
  await Promise.all([deployment.runMigrations(), deployment.runMigrations(), deployment.runMigrations()]);
  const rows = await mysql.queryAsRoot('SELECT name FROM deckle.kysely_migration ORDER BY name');
  assert.deepEqual(
    rows.map(({ name }) => name),
    MIGRATION_NAMES,
  );
});

test('migrate names a runtime account that does not exist', async () => {
  const overrides = { DATABASE_URL: mysql.ownerUrl, DATABASE_RUNTIME_USER: 'nobody', expectedCodes: [1] };
  assert.match((await deployment.runAdmin(['migrate'], overrides)).output, /^DATABASE_RUNTIME_USER: /m);
});

test('starts with implicit TLS for SMTP, and while SMTP is down', async () => {
  const smtp = await startSmtpServer(certificate, { secure: true });
  await api.start({ SMTP_URL: smtp.url });
  assert.doesNotMatch(api.program.output, /SMTP_URL/);
  await api.program.stop('SIGKILL');
  await smtp.stop();
  await api.start({ SMTP_URL: smtp.url });
  assert.match(api.program.output, /SMTP_URL is unreachable/);
  await api.program.stop('SIGKILL');
});

test('refuses the development key, another secret under a used ID, and a keyring without a used key', async () => {
  const devKey = `1:${DEV_MASTER_KEY.secret.toString('base64')}`;
  await assertRefusal('ENCRYPTION_KEYS', /random bytes/, { ENCRYPTION_KEYS: devKey }, deployment.workers[0]);
  await assertRefusal('ENCRYPTION_KEYS', /key 1 differs/, { ENCRYPTION_KEYS: generateMasterKey(1) });
  await assertRefusal('ENCRYPTION_KEYS', /key 1 is missing/, { ENCRYPTION_KEYS: generateMasterKey(2) });
  assert.deepEqual(await mysql.queryAsRoot('SELECT id FROM deckle.encryption_keys'), [{ id: 1 }]);
});

test('refuses SMTP with no STARTTLS, TLS 1.1, a bad certificate or a wrong password', async () => {
  const cases = [
    [certificate, /STARTTLS/, { disabledCommands: ['STARTTLS'] }],
    [certificate, /protocol/, { secure: true, ...TLS_1_1 }],
    [certificate, /protocol/, TLS_1_1],
    ...BAD_CERTIFICATES,
  ];
  for (const [serverCertificate, reason, options] of cases) {
    await assertRefusal('SMTP_URL', reason, { SMTP_URL: (await startSmtpServer(serverCertificate, options)).url });
  }
  await assertRefusal('SMTP_URL', /Invalid login/, { SMTP_URL: deployment.smtp.url.replace('word@', '@') });
});

test('refuses S3 with TLS 1.1, a bad certificate or wrong credentials', async (context) => {
  for (const [{ cert, key }, reason, options] of [[certificate, /protocol/, TLS_1_1], ...BAD_CERTIFICATES]) {
    const server = createServer({ cert, key, ...options }, (_request, response) => response.end());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    context.after(() => server.close());
    await assertRefusal('S3_ENDPOINT', reason, { S3_ENDPOINT: `https://localhost:${server.address().port}` });
  }
  await assertRefusal('S3_BUCKET', /S3_SECRET_ACCESS_KEY.*403/, { S3_SECRET_ACCESS_KEY: 'wrong' });
});

test('refuses MySQL with a bad certificate or no TLS', async (context) => {
  const loadCertificate = ({ certFile, keyFile }) =>
    mysql.queryAsRoot('SET GLOBAL ssl_cert = ?, ssl_key = ?; ALTER INSTANCE RELOAD TLS NO ROLLBACK ON ERROR', [
      certFile,
      keyFile,
    ]);
  context.after(() => loadCertificate(certificate));
  const missingCertificate = { certFile: 'missing', keyFile: 'missing' };
  for (const [serverCertificate, reason] of [...BAD_CERTIFICATES, [missingCertificate, /not support secure/]]) {
    await loadCertificate(serverCertificate);
    await assertRefusal('DATABASE_URL', reason);
  }
});

test('refuses a database account that can alter the audit log', async () => {
  await assertRefusal('DATABASE_URL', /can alter the audit log/, { DATABASE_URL: mysql.ownerUrl });
  for (const privilege of [
    'UPDATE (actor_id) ON deckle.audit_events',
    'DELETE ON deckle.*',
    'DROP ON deckle.audit_events',
  ]) {
    await mysql.queryAsRoot(`GRANT ${privilege} TO deckle_app`);
    await assertRefusal('DATABASE_URL', /can alter the audit log/).finally(() =>
      mysql.queryAsRoot(`REVOKE ${privilege} FROM deckle_app`),
    );
  }
});

test('the runtime account can only append to the audit log, with the binary log on', async (context) => {
  assert.deepEqual(await mysql.queryAsRoot('SELECT @@log_bin AS isOn'), [{ isOn: 1 }]);
  const connection = await createConnection({ uri: mysql.runtimeUrl, ssl: { ca: authority.cert } });
  context.after(() => connection.end());
  await connection.query("INSERT INTO audit_events (id, occurred_at, action) VALUES (1, NOW(), 'card.deleted')");
  const statements = [
    "UPDATE audit_events SET action = 'none'",
    'DELETE FROM audit_events',
    "REPLACE INTO audit_events (id, occurred_at, action) VALUES (1, NOW(), 'none')",
    "INSERT INTO audit_events (id, occurred_at, action) VALUES (1, NOW(), '') ON DUPLICATE KEY UPDATE action = 'none'",
    'TRUNCATE audit_events',
    'DROP TABLE audit_events',
    'RENAME TABLE audit_events TO other',
    'ALTER TABLE audit_events DROP COLUMN actor_id',
    "CREATE TRIGGER blank BEFORE INSERT ON audit_events FOR EACH ROW SET NEW.action = ''",
  ];
  for (const statement of statements) {
    await assert.rejects(connection.query(statement), { code: /ER_TABLEACCESS_DENIED_ERROR|NEED_SUPER/ }, statement);
  }
  assert.equal(JSON.parse((await deployment.runAdmin(['audit-log'])).stdout).action, 'card.deleted');
});
