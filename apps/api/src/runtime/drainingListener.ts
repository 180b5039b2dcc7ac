import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { ServiceSettings } from '../config';
import { SECOND_MS } from '../lib/time';
import type { ServiceContext } from '../services/context';
import type { RunningService } from './lifecycle';
import { startListener } from './listener';

/** The time that the proxy or the cluster gets to stop routing here. */
const DEREGISTRATION_DELAY_MS = 5 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Serves PORT. On `stop`, readiness fails while requests are still served, and then those in progress complete. */
export async function startDrainingListener(
  context: ServiceContext,
  settings: ServiceSettings,
  handleRequest: RequestListener,
): Promise<RunningService> {
  let isDraining = false;
  const server = await startListener(context, settings, 'PORT', (request, response) => {
    if (isDraining) response.setHeader('Connection', 'close');
    if (isDraining && request.url === '/health/ready') response.writeHead(503).end();
    else handleRequest(request, response);
  });
  return {
    async stop() {
      isDraining = true;
      await setTimeout(DEREGISTRATION_DELAY_MS);
      // A request that began before the drain leaves a keep-alive connection behind, which close() would wait for.
      setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
      await once(server.close(), 'close');
    },
  };
}
