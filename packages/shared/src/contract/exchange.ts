import { z } from 'zod';
import { bookIdSchema, PERSONAL_BOOK_ID } from '../cards/card';
import { FIELD_SCHEMAS } from '../cards/fields';
import { MAX_BATCH_SIZE, MAX_FIELD_LENGTH, MAX_PASSWORD_LENGTH } from '../limits';
import { createTextSchema } from '../text';
import { encodeIssueMessage } from '../validationMessages';
import { VCARD_MEDIA_TYPE } from '../vcard';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  type Endpoint,
} from './endpoint';

export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_REPORTED_IMPORT_ERRORS = 1000;
export const MAX_EXPORT_FILE_ROWS = 10_000;
export const EXPORT_RETENTION_HOURS = 24;
export const DEFAULT_SHARE_LINK_DAYS = 7;
export const MAX_SHARE_LINK_DAYS = 30;

export const BOOK_EXPORT_FORMATS = ['xlsx', 'csv', 'google-csv', 'vcf'] as const;
const exportFormatSchema = z.enum([...BOOK_EXPORT_FORMATS, 'zip']);
export type ExportFormat = z.output<typeof exportFormatSchema>;

const exportFileSchema = z.object({
  url: z.string().describe('Signed and short-lived. Get the export again for a new one.'),
  name: z.string(),
  mediaType: z.string(),
  rowCount: z.number(),
});

const exportJobSchema = z.object({
  id: idSchema,
  state: z.enum(['queued', 'done', 'failed']),
  files: z.array(exportFileSchema),
  expiresAt: timestampSchema,
});
export type ExportJob = z.output<typeof exportJobSchema>;

const importResultSchema = z.object({
  importedCount: z.number(),
  duplicateCount: z.number(),
  errorCount: z.number(),
  errors: z
    .array(z.object({ row: z.number().describe('The spreadsheet row or the vCard, from 1.'), message: z.string() }))
    .describe(
      `The first ${MAX_REPORTED_IMPORT_ERRORS} rows with a problem. Each message says if its row was imported.`,
    ),
});
export type ImportResult = z.output<typeof importResultSchema>;

const shareLinkSchema = z.object({
  id: idSchema,
  url: z.string(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type ShareLink = z.output<typeof shareLinkSchema>;

export const shareEmailSchema = z.object({ email: FIELD_SCHEMAS.email.min(1, encodeIssueMessage('required')) });

export const cardDavCredentialsSchema = z.object({
  serverUrl: createTextSchema(MAX_FIELD_LENGTH)
    .overwrite((text) => (text.normalize('NFKC').includes('://') ? text : `https://${text}`))
    .pipe(FIELD_SCHEMAS.website),
  username: createTextSchema(MAX_FIELD_LENGTH),
  password: z
    .string()
    .min(1, encodeIssueMessage('required'))
    .max(MAX_PASSWORD_LENGTH, encodeIssueMessage('tooLong', MAX_PASSWORD_LENGTH)),
});
export type CardDavCredentials = z.output<typeof cardDavCredentialsSchema>;

const cardDavAccountSchema = z.object({ serverUrl: z.string(), username: z.string(), addressBookName: z.string() });
export type CardDavAccount = z.output<typeof cardDavAccountSchema>;

export const importExportEndpoints = {
  importCards: {
    method: 'post',
    path: '/cards/import',
    summary: 'Import a vCard, CSV or XLSX file into a book',
    access: 'member',
    body: z.object({
      bookId: bookIdSchema.default(PERSONAL_BOOK_ID),
      encoding: z.string().max(40).default('utf-8').describe('A `TextDecoder` label.'),
    }),
    upload: { fieldName: 'file', maxBytes: MAX_IMPORT_BYTES },
    response: importResultSchema,
  },
  createExport: {
    method: 'post',
    path: '/exports',
    summary: 'Start exporting books; `zip` is an archive with memos, images and account data',
    access: 'member',
    body: z.object({ bookIds: z.array(bookIdSchema).min(1).max(MAX_BATCH_SIZE), format: exportFormatSchema }),
    response: exportJobSchema,
    status: 202,
  },
  getExport: {
    method: 'get',
    path: '/exports/:id',
    summary: "Get the state and the files of one of the caller's exports",
    access: 'member',
    params: idParamsSchema,
    response: exportJobSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const onlineContactEndpoints = {
  getCardDavAccount: {
    method: 'get',
    path: '/carddav-account',
    summary: "Get the caller's CardDAV account, without its password",
    access: 'member',
    response: z.object({ account: cardDavAccountSchema.nullable() }),
  },
  connectCardDavAccount: {
    method: 'put',
    path: '/carddav-account',
    summary: 'Check CardDAV credentials against their server and store them',
    access: 'member',
    body: cardDavCredentialsSchema,
    response: cardDavAccountSchema,
  },
  disconnectCardDavAccount: {
    method: 'delete',
    path: '/carddav-account',
    summary: "Delete the caller's CardDAV credentials",
    access: 'member',
  },
  saveOnlineContact: {
    method: 'put',
    path: '/cards/:id/online-contact',
    summary: "Create or update a card's contact in the caller's CardDAV address book",
    access: 'member',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;

const tokenParamsSchema = z.object({ token: z.string() });

export const shareEndpoints = {
  shareCardByEmail: {
    method: 'post',
    path: '/cards/:id/share-email',
    summary: 'Mail a card as a vCard, without memos',
    access: 'member',
    params: idParamsSchema,
    body: shareEmailSchema,
  },
  createShareLink: {
    method: 'post',
    path: '/cards/:id/share-links',
    summary: "Create an expiring link to a card's fields",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ lifetimeDays: z.int().min(1).max(MAX_SHARE_LINK_DAYS).default(DEFAULT_SHARE_LINK_DAYS) }),
    response: shareLinkSchema,
    status: 201,
  },
  listShareLinks: {
    method: 'get',
    path: '/cards/:id/share-links',
    summary: "List the caller's unexpired links to a card, newest first",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(shareLinkSchema),
  },
  revokeShareLink: {
    method: 'delete',
    path: '/share-links/:id',
    summary: "Revoke one of the caller's links",
    access: 'member',
    params: idParamsSchema,
  },
  getSharedCardPage: {
    method: 'get',
    path: '/s/:token',
    summary: 'Show a shared card',
    access: 'public',
    params: tokenParamsSchema,
    contentType: 'text/html',
  },
  getSharedVCard: {
    method: 'get',
    path: '/s/:token/contact.vcf',
    summary: 'Download a shared card',
    access: 'public',
    params: tokenParamsSchema,
    contentType: VCARD_MEDIA_TYPE,
  },
} as const satisfies Record<string, Endpoint>;
