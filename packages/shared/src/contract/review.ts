import { z } from 'zod';
import { fieldKeySchema, normalizeFieldValue, type FieldKey } from '../cards/fields';
import type { ErrorDefinition } from '../errors/definition';
import { reviewErrors } from '../errors/review';
import { MAX_FIELD_LENGTH } from '../limits';
import { createTextSchema } from '../text';
import { idParamsSchema, idSchema, timestampSchema, type Endpoint } from './endpoint';
import { CARD_LANGUAGES, staffMemberSchema } from './staff';

/** One task on screen, one preloaded, one whose answer can be undone and one whose answer is in transit. */
export const MAX_LEASES_PER_OPERATOR = 4;
/** A card is near its deadline when less than this remains. */
export const NEAR_DEADLINE_HOURS = 3;
/** The period over which an operator's accuracy is measured. */
export const ACCURACY_WINDOW_DAYS = 30;

const NUMBER_RULE = { pattern: /^(?=.*\d)[\d +()-]+$/, error: reviewErrors.answer_not_number };

/** An answer may be a fragment of its field, so these rules limit only its characters. */
const CHARACTER_RULES: Partial<Record<FieldKey, { pattern: RegExp; error: ErrorDefinition }>> = {
  phone: NUMBER_RULE,
  mobile: NUMBER_RULE,
  fax: NUMBER_RULE,
  email: { pattern: /^[\p{L}\p{N}@.!#$%&'*+/=?^_`{|}~-]+$/u, error: reviewErrors.answer_not_email },
  website: { pattern: /^[^<>"]+$/, error: reviewErrors.answer_not_website },
};

/** Returns the stored form of an operator's text: no full-width or half-width forms, and no stray spaces. */
export function normalizeAnswerText(fieldKey: FieldKey, text: string): string {
  const value = normalizeFieldValue(
    fieldKey,
    text.replace(/[\uFF01-\uFF9F]+/g, (run) => run.normalize('NFKC')),
  );
  if (CHARACTER_RULES[fieldKey] === NUMBER_RULE) return value.replace(/ ?\/ ?/g, ' ').trim();
  return CHARACTER_RULES[fieldKey] ? value.replaceAll(' ', '') : value;
}

/** `text` is a result of `normalizeAnswerText`. */
export function findAnswerError(fieldKey: FieldKey, text: string): ErrorDefinition | undefined {
  if (text === '') return reviewErrors.answer_empty;
  const rule = CHARACTER_RULES[fieldKey];
  return rule && !rule.pattern.test(text) ? rule.error : undefined;
}

const operatorTaskSchema = z.object({
  id: idSchema,
  fieldKey: fieldKeySchema,
  cropUrl: z.string().describe('Works with the session cookie of the operator who holds the lease.'),
});
export type OperatorTask = z.output<typeof operatorTaskSchema>;

const taskAnswerSchema = z
  .object({
    text: createTextSchema(MAX_FIELD_LENGTH, { isMultiline: true, isEmptyAllowed: true }),
    fieldKey: fieldKeySchema.describe('With `text`: the crop shows this other field.'),
    isFalsePositive: z.boolean().describe('The crop shows no field.'),
    isUnreadable: z.boolean(),
  })
  .partial()
  .refine(
    ({ text, isFalsePositive, isUnreadable }) => [text, isFalsePositive, isUnreadable].filter(Boolean).length < 2,
    {
      message: 'Send only one of text, isFalsePositive and isUnreadable.',
    },
  );
export type TaskAnswer = z.output<typeof taskAnswerSchema>;

const operatorStatisticsSchema = staffMemberSchema.extend({
  isActive: z.boolean(),
  answerCount: z.number().describe('In the hours of `throughput`.'),
  knownAnswerCount: z.number(),
  correctAnswerCount: z.number().describe('Of `knownAnswerCount`.'),
});
export type OperatorStatistics = z.output<typeof operatorStatisticsSchema>;

const reviewStatisticsSchema = z.object({
  queues: z.array(z.object({ language: z.enum(CARD_LANGUAGES), openTaskCount: z.number(), operatorCount: z.number() })),
  oldestTaskAgeMinutes: z.number().nullable(),
  nearDeadlineCardCount: z.number(),
  throughput: z.array(z.object({ hour: timestampSchema, answerCount: z.number() })).describe('The last 24 hours.'),
  operators: z.array(operatorStatisticsSchema),
});
export type ReviewStatistics = z.output<typeof reviewStatisticsSchema>;

export const reviewEndpoints = {
  getNextTask: {
    method: 'get',
    path: '/ops/tasks/next',
    summary: 'Get the task that the operator holds, or lease one; 204 when there is none for this operator',
    access: 'operator',
    query: z.object({
      exclude: z
        .string()
        .max(1000)
        .optional()
        .describe('Comma-separated IDs of held tasks, to lease a further one ahead of time.'),
    }),
    response: operatorTaskSchema.optional(),
  },
  getTaskCrop: {
    method: 'get',
    path: '/ops/tasks/:id/crop',
    summary: 'Download the crop of a leased task',
    access: 'operator',
    params: idParamsSchema,
    contentType: 'image/png',
  },
  answerTask: {
    method: 'post',
    path: '/ops/tasks/:id',
    summary: 'Answer a leased task; a repeated answer counts once',
    access: 'operator',
    params: idParamsSchema,
    body: taskAnswerSchema,
  },
  getQueueStatus: {
    method: 'get',
    path: '/ops/queue',
    summary: 'Tell whether open tasks wait for other operators',
    access: 'operator',
    response: z.object({ hasTasksForOthers: z.boolean() }),
  },
  getReviewStatistics: {
    method: 'get',
    path: '/ops/statistics',
    summary: 'Get queue depth, throughput and accuracy, with no card data',
    access: 'supervisor',
    response: reviewStatisticsSchema,
  },
} as const satisfies Record<string, Endpoint>;
