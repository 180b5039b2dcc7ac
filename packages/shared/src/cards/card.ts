import { z } from 'zod';
import { idSchema, timestampSchema } from '../contract/endpoint';
import { encodeIssueMessage } from '../validationMessages';
import { cardFieldsSchema, fieldKeySchema } from './fields';

/** Names the caller's personal book wherever a request takes a book ID. */
export const PERSONAL_BOOK_ID = 'personal';
export const bookIdSchema = z.union([z.literal(PERSONAL_BOOK_ID), z.guid(encodeIssueMessage('bookId')).toLowerCase()]);

export const cardSideSchema = z.enum(['front', 'back']);
export type CardSide = z.output<typeof cardSideSchema>;

const cardStatusSchema = z.enum(['processing', 'review', 'ready', 'failed']);
export type CardStatus = z.output<typeof cardStatusSchema>;

const failureReasonSchema = z.enum(['no_text', 'no_name_or_company', 'upload_incomplete', 'unreadable_image']);
export type FailureReason = z.output<typeof failureReasonSchema>;

/** A rectangle, in pixels, of the image at the media path `imagePath`. */
const fieldRegionSchema = z.object({
  imagePath: z.string(),
  imageWidth: z.number(),
  imageHeight: z.number(),
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
export type FieldRegion = z.output<typeof fieldRegionSchema>;

const fieldStateSchema = z.object({
  source: z.enum(['ocr', 'operator', 'user_edited', 'imported', 'linked']),
  verification: z.enum(['verified', 'pending', 'unverified']),
  region: fieldRegionSchema.optional(),
  ocrText: z.string().optional().describe("The OCR reading, where an operator's unverified answer differs from it."),
});
export type FieldState = z.output<typeof fieldStateSchema>;

const historyEntrySchema = z.object({
  fieldKey: fieldKeySchema,
  value: z.string(),
  reason: z.enum(['merged', 'linked']),
  replacedAt: timestampSchema,
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

/** The text of a card and its provenance. A field that was probably missed has a state and no value. */
const cardContentSchema = z.object({
  fields: cardFieldsSchema,
  fieldStates: z.partialRecord(fieldKeySchema, fieldStateSchema),
  unassignedText: z.array(z.string()),
  history: z.array(historyEntrySchema).describe('Replaced values, newest first.'),
});
export type CardContent = z.output<typeof cardContentSchema>;

const cardImagesSchema = z.object({
  frontImagePath: z.string().nullable().describe('The photo as uploaded.'),
  backImagePath: z.string().nullable(),
  frontRectifiedPath: z.string().nullable().describe('The card alone, flat and upright.'),
  backRectifiedPath: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  mergedImagePaths: z.array(z.string()).describe('The images of cards that were merged into this one.'),
});
export type CardImages = z.output<typeof cardImagesSchema>;

export const NO_IMAGES: CardImages = {
  frontImagePath: null,
  backImagePath: null,
  frontRectifiedPath: null,
  backRectifiedPath: null,
  thumbnailPath: null,
  mergedImagePaths: [],
};

/** A card without its signed URLs, which expire and are therefore not cached. */
export const cardSnapshotSchema = z.object({
  id: idSchema,
  ownerId: idSchema.nullable().describe('The contributor; null once that account is deleted.'),
  bookId: idSchema.nullable().describe('Null in the personal book.'),
  status: cardStatusSchema,
  failureReason: failureReasonSchema.nullable(),
  ...cardContentSchema.shape,
  ...cardImagesSchema.shape,
  linkedUserId: idSchema.nullable(),
  duplicateOfId: idSchema.nullable().describe('An earlier card of the same book that seems to be the same person.'),
  revision: z.number().describe('Increases with every change of the card.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type CardSnapshot = z.output<typeof cardSnapshotSchema>;

export const cardSchema = cardSnapshotSchema.extend({
  frontImageUrl: z.string().nullable(),
  backImageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});
export type Card = z.output<typeof cardSchema>;

export function isFinalStatus(status: CardStatus): boolean {
  return status === 'ready' || status === 'failed';
}
