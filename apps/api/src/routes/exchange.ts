import { importExportEndpoints, onlineContactEndpoints, shareEndpoints } from '@deckle/shared';
import { slicePage } from '../lib/pagination';
import { createExport, getExport } from '../services/exchange/bookExports';
import { importCards } from '../services/exchange/cardImport';
import {
  createShareLink,
  findSharedContact,
  getShareLinkUrl,
  listShareLinks,
  revokeShareLink,
  shareCardByEmail,
} from '../services/exchange/cardSharing';
import {
  connectCardDavAccount,
  disconnectCardDavAccount,
  findCardDavAccount,
  saveOnlineContact,
} from '../services/exchange/onlineContacts';
import { sendCardPage, sendUnavailablePage, sendVCard } from './publicCardResponses';
import { defineMemberRoute, definePublicRoute } from './route';

export const exchangeRoutes = [
  defineMemberRoute(importExportEndpoints.importCards, ({ context, caller, userId, body, file }) =>
    importCards(context, userId, { ...body, bytes: file.bytes, language: caller.language }),
  ),
  defineMemberRoute(importExportEndpoints.createExport, ({ context, caller, userId, body }) =>
    createExport(context, userId, { ...body, language: caller.language }),
  ),
  defineMemberRoute(importExportEndpoints.getExport, ({ context, userId, params }) =>
    getExport(context, userId, params.id),
  ),

  defineMemberRoute(onlineContactEndpoints.getCardDavAccount, async ({ context, userId }) => ({
    account: await findCardDavAccount(context, userId),
  })),
  defineMemberRoute(onlineContactEndpoints.connectCardDavAccount, ({ context, userId, body }) =>
    connectCardDavAccount(context, userId, body),
  ),
  defineMemberRoute(onlineContactEndpoints.disconnectCardDavAccount, ({ context, userId }) =>
    disconnectCardDavAccount(context, userId),
  ),
  defineMemberRoute(onlineContactEndpoints.saveOnlineContact, ({ context, userId, params }) =>
    saveOnlineContact(context, userId, params.id),
  ),

  defineMemberRoute(shareEndpoints.shareCardByEmail, ({ context, caller, userId, params, body }) =>
    shareCardByEmail(context, userId, { cardId: params.id, email: body.email, language: caller.language }),
  ),
  defineMemberRoute(shareEndpoints.createShareLink, ({ context, userId, params, body }) =>
    createShareLink(context, userId, params.id, body.lifetimeDays),
  ),
  defineMemberRoute(shareEndpoints.listShareLinks, async ({ context, userId, params, query }) =>
    slicePage(await listShareLinks(context, userId, params.id), query),
  ),
  defineMemberRoute(shareEndpoints.revokeShareLink, ({ context, userId, params }) =>
    revokeShareLink(context, userId, params.id),
  ),
  definePublicRoute(shareEndpoints.getSharedCardPage, async (input) => {
    const contact = await findSharedContact(input.context, input.params.token);
    if (!contact) return sendUnavailablePage(input);
    const pageUrl = getShareLinkUrl(input.context, input.params.token);
    sendCardPage(input, { fields: contact.fields, pageUrl, vCardUrl: `${pageUrl}/contact.vcf` });
  }),
  definePublicRoute(shareEndpoints.getSharedVCard, async (input) => {
    const contact = await findSharedContact(input.context, input.params.token);
    return contact ? sendVCard(input, contact) : sendUnavailablePage(input);
  }),
];
