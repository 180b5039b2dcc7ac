import { get } from 'node:https';
import type { TLSSocket } from 'node:tls';
import { Gauge, Registry } from 'prom-client';
import { VERIFIED_TLS } from '../config';
import { SECOND_MS } from '../lib/time';
import type { ServiceContext } from '../services/context';

const PROBE_TIMEOUT_MS = 4 * SECOND_MS;

function requestReadiness({ publicUrl, metrics }: ServiceContext): Promise<boolean> {
  // With no agent there is no resumed TLS session, which would carry no certificate.
  const options = { ...VERIFIED_TLS, agent: false, signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) };
  return new Promise((resolve) => {
    get(`${publicUrl}/health/ready`, options, (response) => {
      const certificate = (response.socket as TLSSocket).getPeerX509Certificate();
      if (certificate) metrics.certificateExpiry.labels('public').set(Date.parse(certificate.validTo) / SECOND_MS);
      resolve(response.resume().statusCode === 200);
    }).on('error', () => resolve(false));
  });
}

/** Requests the site as a user would, through DNS and the proxy. */
export async function probePublicUrl(context: ServiceContext): Promise<Registry> {
  const registry = new Registry();
  new Gauge({
    name: 'deckle_public_url_up',
    help: 'Whether PUBLIC_URL answers the readiness check with a valid certificate.',
    registers: [registry],
  }).set(Number(await requestReadiness(context)));
  return registry;
}
