import type { StaffRole } from '@deckle/shared';
import type { Generated } from 'kysely';

export interface StaffTables {
  staff: {
    id: string;
    emailEncrypted: Buffer;
    emailIndex: Buffer;
    passwordHash: string;
    totpSecretEncrypted: Buffer;
    /** The time step of the last accepted code. Only later steps are accepted. */
    lastTotpCounter: Generated<number>;
    role: StaffRole;
    /** A comma-separated SET of card languages. */
    languages: string;
    disabledAt: Date | null;
    lastSignInAt: Date | null;
    createdAt: Date;
  };
  staffSessions: { tokenHash: Buffer; staffId: string; lastRequestAt: Date; expiresAt: Date };
}
