import { S3 } from '@aws-sdk/client-s3';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createS3MediaStore } from '../../src/adapters/s3MediaStore';
import { createTemporaryDirectory, findFreePort, startProgram } from './programs';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);

/** A TCP relay to `targetPort`. Stopping it resets the open connections and refuses new ones. */
async function startRelay(targetPort) {
  const port = await findFreePort();
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect({ host: '127.0.0.1', port: targetPort, noDelay: true }), socket, () =>
      sockets.delete(socket),
    );
  }).unref();
  const relay = {
    port,
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
  await relay.start();
  return relay;
}

/** Starts SeaweedFS on loopback, with TLS and signed requests on its S3 port. */
export async function startS3Server(authority, { certFile, keyFile }) {
  const directory = createTemporaryDirectory('s3');
  const credentials = { accessKeyId: 'deckle', secretAccessKey: randomUUID() };
  const identity = {
    name: 'deckle',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin'],
  };
  const flags = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 100,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(directory, 'filer.sock'),
    s3: true,
    's3.config': join(directory, 'identities.json'),
    's3.cert.file': certFile,
    's3.key.file': keyFile,
    's3.localSocket': join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const name of PORT_FLAGS) flags[name] = await findFreePort();
  writeFileSync(flags['s3.config'], JSON.stringify({ identities: [identity] }));
  const program = startProgram('weed', [
    'server',
    ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
  ]);
  const options = {
    endpoint: `https://localhost:${flags['s3.port']}`,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials,
  };
  const tls = { ca: authority.cert };
  const client = new S3({ ...options, requestHandler: { httpsAgent: tls } });
  await program.waitUntil(() => client.listBuckets().catch(() => false));
  const relay = await startRelay(flags['s3.port']);

  return {
    relay,
    options: { ...options, tls },
    /** Returns the new bucket as a `MediaStore`, and the settings that reach it through the relay. */
    async createBucket(prefix = '') {
      const bucket = randomUUID();
      await client.createBucket({ Bucket: bucket });
      const store = createS3MediaStore({ ...options, tls, bucket });
      // The gateway answers before the volume server has joined.
      await program.waitUntil(() =>
        store.putObject('probe', Buffer.from('probe')).then(
          () => true,
          () => false,
        ),
      );
      await store.deleteObject('probe');
      const environment = {
        [`${prefix}S3_ENDPOINT`]: `https://localhost:${relay.port}`,
        [`${prefix}S3_BUCKET`]: bucket,
        [`${prefix}S3_ACCESS_KEY_ID`]: credentials.accessKeyId,
        [`${prefix}S3_SECRET_ACCESS_KEY`]: credentials.secretAccessKey,
      };
      return { store, environment };
    },
  };
}
