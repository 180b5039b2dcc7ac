import express, { Router, type RequestHandler } from 'express';
import { basename, extname } from 'node:path';

/** Expo puts a content hash in the names of bundles, fonts and images. */
const HASHED_FILE_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

export function serveStaticFiles(directory: string): RequestHandler {
  return express.static(directory, {
    setHeaders(response, path) {
      response.set(
        'Cache-Control',
        HASHED_FILE_NAME.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      // The default scope ends in a slash, which would leave the bare mount path without an offline page.
      if (basename(path) === 'sw.js') response.set('Service-Worker-Allowed', response.req.baseUrl);
    },
  });
}

/** Serves the files of `directory`, and its `index.html` for every other path with no file extension. */
export function serveSinglePageApp(directory: string): Router {
  return Router()
    .use(serveStaticFiles(directory))
    .get('/{*path}', (request, response, next) =>
      extname(request.path) ? next() : response.sendFile('index.html', { root: directory }),
    );
}
