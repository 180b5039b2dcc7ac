import { createVCard, createVCardFileName, VCARD_CONTENT_TYPE, type VCardContact } from '@deckle/shared';
import { ApiError } from '../lib/apiError';
import { getClientAddress, getLanguage } from '../middleware/requestInfo';
import { countFailedLookup } from '../services/profiles/failedLookups';
import { renderCardPage, type CardPage } from '../views/onlineCard/cardPage';
import { CARD_PAGE_POLICY, renderUnavailablePage } from '../views/onlineCard/document';
import { hasMemberHintCookie } from './memberHint';
import type { HttpExchange } from './route';

const PUBLIC_CARD_HEADERS = { 'Content-Security-Policy': CARD_PAGE_POLICY, 'X-Robots-Tag': 'noindex, nofollow' };

export function sendCardPage(exchange: HttpExchange, page: CardPage): void {
  const visitor = { language: getLanguage(exchange.request), isMember: hasMemberHintCookie(exchange) };
  exchange.response.set(PUBLIC_CARD_HEADERS).send(renderCardPage(page, visitor));
}

export function sendVCard({ response }: HttpExchange, contact: VCardContact): void {
  response.set(PUBLIC_CARD_HEADERS).attachment(createVCardFileName(contact.fields));
  response.type(VCARD_CONTENT_TYPE).send(createVCard(contact));
}

/** Link previews embed the photo in pages of other origins. */
export function sendCardPhoto({ response }: HttpExchange, jpeg: Buffer): void {
  response.set(PUBLIC_CARD_HEADERS).set('Cross-Origin-Resource-Policy', 'cross-origin').type('jpeg').send(jpeg);
}

/** Answers with "This card is not available": a 404, or a 429 once the client has had too many of them. */
export async function sendUnavailablePage({ context, request, response }: HttpExchange): Promise<void> {
  try {
    await countFailedLookup(context, getClientAddress(request));
    response.status(404);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    response.status(error.definition.status).set('Retry-After', String(error.details.retryAfterSeconds));
  }
  response.set(PUBLIC_CARD_HEADERS).send(renderUnavailablePage(getLanguage(request)));
}
