import { onlineCardEndpoints } from '@deckle/shared';
import { createCardView } from '../services/cards/cardView';
import { findPublicCard, findPublicPhoto, getOnlineCard, saveOnlineCard } from '../services/profiles/onlineCards';
import { sendCardPage, sendCardPhoto, sendUnavailablePage, sendVCard } from './publicCardResponses';
import { defineMemberRoute, definePublicRoute } from './route';

export const onlineCardRoutes = [
  definePublicRoute(onlineCardEndpoints.getOnlineCardPage, async (input) => {
    const publicCard = await findPublicCard(input.context, input.params.slug);
    return publicCard ? sendCardPage(input, publicCard.page) : sendUnavailablePage(input);
  }),
  definePublicRoute(onlineCardEndpoints.getOnlineCardVCard, async (input) => {
    const profile = (await findPublicCard(input.context, input.params.slug))?.profile;
    return profile ? sendVCard(input, { uid: profile.vCardUid, fields: profile.fields }) : sendUnavailablePage(input);
  }),
  definePublicRoute(onlineCardEndpoints.getOnlineCardPhoto, async (input) => {
    const jpeg = await findPublicPhoto(input.context, input.params.slug);
    return jpeg ? sendCardPhoto(input, jpeg) : sendUnavailablePage(input);
  }),
  defineMemberRoute(onlineCardEndpoints.getOnlineCard, ({ context, caller, params }) =>
    getOnlineCard(context, caller, params.slug),
  ),
  defineMemberRoute(onlineCardEndpoints.saveOnlineCard, async ({ context, caller, userId, params }) =>
    createCardView(context, userId, await saveOnlineCard(context, caller, userId, params.slug)),
  ),
];
