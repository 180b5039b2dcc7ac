import { cardEndpoints, cardErrors, commonErrors, mediaEndpoints } from '@deckle/shared';
import { HttpError } from './HttpError';
import type { MemoryServer } from './MemoryServer';

export const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const getMediaUrl = (path: string) => `/media/${path}?token=signed`;

/** No recognition runs: a test finishes a scan with `database.updateCard`. */
export function addMediaRoutes(server: MemoryServer) {
  const { database } = server;

  server.route(cardEndpoints.uploadImage, ({ user, params, body: { side }, file }) => {
    const card = database.requireCard(user, params.id);
    if (JPEG_SIGNATURE.some((byte, index) => file[index] !== byte)) throw new HttpError(cardErrors.unsupported_image);
    const storedPath = card[`${side}ImagePath`];
    if (storedPath && Buffer.compare(database.media.get(storedPath)!, file) === 0) return { path: storedPath };
    if (!card.missingSides.includes(side) && card.status !== 'failed') throw new HttpError(cardErrors.unexpected_image);
    const path = database.addMedia(file);
    database.updateCard(card, {
      [`${side}ImagePath`]: path,
      [`${side}ImageUrl`]: getMediaUrl(path),
      missingSides: card.missingSides.filter((missingSide) => missingSide !== side),
      status: 'processing',
      failureReason: null,
    });
    return { path };
  });
  server.route(cardEndpoints.retryCard, ({ user, params }) => {
    const card = database.requireCard(user, params.id);
    if (card.status !== 'failed') return card;
    if (!card.frontImagePath) throw new HttpError(cardErrors.photo_missing);
    return database.updateCard(card, { status: 'processing', failureReason: null });
  });
  server.route(cardEndpoints.findOutlines, () => ({ outlines: [] }));
  server.route(mediaEndpoints.signMediaUrls, ({ body }) => ({
    urls: Object.fromEntries(body.paths.map((path) => [path, getMediaUrl(path)])),
  }));
  server.route(mediaEndpoints.getMedia, ({ params, query }) => {
    const bytes = query.token && database.media.get(params.path);
    if (!bytes) throw new HttpError(commonErrors.not_found);
    return bytes;
  });
}
