import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from './paths';

export interface DevProcess {
  url: string;
  stop(): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs what `npm run dev:api` runs, on a free port, and resolves when it has printed its addresses. */
export async function startDevProcess(settings: {
  DATABASE_URL: string;
  MEDIA_DIRECTORY: string;
}): Promise<DevProcess> {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['--import', 'tsx', join(import.meta.dirname, 'index.ts')], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...settings, PORT: String(port) },
  });
  const closed = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    void closed.then(([code]) => reject(new Error(`The dev entry point exited with code ${code}: ${output}`)));
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes('Deckle is running')) resolve();
      });
    }
  });
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await closed;
    },
  };
}
