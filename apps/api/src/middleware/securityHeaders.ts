import { commonErrors } from '@deckle/shared';
import cors from 'cors';
import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import { ApiError } from '../lib/apiError';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** React Native Web inserts style elements and reads photos through blob URLs. No page runs an inline script. */
function getWebAppDirectives(publicUrl: string, crashReportOrigin?: string): Record<string, string[]> {
  const mediaSources = ["'self'", publicUrl, 'blob:', 'data:'];
  return {
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: mediaSources,
    mediaSrc: ['blob:'],
    connectSrc: mediaSources.concat(crashReportOrigin ?? []),
  };
}

export function createSecurityHeaders(publicUrl: string, crashReportOrigin?: string): RequestHandler {
  const createHelmet = (directives: Record<string, string[]>): RequestHandler =>
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          scriptSrc: ["'self'"],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
          ...directives,
        },
      },
      xFrameOptions: { action: 'deny' },
    });
  const setDefaultHeaders = createHelmet({});
  const setWebAppHeaders = createHelmet(getWebAppDirectives(publicUrl, crashReportOrigin));
  return (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    (/^\/app(\/|$)/.test(request.path) ? setWebAppHeaders : setDefaultHeaders)(request, response, next);
  };
}

/** The staff routes are never cross-origin. */
export function createCorsPolicy(allowedOrigins: string[]): RequestHandler {
  const options = {
    origin: allowedOrigins,
    credentials: true,
    exposedHeaders: ['Retry-After', 'Content-Disposition'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  };
  return cors<Request>((request, callback) =>
    callback(null, /^\/ops(\/|$)/i.test(request.path) ? { origin: false } : options),
  );
}

/** Refuses a request that a page of another origin sent. Browsers send `Origin` with every write. */
export function createOriginCheck(publicUrl: string): RequestHandler {
  return (request, _response, next) => {
    const origin = request.get('Origin');
    const isSameOrigin =
      origin === undefined || origin === publicUrl || origin === `${request.protocol}://${request.host}`;
    next(isSameOrigin ? undefined : new ApiError(commonErrors.forbidden));
  };
}
