import type { ExportJob } from '@deckle/shared';

export interface ExchangeTables {
  exportJobs: { id: string; userId: string; state: ExportJob['state']; contentEncrypted: Buffer; expiresAt: Date };
  /** `id` is the user's. */
  carddavAccounts: { id: string; contentEncrypted: Buffer };
  shareLinks: {
    id: string;
    cardId: string;
    userId: string;
    tokenHash: Buffer;
    /** Lets the link's creator copy it again. */
    tokenEncrypted: Buffer;
    createdAt: Date;
    expiresAt: Date;
  };
}
