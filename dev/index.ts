import express from 'express';
import { execSync, fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createApiServer } from '../apps/api/src/app';
import { migrateDatabase } from '../apps/api/src/db/migrate';
import type { ServiceContext } from '../apps/api/src/services/context';
import { printBanner } from './banner';
import { createDevContext } from './context';
import { createDatabase, DATABASE_URL, exitOnSetupError, SetupError } from './database';
import { startMailCapture } from './mailCapture';
import { CLIENT_DIRECTORIES, MOBILE_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { seedDatabase } from './seed';
import { sendTotpCodes } from './totpCodes';

const PORT = Number(process.env.PORT || 3000);
const EXPO_PORT = Number(process.env.EXPO_PORT || 8081);
const { values: flags } = parseArgs({ options: { expo: { type: 'boolean' }, lan: { type: 'boolean' } } });

function getLanAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!entry) throw new SetupError('--lan needs a network interface with an IPv4 address.');
  return entry.address;
}

/** Makes this process and `child` end together. */
function superviseChild(child: ChildProcess): ChildProcess {
  process.once('exit', () => child.kill());
  return child.once('exit', (code) => process.exit(code ?? 1));
}

async function startApi(context: ServiceContext, mailRouter: express.Router, host: string): Promise<void> {
  const corsOrigins = ['localhost', '127.0.0.1', host].flatMap((name) =>
    [PORT, EXPO_PORT].map((port) => `http://${name}:${port}`),
  );
  const server = express()
    .disable('x-powered-by')
    .use(mailRouter)
    .get('/dev/totp', sendTotpCodes)
    .use('/app', (_request, response, next) =>
      existsSync(CLIENT_DIRECTORIES.webAppDirectory)
        ? next()
        : response.status(404).type('text').send('Run `npm run build` to serve the web app here.'),
    )
    .use(createApiServer(context, { ...CLIENT_DIRECTORIES, corsOrigins, trustedProxyCount: 0 }))
    .listen(PORT, flags.lan ? '0.0.0.0' : '127.0.0.1');
  await once(server, 'listening').catch((error: Error) => {
    throw new SetupError(`${error.message}. Set PORT to a free port.`);
  });
}

function startExpo(host: string): void {
  const expoCli = createRequire(join(MOBILE_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    EXPO_PUBLIC_API_URL: `http://${host}:${PORT}`,
  };
  const args = ['start', '--port', String(EXPO_PORT), flags.lan ? '--lan' : '--localhost'];
  superviseChild(fork(expoCli, args, { cwd: MOBILE_DIRECTORY, env, execArgv: [] }));
}

async function startDevEnvironment(): Promise<void> {
  await createDatabase(DATABASE_URL);
  const host = flags.lan ? getLanAddress() : '127.0.0.1';
  const mailCapture = await startMailCapture();
  const addresses = { publicUrl: `http://${host}:${PORT}`, smtpPort: mailCapture.smtpPort };
  const context = await createDevContext(addresses);
  await migrateDatabase(context.db);
  const workerReady = once(
    superviseChild(fork(join(import.meta.dirname, 'worker.ts'), [JSON.stringify(addresses)])),
    'message',
  );
  execSync('npm run --silent build --workspace @deckle/console', { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  await workerReady;
  await seedDatabase(context);
  await startApi(context, mailCapture.router, host);
  // The app and the API share a host name, so that the browser sends the SameSite refresh cookie.
  const expoHost = flags.lan ? host : 'localhost';
  printBanner(addresses.publicUrl, flags.expo ? `http://${expoHost}:${EXPO_PORT}` : undefined);
  if (flags.expo) startExpo(expoHost);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());
await startDevEnvironment().catch(exitOnSetupError);
