import { LANGUAGES, type Language } from '@deckle/shared';
import { parse as parseCookies } from 'cookie';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_BYTES = 7;

export function getLanguage(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}

/** Identifies an IPv6 client by its /56 network, the block that providers give one subscriber. */
export function getClientAddress({ ip = '' }: Request): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.') : ip;
}

export function getCookie(request: Request, name: string): string {
  return parseCookies(request.get('Cookie') ?? '')[name] ?? '';
}
