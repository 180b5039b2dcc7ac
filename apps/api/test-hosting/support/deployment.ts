import { join } from 'node:path';
import { Agent, fetch } from 'undici';
import { ROOT_DIRECTORY } from '../../../../dev/paths';
import { createClient, waitUntil } from '../../test/support/clients';
import { createAuthority } from './certificates';
import { startMysqlServer } from './mysqlServer';
import { findFreePort, runProgram, SLOW_TIMEOUT_MS, startProgram } from './programs';
import { startS3Server } from './s3Server';
import { startSmtpServer } from './smtpServer';

export const DEPLOY_DIRECTORY = join(ROOT_DIRECTORY, 'deploy');
const INTERNAL_HOSTNAME = 'deckle.internal';

/** An API or worker process that keeps its ports across restarts. `programs` holds every run, for its log. */
async function createReplica(deployment, entryName) {
  const [port, metricsPort] = [await findFreePort(), await findFreePort()];
  const connect = { ca: deployment.ca, servername: INTERNAL_HOSTNAME };
  const replica = {
    port,
    metricsPort,
    programs: [],
    spawn(overrides) {
      const environment = { ...deployment.environment, PORT: port, METRICS_PORT: metricsPort, ...overrides };
      replica.program = startProgram(process.execPath, [deployment.getEntryPath(entryName)], { environment });
      replica.programs.push(replica.program);
      return replica.program;
    },
    start: (overrides) => replica.spawn(overrides).waitForOutput('"msg":"Started"'),
    async readMetrics() {
      const dispatcher = new Agent({ connect, pipelining: 0 });
      return (await fetch(`https://127.0.0.1:${metricsPort}/metrics`, { dispatcher })).text();
    },
  };
  return replica;
}

/** Runs deploy/Caddyfile as it is, on loopback and with no ACME. */
function startCaddy({ url, apis, authority, certificate }, { globalOptions = [], ...overrides } = {}) {
  const environment = {
    PUBLIC_URL: url,
    PUBLIC_CERTIFICATE: `${certificate.certFile} ${certificate.keyFile}`,
    INTERNAL_CA_FILE: authority.certFile,
    API_UPSTREAMS: apis.map(({ port }) => `127.0.0.1:${port}`).join(' '),
    CADDY_GLOBAL_OPTIONS: ['auto_https off', 'ocsp_stapling off', 'default_bind 127.0.0.1', ...globalOptions].join(
      '\n',
    ),
    ...overrides,
  };
  return startProgram('caddy', ['run', '--config', join(DEPLOY_DIRECTORY, 'Caddyfile')], { environment });
}

/**
 * Starts MySQL, S3 and SMTP over TLS for the build in `installDirectory`, and nothing of Deckle itself. The result
 * works as the `server` of the helpers in test/support.
 */
export async function prepareDeployment(installDirectory = ROOT_DIRECTORY) {
  const authority = await createAuthority();
  const certificate = await authority.issueCertificate('localhost');
  const internalCertificate = await authority.issueCertificate(INTERNAL_HOSTNAME);
  const [mysql, s3, smtp] = await Promise.all([
    startMysqlServer(certificate),
    startS3Server(authority, certificate),
    startSmtpServer(certificate),
  ]);
  const [media, backups] = [await s3.createBucket(), await s3.createBucket('BACKUP_')];
  const url = `https://localhost:${await findFreePort()}`;
  const deployment = {
    ...{ url, authority, certificate, internalCertificate, mysql, s3, smtp, media, backups },
    ca: authority.cert,
    mails: smtp.mails,
    environment: {
      ...media.environment,
      ...backups.environment,
      NODE_ENV: 'production',
      NODE_EXTRA_CA_CERTS: authority.certFile,
      PUBLIC_URL: url,
      DATABASE_URL: mysql.runtimeUrl,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Deckle <no-reply@deckle.example>',
      TLS_CERT_FILE: internalCertificate.certFile,
      TLS_KEY_FILE: internalCertificate.keyFile,
    },
    /** The workers run the jobs. */
    async runJobs() {},
    getEntryPath: (name) => join(installDirectory, `apps/api/dist/${name}.js`),
    runAdmin: (args, { expectedCodes, ...overrides } = {}) =>
      runProgram(process.execPath, [deployment.getEntryPath('cli'), ...args], {
        expectedCodes,
        environment: { ...deployment.environment, ...overrides },
      }),
    runMigrations: () => deployment.runAdmin(['migrate'], { DATABASE_URL: mysql.ownerUrl }),
    startCaddy: (overrides) => startCaddy(deployment, overrides),
    listReplicas: () => [...deployment.apis, ...deployment.workers],
    readLogs: () =>
      [deployment.caddy, ...deployment.listReplicas().flatMap(({ programs }) => programs)]
        .map(({ output }) => output)
        .join(''),
    waitForReadiness: (expectedStatus = 200) =>
      waitUntil(
        () =>
          createClient(deployment)
            .get('/health/ready')
            .then(
              ({ status }) => status === expectedStatus,
              () => false,
            ),
        SLOW_TIMEOUT_MS,
      ),
  };
  deployment.environment.ENCRYPTION_KEYS = (await deployment.runAdmin(['generate-key'])).stdout.trim();
  deployment.apis = [await createReplica(deployment, 'index'), await createReplica(deployment, 'index')];
  deployment.workers = [await createReplica(deployment, 'worker'), await createReplica(deployment, 'worker')];
  return deployment;
}

/** Also migrates, and starts two API replicas, two workers and Caddy. */
export async function startDeployment(installDirectory) {
  const deployment = await prepareDeployment(installDirectory);
  await deployment.runMigrations();
  await Promise.all(deployment.listReplicas().map((replica) => replica.start()));
  deployment.caddy = deployment.startCaddy();
  await deployment.caddy.waitForOutput('serving initial configuration');
  await deployment.waitForReadiness();
  return deployment;
}
