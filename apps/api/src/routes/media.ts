import { mediaEndpoints } from '@deckle/shared';
import { downloadMedia, signMediaUrl } from '../services/mediaUrls';
import { defineMemberRoute, definePublicRoute } from './route';

export const mediaRoutes = [
  definePublicRoute(mediaEndpoints.getMedia, async ({ context, params, query, response }) => {
    const { bytes, contentType, fileName } = await downloadMedia(context, params.path, query.token);
    if (fileName) response.attachment(fileName);
    // The URL is the credential, so an app on another origin may embed it.
    response.type(contentType).set('Cross-Origin-Resource-Policy', 'cross-origin').send(bytes);
  }),
  defineMemberRoute(mediaEndpoints.signMediaUrls, async ({ context, userId, body }) => ({
    urls: Object.fromEntries(body.paths.map((path) => [path, signMediaUrl(context, userId, path)])),
  })),
];
