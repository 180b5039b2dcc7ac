import { z } from 'zod';
import { foldCharacters } from '../search';
import { createTextSchema } from '../text';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  type Endpoint,
} from './endpoint';

export const MAX_EXPERT_TAG_COUNT = 15;
export const MAX_EXPERT_BIO_LENGTH = 500;
const MAX_EXCHANGE_MESSAGE_LENGTH = 300;
/** How long after an answer the same member may ask the same expert again. */
export const EXCHANGE_COOLDOWN_DAYS = 30;
const MAX_EXPERT_TAG_LENGTH = 40;

const expertTagSchema = createTextSchema(MAX_EXPERT_TAG_LENGTH);

/** Keeps the first of the tags that differ only in case, accents, width or kana script. */
function deduplicateTags(tags: string[]): string[] {
  const foldedTags = new Set<string>();
  return tags.filter((tag) => foldedTags.size < foldedTags.add(foldCharacters(tag)).size);
}

const tagListSchema = z.array(expertTagSchema).overwrite(deduplicateTags).max(MAX_EXPERT_TAG_COUNT);

export const expertProfileSchema = z.object({
  fields: tagListSchema,
  skills: tagListSchema,
  bio: createTextSchema(MAX_EXPERT_BIO_LENGTH, { isMultiline: true, isEmptyAllowed: true }),
  visible: z.boolean(),
});
export type ExpertProfile = z.output<typeof expertProfileSchema>;

/** What a member learns of another before an exchange. It holds no contact details. */
const memberIntroductionSchema = z.object({
  userId: idSchema,
  name: z.string(),
  title: z.string().nullable(),
  company: z.string().nullable(),
});
export type MemberIntroduction = z.output<typeof memberIntroductionSchema>;

const expertSchema = memberIntroductionSchema.extend(expertProfileSchema.omit({ visible: true }).shape);
export type Expert = z.output<typeof expertSchema>;

const expertFilterSchema = z
  .object({ q: z.string().max(200), field: z.string().max(200), skill: z.string().max(200) })
  .partial();
export type ExpertFilter = z.output<typeof expertFilterSchema>;

const expertTagsSchema = z.object({ fields: z.array(z.string()), skills: z.array(z.string()) });
export type ExpertTags = z.output<typeof expertTagsSchema>;

export const exchangeMessageSchema = createTextSchema(MAX_EXCHANGE_MESSAGE_LENGTH, {
  isMultiline: true,
  isEmptyAllowed: true,
});

const exchangeRequestSchema = z.object({
  id: idSchema,
  direction: z.enum(['received', 'sent']),
  state: z.enum(['pending', 'accepted', 'declined']),
  member: memberIntroductionSchema.describe('The other party.'),
  message: z.string(),
  createdAt: timestampSchema,
});
export type ExchangeRequest = z.output<typeof exchangeRequestSchema>;

const expertDetailSchema = expertSchema.extend({
  exchangeRequest: exchangeRequestSchema
    .nullable()
    .describe('The request, in either direction, that rules out a new one.'),
});
export type ExpertDetail = z.output<typeof expertDetailSchema>;

export const expertEndpoints = {
  getExpertProfile: {
    method: 'get',
    path: '/expert-profile',
    summary: "Get the caller's expert profile",
    access: 'member',
    response: expertProfileSchema,
  },
  updateExpertProfile: {
    method: 'put',
    path: '/expert-profile',
    summary: "Change the given properties of the caller's expert profile",
    access: 'member',
    body: expertProfileSchema.partial(),
    response: expertProfileSchema,
  },
  listExperts: {
    method: 'get',
    path: '/experts',
    summary: 'Search the visible experts by keyword, field and skill',
    access: 'member',
    query: pageQuerySchema.extend(expertFilterSchema.shape),
    response: createPageSchema(expertSchema),
  },
  listExpertTags: {
    method: 'get',
    path: '/expert-tags',
    summary: 'List the most used fields and skills of the visible experts',
    access: 'member',
    response: expertTagsSchema,
  },
  getExpert: {
    method: 'get',
    path: '/experts/:id',
    summary: 'Get a visible expert by user ID',
    access: 'member',
    params: idParamsSchema,
    response: expertDetailSchema,
  },
  requestExchange: {
    method: 'post',
    path: '/exchange-requests',
    summary: 'Ask an expert to exchange cards; repeating it returns the pending request',
    access: 'member',
    body: z.object({ expertId: idSchema, message: exchangeMessageSchema.default('') }),
    response: exchangeRequestSchema,
    status: 201,
  },
  listExchangeRequests: {
    method: 'get',
    path: '/exchange-requests',
    summary: 'List the requests that the caller received or sent, newest first',
    access: 'member',
    query: pageQuerySchema.extend(exchangeRequestSchema.pick({ direction: true, state: true }).partial().shape),
    response: createPageSchema(exchangeRequestSchema),
  },
  answerExchangeRequest: {
    method: 'patch',
    path: '/exchange-requests/:id',
    summary: "Accept or decline a received request; accepting gives each party the other's linked card",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ state: z.enum(['accepted', 'declined']) }),
    response: exchangeRequestSchema,
  },
  withdrawExchangeRequest: {
    method: 'delete',
    path: '/exchange-requests/:id',
    summary: 'Withdraw a sent request that has no answer yet',
    access: 'member',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
