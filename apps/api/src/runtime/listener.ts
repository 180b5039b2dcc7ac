import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { readSettingFile, VERIFIED_TLS, type ServiceSettings } from '../config';
import { OperationalError } from '../lib/operationalError';
import { MINUTE_MS, SECOND_MS } from '../lib/time';
import { reportError, type ServiceContext } from '../services/context';

/** Longer than the proxy's, so that the proxy never sends a request on a connection that is being closed. */
const SERVER_OPTIONS = { keepAliveTimeout: 130 * SECOND_MS };
const CERTIFICATE_RELOAD_INTERVAL_MS = 10 * MINUTE_MS;

/** The server reads a renewed certificate periodically and on SIGHUP, and keeps the previous one if that fails. */
function createTlsServer(context: ServiceContext, certificateFile: string, keyFile: string): Server {
  const server = createHttpsServer(SERVER_OPTIONS);

  function loadCertificate(onError: (error: Error) => void): void {
    try {
      const cert = readSettingFile('TLS_CERT_FILE', certificateFile);
      server.setSecureContext({
        cert,
        key: readSettingFile('TLS_KEY_FILE', keyFile),
        minVersion: VERIFIED_TLS.minVersion,
      });
      context.metrics.certificateExpiry
        .labels('internal')
        .set(Date.parse(new X509Certificate(cert).validTo) / SECOND_MS);
    } catch (error) {
      onError(error as Error);
    }
  }

  const reloadCertificate = (): void =>
    loadCertificate((error) => reportError(context, error, 'Certificate reload failed'));
  loadCertificate((error) => {
    throw error instanceof OperationalError
      ? error
      : new OperationalError(`TLS_CERT_FILE or TLS_KEY_FILE: ${error.message}`);
  });
  setInterval(reloadCertificate, CERTIFICATE_RELOAD_INTERVAL_MS).unref();
  process.on('SIGHUP', reloadCertificate);
  return server;
}

export async function startListener(
  context: ServiceContext,
  settings: ServiceSettings,
  portName: 'PORT' | 'METRICS_PORT',
  handleRequest: RequestListener,
): Promise<Server> {
  const { HOST, TLS_CERT_FILE, TLS_KEY_FILE } = settings;
  const server =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? createTlsServer(context, TLS_CERT_FILE, TLS_KEY_FILE)
      : createHttpServer(SERVER_OPTIONS);
  server.on('request', handleRequest).listen(settings[portName], HOST);
  await once(server, 'listening').catch((error: Error) => {
    throw new OperationalError(`${portName}: ${error.message}`);
  });
  return server;
}
