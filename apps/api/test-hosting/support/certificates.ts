import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory, runProgram } from './programs';

async function createCertificate(args) {
  const directory = createTemporaryDirectory('certificate');
  const [certFile, keyFile] = ['tls.crt', 'tls.key'].map((name) => join(directory, name));
  const keyArgs = ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes', '-keyout', keyFile];
  await runProgram('openssl', ['req', '-x509', ...keyArgs, '-out', certFile, ...args]);
  return { certFile, keyFile, cert: readFileSync(certFile), key: readFileSync(keyFile) };
}

export async function createAuthority() {
  const authority = await createCertificate(['-subj', '/CN=Test authority']);
  return {
    ...authority,
    issueCertificate: (hostname, dayCount = 30) =>
      createCertificate([
        ...[
          '-subj',
          `/CN=${hostname}`,
          '-days',
          String(dayCount),
          '-CA',
          authority.certFile,
          '-CAkey',
          authority.keyFile,
        ],
        ...['-addext', `subjectAltName=DNS:${hostname}`, '-addext', 'basicConstraints=CA:FALSE'],
      ]),
  };
}
