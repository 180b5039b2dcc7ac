import { syncEndpoints } from '@deckle/shared';
import { syncCards } from '../services/sync';
import { defineMemberRoute } from './route';

export const syncRoutes = [
  defineMemberRoute(syncEndpoints.syncCards, ({ context, userId, body }) => syncCards(context, userId, body.versions)),
];
