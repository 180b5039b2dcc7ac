import { commonErrors } from '@deckle/shared';
import express, { type Express } from 'express';
import { ApiError } from './lib/apiError';
import { createErrorHandler } from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogging';
import { createCorsPolicy, createOriginCheck, createSecurityHeaders } from './middleware/securityHeaders';
import { serveSinglePageApp, serveStaticFiles } from './middleware/staticFiles';
import { ROUTES } from './routes';
import type { ServiceContext } from './services/context';

export interface HttpOptions {
  /** Origins, other than the API's own, whose pages may call it. */
  corsOrigins: string[];
  /** The number of reverse proxies in front of the API. The client's address is read from `X-Forwarded-For` past them. */
  trustedProxyCount: number;
  /** The Expo web export, served at `/app`. */
  webAppDirectory: string;
  /** The built operator console, served at `/ops`. */
  consoleDirectory: string;
  /** The origin of the Sentry DSN that the web app was built with. */
  crashReportOrigin?: string;
}

export function createApiServer(context: ServiceContext, options: HttpOptions): Express {
  const app = express();
  app.set('trust proxy', options.trustedProxyCount);
  app.disable('etag');
  app.use(createRequestLogger(context));
  app.use(createSecurityHeaders(context.publicUrl, options.crashReportOrigin));
  app.use(createCorsPolicy(options.corsOrigins));
  app.use('/ops', createOriginCheck(context.publicUrl));
  for (const { endpoint, handleRequest } of ROUTES) {
    app[endpoint.method](endpoint.path, (request, response) => handleRequest({ context, request, response }));
  }
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', serveSinglePageApp(options.webAppDirectory));
  app.use('/ops', serveStaticFiles(options.consoleDirectory));
  app.use((_request, _response, next) => next(new ApiError(commonErrors.not_found)));
  app.use(createErrorHandler(context));
  return app;
}
