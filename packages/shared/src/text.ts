import { z } from 'zod';
import { encodeIssueMessage } from './validationMessages';

/** Control characters, lone surrogates, direction marks, soft hyphens, zero-width spaces and byte order marks. */
const INVISIBLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

/** Unicode's stream-safe format allows 30 in a row. Normalising a longer run takes quadratic time. */
const EXCESS_COMBINING_MARKS = /([\p{M}\uFF9E\uFF9F]{30})[\p{M}\uFF9E\uFF9F]+/gu;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Removes invisible characters, converts line breaks to LF and composes accents. */
export function normalizeMultilineText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.trim();
  return (
    text
      .replace(/\r\n?/g, '\n')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(EXCESS_COMBINING_MARKS, '$1')
      // NFC on the whole string would replace CJK compatibility ideographs, which are distinct spellings in names.
      .replace(/\P{Script=Han}+/gu, (run) => run.normalize('NFC'))
      .trim()
  );
}

/** As `normalizeMultilineText`, with each run of white space collapsed to one space. */
export function normalizeLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

interface TextSchemaOptions {
  isMultiline?: boolean;
  isEmptyAllowed?: boolean;
}

/** Returns a schema that normalises free text and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number, options: TextSchemaOptions = {}): z.ZodString {
  return z
    .string()
    .overwrite(options.isMultiline ? normalizeMultilineText : normalizeLineText)
    .min(options.isEmptyAllowed ? 0 : 1, encodeIssueMessage('required'))
    .refine((text) => countCharacters(text) <= maxLength, {
      message: encodeIssueMessage('tooLong', maxLength),
      abort: true,
    })
    .meta({ maxLength });
}
