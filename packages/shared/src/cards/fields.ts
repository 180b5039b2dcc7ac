import { z } from 'zod';
import { MAX_FIELD_LENGTH } from '../limits';
import { createTextSchema, normalizeLineText, normalizeMultilineText } from '../text';
import { encodeIssueMessage, type ValidationMessageKey } from '../validationMessages';

export const PRIMARY_FIELD_KEYS = [
  'fullName',
  'company',
  'department',
  'title',
  'phone',
  'mobile',
  'email',
  'address',
  'website',
] as const;
export const FIELD_KEYS = [...PRIMARY_FIELD_KEYS, 'fax', 'nameReading', 'companyReading'] as const;
export const PHONE_FIELD_KEYS = ['phone', 'mobile', 'fax'] as const;

export type FieldKey = (typeof FIELD_KEYS)[number];

/** The values of a card. An empty field is absent. */
export type CardFields = Partial<Record<FieldKey, string>>;

/** Changed fields only. `null` or an empty string clears a field. */
export type FieldChanges = Partial<Record<FieldKey, string | null>>;

interface FieldFormat {
  normalize: (text: string) => string;
  pattern: RegExp;
  messageKey: ValidationMessageKey;
}

const PHONE_FORMAT: FieldFormat = {
  normalize: (text) => text.replace(/^tel: ?/i, '').replace(/[.·•・\p{Pd}−ー]/gu, '-'),
  pattern: /^(?=.*\d)[\d +()-]+$/,
  messageKey: 'phone',
};

const FIELD_FORMATS: Partial<Record<FieldKey, FieldFormat>> = {
  phone: PHONE_FORMAT,
  mobile: PHONE_FORMAT,
  fax: PHONE_FORMAT,
  email: {
    normalize: (text) => text.replace(/^mailto:/i, ''),
    pattern: /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u,
    messageKey: 'email',
  },
  website: {
    normalize: (text) => text.replace(/^https?:/i, (scheme) => scheme.toLowerCase()),
    pattern: /^https?:\/\/[\p{L}\p{N}][^\s<>"]*$/u,
    messageKey: 'website',
  },
};

/** Returns the stored form of `text`. Phone numbers, e-mail addresses and URLs lose their full-width forms. */
export function normalizeFieldValue(fieldKey: FieldKey, text: string): string {
  const format = FIELD_FORMATS[fieldKey];
  if (format) return format.normalize(normalizeLineText(normalizeLineText(text).normalize('NFKC')));
  return fieldKey === 'address' ? normalizeMultilineText(text) : normalizeLineText(text);
}

function createFieldSchema(fieldKey: FieldKey): z.ZodString {
  const schema = createTextSchema(MAX_FIELD_LENGTH, { isMultiline: true, isEmptyAllowed: true }).overwrite((text) =>
    normalizeFieldValue(fieldKey, text),
  );
  const format = FIELD_FORMATS[fieldKey];
  if (!format) return schema;
  return schema.refine((text) => text === '' || format.pattern.test(text), encodeIssueMessage(format.messageKey));
}

/** Returns an object with one property per field key. */
export function mapFieldKeys<Value>(getValue: (fieldKey: FieldKey) => Value): Record<FieldKey, Value> {
  return Object.fromEntries(FIELD_KEYS.map((fieldKey) => [fieldKey, getValue(fieldKey)])) as Record<FieldKey, Value>;
}

/** One schema per field. Each normalises its input and accepts the empty string. */
export const FIELD_SCHEMAS = mapFieldKeys(createFieldSchema);

export const fieldKeySchema = z.enum(FIELD_KEYS);
export const cardFieldsSchema = z.object(mapFieldKeys(() => z.string().optional()));
export const fieldChangesSchema = z.strictObject(mapFieldKeys((fieldKey) => FIELD_SCHEMAS[fieldKey].nullish()));

export function hasNameOrCompany(fields: FieldChanges): boolean {
  return Boolean(fields.fullName || fields.company);
}

/** The schema of a form that holds every field of a card. */
export const cardFormSchema = z
  .object(FIELD_SCHEMAS)
  .refine(hasNameOrCompany, { path: ['fullName'], message: encodeIssueMessage('nameOrCompany') });

export function isValidFieldValue(fieldKey: FieldKey, text: string): boolean {
  return FIELD_SCHEMAS[fieldKey].safeParse(text).success;
}

export function applyFieldChanges(fields: CardFields, changes: FieldChanges): CardFields {
  const values = mapFieldKeys((fieldKey) => (changes[fieldKey] === undefined ? fields[fieldKey] : changes[fieldKey]));
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value));
}
