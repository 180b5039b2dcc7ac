import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createAuthority } from './support/certificates';
import { DEPLOY_DIRECTORY } from './support/deployment';
import { createTemporaryDirectory, findFreePort, runProgram, startProgram } from './support/programs';

/** Starts a Kubernetes API server with no controller and no node, so that it validates objects and runs none. */
async function startKubernetesApi() {
  const directory = createTemporaryDirectory('kubernetes');
  const authority = await createAuthority();
  const { certFile, keyFile } = await authority.issueCertificate('localhost');
  const [port, token] = [await findFreePort(), randomUUID()];
  const [clientUrl, peerUrl] = [`http://127.0.0.1:${await findFreePort()}`, `http://127.0.0.1:${await findFreePort()}`];
  writeFileSync(join(directory, 'tokens.csv'), `${token},admin,admin\n`);
  startProgram('etcd', [
    `--data-dir=${join(directory, 'etcd')}`,
    ...[`--listen-client-urls=${clientUrl}`, `--advertise-client-urls=${clientUrl}`],
    ...[
      `--listen-peer-urls=${peerUrl}`,
      `--initial-advertise-peer-urls=${peerUrl}`,
      `--initial-cluster=default=${peerUrl}`,
    ],
  ]);
  const server = startProgram('kube-apiserver', [
    `--etcd-servers=${clientUrl}`,
    ...['--bind-address=127.0.0.1', '--advertise-address=127.0.0.1', '--endpoint-reconciler-type=none'],
    ...[`--secure-port=${port}`, `--tls-cert-file=${certFile}`, `--tls-private-key-file=${keyFile}`],
    ...[`--service-account-key-file=${certFile}`, `--service-account-signing-key-file=${keyFile}`],
    ...['--service-account-issuer=https://localhost', '--service-cluster-ip-range=10.0.0.0/24'],
    `--token-auth-file=${join(directory, 'tokens.csv')}`,
  ]);
  const connectionArgs = [
    `--server=https://localhost:${port}`,
    `--certificate-authority=${authority.certFile}`,
    `--token=${token}`,
  ];
  const runKubectl = (args, options) =>
    runProgram('kubectl', [...connectionArgs, '--warnings-as-errors', ...args], options);
  await server.waitUntil(
    async () => (await runKubectl(['get', '--raw=/readyz'], { expectedCodes: [0, 1] })).stdout === 'ok',
  );
  return runKubectl;
}

test('a Kubernetes API server accepts the manifests under the restricted pod profile', async () => {
  const runKubectl = await startKubernetesApi();
  await runKubectl(['apply', '--validate=strict', '--kustomize', DEPLOY_DIRECTORY]);
  const control = await runKubectl(['-n', 'deckle', 'create', 'deployment', 'root', '--image=root'], {
    expectedCodes: [1],
  });
  assert.match(control.output, /would violate PodSecurity "restricted/);

  const { items } = JSON.parse(
    (await runKubectl(['-n', 'deckle', 'get', 'deployment', 'api', 'worker', 'edge', '-ojson'])).stdout,
  );
  for (const { metadata, spec } of items) {
    const [{ resources, livenessProbe, securityContext }] = spec.template.spec.containers;
    assert.ok(resources.limits.memory && livenessProbe && securityContext.readOnlyRootFilesystem, metadata.name);
    await runKubectl(['-n', 'deckle', 'get', 'poddisruptionbudget', metadata.name]);
  }
});

test("Compose accepts its file, publishes only Caddy, and keeps the owner's and backup secrets from the API", async () => {
  const { stdout } = await runProgram('docker-compose', ['--profile=admin', 'config', '--format=json'], {
    cwd: DEPLOY_DIRECTORY,
  });
  const services = Object.entries(JSON.parse(stdout).services);
  const findServices = (predicate) => services.filter(([, service]) => predicate(service)).map(([name]) => name);
  const findHolders = (secretName) =>
    findServices(({ secrets }) => secrets.some(({ source }) => source === secretName));
  assert.deepEqual(
    findServices(({ ports }) => ports?.some((port) => port.host_ip !== '127.0.0.1')),
    ['caddy'],
  );
  assert.deepEqual(
    findServices((service) => !service.read_only || !service.cap_drop.includes('ALL')),
    [],
  );
  assert.deepEqual(findHolders('database-owner-url'), ['admin', 'migrate']);
  assert.deepEqual(findHolders('backup-s3-secret'), ['admin', 'backup']);
});
