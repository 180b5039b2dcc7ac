import type { EmailKind } from '@deckle/shared';

export interface AccountTables {
  organisations: { id: string; nameEncrypted: Buffer; domainEncrypted: Buffer; domainIndex: Buffer };
  users: { id: string; passwordHash: string; settingsEncrypted: Buffer; orgId: string | null; createdAt: Date };
  userEmails: {
    id: string;
    userId: string;
    kind: EmailKind;
    addressEncrypted: Buffer;
    /** Unique among verified rows only. */
    addressIndex: Buffer;
    verifiedAt: Date | null;
  };
  emailVerifications: { id: string; userId: string; kind: EmailKind; challengeEncrypted: Buffer; expiresAt: Date };
  passwordResets: { codeHash: Buffer; userId: string; expiresAt: Date };
  sessions: { id: string; userId: string; generation: number; rotatedAt: Date; expiresAt: Date };
  refreshTokens: { tokenHash: Buffer; sessionId: string; generation: number; expiresAt: Date };
}
