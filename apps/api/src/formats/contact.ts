import {
  FIELD_SCHEMAS,
  MAX_FIELD_LENGTH,
  normalizeMultilineText,
  type CardFields,
  type FieldKey,
} from '@deckle/shared';

/** The most text that one row or vCard may hold, photos aside. */
export const MAX_ROW_LENGTH = 250_000;

/** One value of a contact as its source gives it, before validation. */
export interface ContactValue {
  target: FieldKey | 'note' | 'unassigned';
  text: string;
  /** The source's name for the value. It is kept with the value if that becomes unassigned text. */
  label?: string;
}

export interface ParsedContact {
  /** Valid, normalised values. */
  fields: CardFields;
  /** The lines of every value that is invalid, has no field, or whose field an earlier value took. */
  unassignedText: string[];
  note: string;
  invalidFieldKeys: FieldKey[];
}

/** Why a row or a vCard yields no contact. */
export type RowFault =
  'nameMissing' | 'total' | 'unclosedQuote' | 'extraCells' | 'tooLong' | 'headerMissing' | 'truncated' | 'undecodable';

/** One spreadsheet row or one vCard. `row` counts from 1. */
export type ContactRow = { row: number; sheetName?: string } & ({ contact: ParsedContact } | { fault: RowFault });

interface ValueSyntax {
  /** Separates several values in one cell. */
  separator: RegExp;
  /** Captures the value inside text that holds more, such as a number with its extension. */
  embeddedValue?: RegExp;
}

const PHONE_SYNTAX: ValueSyntax = {
  // The look-ahead requires a second whole number: "030/23125010" is one.
  separator: /:::|[\n;,、/](?=(?:[ +().-]{0,3}\d){10})/,
  embeddedValue: /^(?:tel:)?([^\p{L}#,;]{7,30}?) ?\(?(?:[,;#x]|ext|内|代|直)/iu,
};

const VALUE_SYNTAXES: Partial<Record<FieldKey, ValueSyntax>> = {
  phone: PHONE_SYNTAX,
  mobile: PHONE_SYNTAX,
  fax: PHONE_SYNTAX,
  email: { separator: /:::|[\n;,、]/, embeddedValue: /<([^<>]+)>$/ },
  website: { separator: /:::|\n/ },
};

const URL_WITHOUT_SCHEME = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?:[/?#]|:\d|$)/u;

function parseFieldValue(fieldKey: FieldKey, text: string): string | undefined {
  const needsScheme = fieldKey === 'website' && URL_WITHOUT_SCHEME.test(text.normalize('NFKC'));
  const value = VALUE_SYNTAXES[fieldKey] === PHONE_SYNTAX ? text.replace(/^([^/]{2,8})\//, '$1 ') : text;
  return FIELD_SCHEMAS[fieldKey].safeParse(needsScheme ? `https://${value}` : value).data;
}

function addUnassignedText(contact: ParsedContact, text: string, label?: string): void {
  const lines = normalizeMultilineText(label ? `${label}: ${text}` : text).split('\n');
  for (const line of lines) if (line.trim()) contact.unassignedText.push(line.trim());
}

function addFieldValue(contact: ParsedContact, fieldKey: FieldKey, text: string, label?: string): void {
  const wholeValue = parseFieldValue(fieldKey, text);
  const value =
    wholeValue ??
    parseFieldValue(fieldKey, VALUE_SYNTAXES[fieldKey]?.embeddedValue?.exec(text.normalize('NFKC'))?.[1] ?? text);
  if (value === '') return;
  if (value) contact.fields[fieldKey] ??= value;
  else if (!contact.invalidFieldKeys.includes(fieldKey)) contact.invalidFieldKeys.push(fieldKey);
  if (!wholeValue || contact.fields[fieldKey] !== wholeValue) addUnassignedText(contact, text, label);
}

/** Gives each field the first valid one of its `values` and keeps all other text, so that nothing is lost. */
export function assembleContact(values: ContactValue[]): ParsedContact {
  const contact: ParsedContact = { fields: {}, unassignedText: [], note: '', invalidFieldKeys: [] };
  const notes: string[] = [];
  for (const { target, text, label } of values) {
    if (!text.trim()) continue;
    if (target === 'note') notes.push(normalizeMultilineText(text));
    else if (target === 'unassigned') addUnassignedText(contact, text, label);
    else {
      const separator = text.length <= MAX_FIELD_LENGTH && VALUE_SYNTAXES[target]?.separator;
      for (const part of separator ? text.split(separator) : [text]) addFieldValue(contact, target, part.trim(), label);
    }
  }
  contact.note = notes.join('\n\n').trim();
  return contact;
}

/** Returns the field for a number with a label such as "Work Fax" or the vCard types "cell voice". */
export function classifyPhoneLabel(label: string): FieldKey {
  if (/fax|ファ[ック]/i.test(label)) return 'fax';
  return /cell|mobil|iphone|携帯/i.test(label) ? 'mobile' : 'phone';
}
