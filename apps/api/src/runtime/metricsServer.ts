import express from 'express';
import { setTimeout } from 'node:timers/promises';
import { Registry } from 'prom-client';
import type { ServiceSettings } from '../config';
import { SECOND_MS } from '../lib/time';
import { reportError, type ServiceContext } from '../services/context';
import { startListener } from './listener';

const COLLECTION_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Serves `/metrics` and `/health/live` on METRICS_PORT, if that is set. When `collectMetrics` fails, as it does in an
 * outage, the process's own metrics are still served.
 */
export async function startMetricsServer(
  context: ServiceContext,
  settings: ServiceSettings,
  collectMetrics: (context: ServiceContext) => Promise<Registry>,
): Promise<void> {
  if (settings.METRICS_PORT === undefined) return;
  const app = express()
    .disable('x-powered-by')
    .get('/health/live', (_request, response) => response.json({ status: 'ok' }))
    .get('/metrics', async (_request, response) => {
      const collected = await Promise.race([
        collectMetrics(context).catch((error) => reportError(context, error, 'Metrics collection failed')),
        setTimeout(COLLECTION_TIMEOUT_MS, undefined, { ref: false }),
      ]);
      const registry = Registry.merge([context.metrics.registry, collected ?? new Registry()]);
      response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
    });
  await startListener(context, settings, 'METRICS_PORT', app);
}
