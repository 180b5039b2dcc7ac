import type { Generated } from 'kysely';

export type MediaKind = 'card_image' | 'crop' | 'export' | 'profile_image';

export interface OperationsTables {
  jobs: {
    id: string;
    queue: string;
    type: string;
    payloadEncrypted: Buffer;
    /** When the job is due or, while `leaseToken` is set, when its lease expires. */
    runAt: Date;
    leaseToken: string | null;
    attemptCount: Generated<number>;
    /** The number of attempts whose lease expired with no result. */
    crashCount: Generated<number>;
    createdAt: Date;
  };
  mediaObjects: {
    /** Also the object's path in the media store. */
    id: string;
    kind: MediaKind;
    /** The card of an image or crop, the export job of an export, or the user of a profile image. */
    resourceId: string;
    /** The user whose account deletion removes the object, if any. */
    userId: string | null;
    descriptorEncrypted: Buffer;
    createdAt: Date;
    expiresAt: Date | null;
  };
  rateLimits: { key: Buffer; points: number; expire: number | null };
  auditEvents: {
    id: Generated<number>;
    occurredAt: Date;
    action: string;
    actorId: string | null;
    subjectId: string | null;
    bookId: string | null;
  };
  /** The master keys that rows may be encrypted with. It holds no secret. */
  encryptionKeys: {
    id: number;
    /** An HMAC of a constant, which tells two secrets with the same ID apart. */
    checkValue: Buffer;
    /** When a running process last reported this key as its active key. */
    lastActiveAt: Date;
  };
}
