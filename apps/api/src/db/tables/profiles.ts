import type { ExchangeRequest } from '@deckle/shared';

export interface ProfileTables {
  profileCards: {
    /** The user's ID. */
    id: string;
    contentEncrypted: Buffer;
    slugEncrypted: Buffer | null;
    slugIndex: Buffer | null;
    linkAddressEncrypted: Buffer | null;
    linkAddressIndex: Buffer | null;
    revision: number;
    updatedAt: Date;
  };
  profileScans: { id: string; userId: string; contentEncrypted: Buffer; expiresAt: Date };
  expertProfiles: {
    /** The user's ID. */
    id: string;
    contentEncrypted: Buffer;
    /** When the profile became visible, or null while it is hidden. */
    listedAt: Date | null;
    revision: number;
  };
  exchangeRequests: {
    id: string;
    requesterId: string;
    expertId: string;
    state: ExchangeRequest['state'];
    messageEncrypted: Buffer;
    createdAt: Date;
    answeredAt: Date | null;
  };
}
