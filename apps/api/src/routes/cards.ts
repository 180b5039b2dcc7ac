import { cardEndpoints } from '@deckle/shared';
import { mapPage } from '../lib/pagination';
import { getAccessibleCard } from '../services/cards/cardAccess';
import { createCard } from '../services/cards/cardCreation';
import { updateCard } from '../services/cards/cardEditing';
import { listCards } from '../services/cards/cardListing';
import { mergeCards } from '../services/cards/cardMerging';
import { transferCards } from '../services/cards/cardTransfer';
import { createCardView } from '../services/cards/cardView';
import { retryDigitization } from '../services/cards/digitizationQueue';
import { findOutlines, uploadPhoto } from '../services/cards/photoUploads';
import { deleteCard, listTrash, restoreCard } from '../services/cards/trash';
import { defineMemberRoute } from './route';

export const cardRoutes = [
  defineMemberRoute(cardEndpoints.createCard, async ({ context, userId, body }) =>
    createCardView(context, userId, await createCard(context, userId, body)),
  ),
  defineMemberRoute(cardEndpoints.listCards, async ({ context, userId, query }) =>
    mapPage(await listCards(context, userId, query), (card) => createCardView(context, userId, card)),
  ),
  defineMemberRoute(cardEndpoints.getCard, async ({ context, userId, params }) =>
    createCardView(context, userId, await getAccessibleCard(context, userId, params.id)),
  ),
  defineMemberRoute(cardEndpoints.updateCard, async ({ context, userId, params, body }) =>
    createCardView(context, userId, await updateCard(context, userId, params.id, body)),
  ),
  defineMemberRoute(cardEndpoints.deleteCard, ({ context, userId, params }) => deleteCard(context, userId, params.id)),
  defineMemberRoute(cardEndpoints.listTrash, async ({ context, userId, query }) =>
    mapPage(await listTrash(context, userId, query), (card) => createCardView(context, userId, card)),
  ),
  defineMemberRoute(cardEndpoints.restoreCard, async ({ context, userId, params }) =>
    createCardView(context, userId, await restoreCard(context, userId, params.id)),
  ),
  defineMemberRoute(cardEndpoints.mergeCard, async ({ context, userId, params, body }) =>
    createCardView(context, userId, await mergeCards(context, userId, params.id, body.targetId)),
  ),
  defineMemberRoute(cardEndpoints.transferCards, async ({ context, userId, body }) => ({
    items: (await transferCards(context, userId, body)).map((card) => createCardView(context, userId, card)),
  })),
  defineMemberRoute(cardEndpoints.uploadImage, async ({ context, userId, params, body, file }) => ({
    path: await uploadPhoto(context, userId, { ...body, cardId: params.id, bytes: file.bytes }),
  })),
  defineMemberRoute(cardEndpoints.retryCard, async ({ context, userId, params }) =>
    createCardView(context, userId, await retryDigitization(context, userId, params.id)),
  ),
  defineMemberRoute(cardEndpoints.findOutlines, async ({ context, userId, file }) => ({
    outlines: await findOutlines(context, userId, file.bytes),
  })),
];
