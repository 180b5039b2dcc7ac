import type { CookieOptions } from 'express';
import { getCookie } from '../middleware/requestInfo';
import { getCookieOptions, type HttpExchange } from './route';

// This cookie tells the online card page, which runs no script, that the browser is signed in to the web app.
// It identifies nobody and grants nothing.
const COOKIE_NAME = 'deckle_member';

/** `lax`, because visitors follow a card's link from other sites. */
function getHintOptions({ context }: HttpExchange): CookieOptions {
  return { ...getCookieOptions(context, '/c'), sameSite: 'lax' };
}

export function setMemberHintCookie(exchange: HttpExchange, maxAgeMs: number): void {
  exchange.response.cookie(COOKIE_NAME, '1', { ...getHintOptions(exchange), maxAge: maxAgeMs });
}

export function clearMemberHintCookie(exchange: HttpExchange): void {
  exchange.response.clearCookie(COOKIE_NAME, getHintOptions(exchange));
}

export function hasMemberHintCookie({ request }: HttpExchange): boolean {
  return getCookie(request, COOKIE_NAME) !== '';
}
