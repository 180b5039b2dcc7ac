import type { JobDefinition } from '../models/jobs';
import type { ServiceContext } from '../services/context';

type JobFunction<Payload> = (context: ServiceContext, payload: Payload) => Promise<void>;

interface HandlerOptions<Payload> {
  /** Also run the job at this interval, with a `null` payload. */
  intervalMs?: number;
  /** Runs instead of the job once it has failed, or crashed its worker, too often. */
  onExhausted?: JobFunction<Payload>;
}

export interface JobHandler extends JobDefinition<unknown>, HandlerOptions<unknown> {
  run: JobFunction<unknown>;
}

/** `run` must be safe to run twice: a job is delivered at least once. */
export function defineJobHandler<Payload>(
  definition: JobDefinition<Payload>,
  run: JobFunction<Payload>,
  options: HandlerOptions<Payload> = {},
): JobHandler {
  return { ...definition, ...options, run } as JobHandler;
}
