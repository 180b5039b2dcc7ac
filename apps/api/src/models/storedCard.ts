import {
  NO_IMAGES,
  type CardContent,
  type CardFields,
  type CardImages,
  type CardSide,
  type CardStatus,
  type FailureReason,
} from '@deckle/shared';
import { randomUUID } from 'node:crypto';

/** The part of a card that is stored encrypted. */
export interface CardDocument extends CardContent {
  images: CardImages;
  failureReason: FailureReason | null;
  duplicateOfId: string | null;
  /** The sides that must arrive before digitisation starts. */
  expectedSides: CardSide[];
  /** SHA-256 of each uploaded file, which identifies a repeated upload. */
  uploadDigests: Partial<Record<CardSide, string>>;
  /** The idempotency keys of the latest edits. */
  appliedEditIds: string[];
  /** The profile values last received through a link. */
  linkedFields?: CardFields;
}

export interface StoredCard extends CardDocument {
  id: string;
  /** In a personal book, this equals `ownerId`. */
  bookId: string;
  ownerId: string | null;
  status: CardStatus;
  linkedUserId: string | null;
  revision: number;
  createdAt: Date;
  updatedAt: Date;
  deletedAt: Date | null;
}

/** Returns a new `ready` card with no images, unless `properties` says otherwise. */
export function buildCard(
  now: Date,
  properties: CardContent & Pick<StoredCard, 'bookId' | 'ownerId'> & Partial<StoredCard>,
): StoredCard {
  return {
    status: 'ready',
    images: NO_IMAGES,
    failureReason: null,
    duplicateOfId: null,
    expectedSides: [],
    uploadDigests: {},
    appliedEditIds: [],
    linkedUserId: null,
    revision: 1,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    ...properties,
    id: properties.id ?? randomUUID(),
  };
}

export function listImagePaths(images: CardImages): string[] {
  return Object.values(images)
    .flat()
    .filter((path) => path !== null);
}

/** Returns the forms of the e-mail address and the name by which cards are looked up. */
export function getLookupValues(fields: CardFields): { email?: string; name?: string } {
  return {
    email: fields.email?.toLowerCase(),
    name: fields.fullName
      ?.normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f\p{P}\s]/gu, ''),
  };
}
