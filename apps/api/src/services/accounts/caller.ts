import type { Language } from '@deckle/shared';

export interface Caller {
  /** The IPv4 address, or the IPv6 /56 network, that rate limits count by. */
  clientAddress: string;
  language: Language;
}

export interface MemberPrincipal {
  userId: string;
  sessionId: string;
}
