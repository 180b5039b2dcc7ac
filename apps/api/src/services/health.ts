import { sql } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '../lib/time';
import type { ServiceContext } from './context';

const PROBE_TIMEOUT_MS = 3 * SECOND_MS;

/** Whether MySQL and the media store answer. SMTP is not probed, because mail waits in the job queue. */
export function checkReadiness(context: ServiceContext): Promise<boolean> {
  const probes = Promise.all([sql`SELECT 1`.execute(context.db), context.mediaStore.checkHealth()]);
  return Promise.race([
    probes.then(
      () => true,
      () => false,
    ),
    setTimeout(PROBE_TIMEOUT_MS, false, { ref: false }),
  ]);
}
