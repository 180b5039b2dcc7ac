import { MAX_ROW_LENGTH } from './contact';
import { decodeText } from './decoding';

/** One content line of a vCard 2.1, 3.0 or 4.0, unfolded and decoded. */
export interface VCardProperty {
  group: string;
  /** In upper case. */
  name: string;
  /** By upper-case name. Repeated parameters are joined with commas, and the bare ones of 2.1 count as TYPE. */
  parameters: Map<string, string>;
  /** The unescaped value, split at each unescaped semicolon. */
  components: string[];
}

export class OversizedVCardError extends Error {}

/** Enough for a photo of 8 MB. */
const MAX_LINE_COUNT = 150_000;
const PROPERTY_HEAD = /^(?:([\w-]+)\.)?([\w-]+)((?:;(?:"[^"]{0,500}"|[^":]){0,500})?):/;
const PARAMETER = /;(?:([\w-]+)=)?((?:"[^"]*"|[^";])*)/g;
const QUOTED_PRINTABLE_HEAD = /^[^:]*QUOTED-PRINTABLE/i;
const BINARY_PROPERTY = /^(?:[\w-]+\.)?(?:PHOTO|LOGO|KEY)[;:]|^[^:]*(?:BASE64|ENCODING=B[;:])/i;

/** Groups the physical lines of `vCardText` by property, and joins each group that is text. */
function unfoldLines(vCardText: string, isVersion21: boolean): string[] {
  const groups: { parts: string[]; isQuotedPrintable: boolean }[] = [];
  const lines = vCardText.split(/\r{0,2}\n|\r/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw new OversizedVCardError(`The vCard exceeds ${MAX_LINE_COUNT} lines`);
  for (const line of lines) {
    const group = groups.at(-1);
    if (group?.isQuotedPrintable && group.parts.at(-1)?.trimEnd().endsWith('=')) group.parts.push('\n', line);
    // Version 2.1 folds before existing white space; later versions insert it.
    else if (group && /^[ \t]/.test(line)) group.parts.push(isVersion21 ? line : line.slice(1));
    else if (PROPERTY_HEAD.test(line))
      groups.push({ parts: [line], isQuotedPrintable: QUOTED_PRINTABLE_HEAD.test(line) });
    else if (line) group?.parts.push('\n', line);
  }
  return groups.filter(({ parts }) => !BINARY_PROPERTY.test(parts[0] ?? '')).map(({ parts }) => parts.join(''));
}

function parseParameters(text: string): Map<string, string> {
  const parameters = new Map<string, string>();
  for (const [, name = 'TYPE', value = ''] of text.matchAll(PARAMETER)) {
    const key = name.toUpperCase();
    parameters.set(key, [parameters.get(key), value.replaceAll('"', '')].filter(Boolean).join(','));
  }
  return parameters;
}

function decodeQuotedPrintable(value: string, charset: string): string {
  // A whole ASCII run is decoded at once, because the second byte of a Shift_JIS character may be left unencoded.
  return value.replace(/=[ \t]*\n/g, '').replace(/[ -~]+/g, (run) => {
    const bytes = run.replace(/=([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
    return decodeText(Buffer.from(bytes, 'latin1'), charset);
  });
}

function splitComponents(value: string, isVersion21: boolean): string[] {
  if (!value.includes('\\')) return value.split(';');
  if (isVersion21) return value.split(/(?<!\\);/).map((component) => component.replace(/\\([;,])/g, '$1'));
  return [...`;${value}`.matchAll(/;((?:\\[^]?|[^\\;])*)/g)].map(([, component = '']) =>
    component.replace(/\\([\\;,:"])|\\n/gi, (_, character?: string) => character ?? '\n'),
  );
}

/**
 * Parses the lines between BEGIN:VCARD and END:VCARD, without binary properties such as photos.
 * Throws if a quoted-printable value is invalid in its CHARSET, whose default is `defaultCharset`.
 */
export function parseVCardProperties(vCardText: string, defaultCharset: string): VCardProperty[] {
  const isVersion21 = /^VERSION: ?2\.1/im.test(vCardText);
  const lines = unfoldLines(vCardText, isVersion21);
  const textLength = lines.reduce((sum, line) => sum + line.length, 0);
  if (textLength > MAX_ROW_LENGTH) throw new OversizedVCardError(`The vCard exceeds ${MAX_ROW_LENGTH} characters`);
  return lines.map((line) => {
    const [head = '', group = '', name = '', parameterText = ''] = PROPERTY_HEAD.exec(line) ?? [];
    const parameters = parseParameters(parameterText);
    const rawValue = line.slice(head.length);
    const value = QUOTED_PRINTABLE_HEAD.test(head)
      ? decodeQuotedPrintable(rawValue, parameters.get('CHARSET') ?? defaultCharset)
      : rawValue;
    return { group, name: name.toUpperCase(), parameters, components: splitComponents(value, isVersion21) };
  });
}
