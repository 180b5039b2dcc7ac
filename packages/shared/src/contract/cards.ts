import { z } from 'zod';
import { bookIdSchema, cardSchema, cardSideSchema } from '../cards/card';
import { fieldChangesSchema, fieldKeySchema } from '../cards/fields';
import { MAX_BATCH_SIZE, MAX_IMAGE_BYTES } from '../limits';
import { encodeIssueMessage } from '../validationMessages';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, type Endpoint } from './endpoint';

const IMAGE_UPLOAD = { fieldName: 'image', maxBytes: MAX_IMAGE_BYTES };

const includeMemosSchema = z
  .boolean()
  .default(false)
  .describe("Whether the target book's members see the memos. Otherwise a moved card's memos become private.");

const coordinateSchema = z.number().min(-0.5).max(1.5);
const pointSchema = z.tuple([coordinateSchema, coordinateSchema]);
type Point = z.output<typeof pointSchema>;

/** Four corners, clockwise, as fractions of the photo's width and height after EXIF orientation. */
const outlineSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type CardOutline = z.output<typeof outlineSchema>;

/** The smallest parallelogram, as a fraction of the photo, that two adjacent edges of an outline may span. */
const MIN_OUTLINE_AREA = 0.001;

function isConvexAndClockwise([a, b, c, d]: CardOutline): boolean {
  const getSpannedArea = ([x0, y0]: Point, [x1, y1]: Point, [x2, y2]: Point): number =>
    (x1 - x0) * (y2 - y1) - (y1 - y0) * (x2 - x1);
  return (
    Math.min(getSpannedArea(a, b, c), getSpannedArea(b, c, d), getSpannedArea(c, d, a), getSpannedArea(d, a, b)) >=
    MIN_OUTLINE_AREA
  );
}

/** Parses the output of `outline.flat().join(',')`. */
const outlinePartSchema = z
  .string()
  .regex(/^[^,]+(,[^,]+){7}$/, encodeIssueMessage('outline'))
  .describe('The eight coordinates of an outline, comma-separated. Only that part of the photo is kept.')
  .transform((text) =>
    [0, 2, 4, 6].map((index) =>
      text
        .split(',')
        .slice(index, index + 2)
        .map(Number),
    ),
  )
  .pipe(outlineSchema.refine(isConvexAndClockwise, encodeIssueMessage('outline')));

export const cardEndpoints = {
  createCard: {
    method: 'post',
    path: '/cards',
    summary: 'Create a scanned or a manual card; repeating an `id` returns the same card',
    access: 'member',
    body: z.object({
      id: idSchema.optional(),
      bookId: bookIdSchema.nullish(),
      fields: fieldChangesSchema.optional(),
      imageSides: z
        .array(cardSideSchema)
        .max(2)
        .refine(
          (sides) => sides.includes('front') && new Set(sides).size === sides.length,
          encodeIssueMessage('imageSides'),
        )
        .optional(),
    }),
    response: cardSchema,
    status: 201,
  },
  listCards: {
    method: 'get',
    path: '/cards',
    summary: 'List or search cards, newest first',
    access: 'member',
    query: pageQuerySchema.extend({ q: z.string().max(200).optional(), bookId: bookIdSchema.optional() }),
    response: createPageSchema(cardSchema),
  },
  getCard: {
    method: 'get',
    path: '/cards/:id',
    summary: 'Get a card',
    access: 'member',
    params: idParamsSchema,
    response: cardSchema,
  },
  updateCard: {
    method: 'patch',
    path: '/cards/:id',
    summary: 'Change or confirm fields, move the card, or decline its merge offer',
    access: 'member',
    params: idParamsSchema,
    body: z.object({
      editId: idSchema.optional().describe('An idempotency key: an edit whose ID was already applied is ignored.'),
      fields: fieldChangesSchema.optional(),
      confirmedFields: z.array(fieldKeySchema).optional(),
      bookId: bookIdSchema.nullish(),
      includeMemos: includeMemosSchema,
      duplicateOfId: z.null().optional(),
    }),
    response: cardSchema,
  },
  deleteCard: {
    method: 'delete',
    path: '/cards/:id',
    summary: 'Move a card to the trash',
    access: 'member',
    params: idParamsSchema,
  },
  listTrash: {
    method: 'get',
    path: '/trash',
    summary: 'List the deleted cards that the caller can restore',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(cardSchema),
  },
  restoreCard: {
    method: 'post',
    path: '/cards/:id/restore',
    summary: 'Restore a card from the trash',
    access: 'member',
    params: idParamsSchema,
    response: cardSchema,
  },
  mergeCard: {
    method: 'post',
    path: '/cards/:id/merge',
    summary: 'Merge a card into `targetId`, which takes its values, images and memos; returns the target',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ targetId: idSchema }),
    response: cardSchema,
  },
  transferCards: {
    method: 'post',
    path: '/cards/transfer',
    summary: 'Move or copy cards to a book, all or none',
    access: 'member',
    body: z.object({
      cardIds: z.array(idSchema).min(1).max(MAX_BATCH_SIZE),
      bookId: bookIdSchema,
      mode: z.enum(['move', 'copy']),
      includeMemos: includeMemosSchema,
    }),
    response: z.object({ items: z.array(cardSchema) }),
  },
  uploadImage: {
    method: 'post',
    path: '/cards/:id/images',
    summary: 'Upload one side; digitisation starts when the last side arrives',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ side: cardSideSchema, outline: outlinePartSchema.optional() }),
    upload: IMAGE_UPLOAD,
    response: z.object({ path: z.string() }),
    status: 201,
  },
  retryCard: {
    method: 'post',
    path: '/cards/:id/retry',
    summary: 'Digitise a failed card again from its stored photos',
    access: 'member',
    params: idParamsSchema,
    response: cardSchema,
  },
  findOutlines: {
    method: 'post',
    path: '/scans/outlines',
    summary: 'Find the outlines of up to eight cards in a photo, which is not stored',
    access: 'member',
    upload: IMAGE_UPLOAD,
    response: z.object({ outlines: z.array(outlineSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
