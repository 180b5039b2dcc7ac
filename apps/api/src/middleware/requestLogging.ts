import type { RequestHandler } from 'express';
import { SECOND_MS } from '../lib/time';
import type { ServiceContext } from '../services/context';

/** Records the route's pattern and never the URL, which can hold a slug, a token or search text. */
export function createRequestLogger({ logger, metrics }: ServiceContext): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.once('finish', () => {
      const labels = {
        method: request.method,
        route: String(request.route?.path ?? 'other'),
        status: response.statusCode,
      };
      logger.info({ ...labels, durationMs: Math.round(stopTimer(labels) * SECOND_MS) }, 'Request completed');
    });
    next();
  };
}
