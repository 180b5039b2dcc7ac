import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  jobDuration: Histogram<'type' | 'outcome'>;
  signInFailures: Counter<'audience'>;
  decryptionFailures: Counter;
  certificateExpiry: Gauge<'certificate'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  const metrics: Metrics = {
    registry,
    requestDuration: new Histogram({
      name: 'deckle_http_request_duration_seconds',
      help: 'Duration of HTTP requests by route pattern.',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    jobDuration: new Histogram({
      name: 'deckle_job_duration_seconds',
      help: 'Duration of job attempts.',
      labelNames: ['type', 'outcome'],
      registers,
    }),
    signInFailures: new Counter({
      name: 'deckle_sign_in_failures_total',
      help: 'Sign-in attempts with wrong credentials.',
      labelNames: ['audience'],
      registers,
    }),
    decryptionFailures: new Counter({
      name: 'deckle_decryption_failures_total',
      help: 'Ciphertexts that were altered, misplaced or written with an unknown key.',
      registers,
    }),
    certificateExpiry: new Gauge({
      name: 'deckle_certificate_expiry_timestamp_seconds',
      help: "When the process's own (internal) or the site's (public) TLS certificate expires.",
      labelNames: ['certificate'],
      registers,
    }),
  };
  // Prometheus sees no increase in a series whose first sample is already above zero.
  for (const audience of ['member', 'staff']) metrics.signInFailures.inc({ audience }, 0);
  return metrics;
}
