import { parse as parseHostname } from 'tldts';
import { listMatches } from '../text/scripts';
import { sliceSegment, type Segment } from '../text/segments';
import { getCoverage, tagText } from '../vocabulary/terms';
import type { Contact } from './contact';
import { findLabelBefore } from './labels';

const LETTERS = 'a-zà-öø-ž';
const HOST_LABEL = `[${LETTERS}\\d][${LETTERS}\\d-]*`;
const COMMON_SUFFIX = `(?:com?|net|org|edu|gov|jp|uk|br|cn|au|de|fr)(?![${LETTERS}\\d])`;
/** A dot, or what OCR makes of one before a common suffix: a comma, or a dot with a space beside it. */
const DOT = `(?:\\.|(?: ?[.,] ?)(?=${COMMON_SUFFIX}))`;
/** The "s. " of "s. ito@example. jp", as monospaced type is read. "e. " and "m. " are labels unless other dots match. */
const SPACED_INITIAL = `(?:(?<![${LETTERS}.])(?:[a-df-ln-z]\\. |[em]\\. (?=\\S+\\. [a-z])))`;
const EMAIL_ADDRESS = new RegExp(
  `${SPACED_INITIAL}?[${LETTERS}\\d][${LETTERS}\\d._%+'-]* ?@ ?${HOST_LABEL}(?:${DOT}${HOST_LABEL})*`,
  'gi',
);
const SCHEME = 'https?(?: ?[:;.] ?[/l|]{2}|:? ?/{1,2}|:) ?';
const LEADING_SCHEME = new RegExp(`^${SCHEME}`, 'i');
const PATH = '(?:/[\\w./~%?=&#+-]*)?';
const URL_PATTERN = new RegExp(
  `(?:${SCHEME}(?:www[., ] ?)?|www[.,] ?)${HOST_LABEL}(?:${DOT}${HOST_LABEL})*${PATH}`,
  'gi',
);
const BARE_DOMAIN = new RegExp(`(?<![@\\w.-])${HOST_LABEL}(?:\\.${HOST_LABEL})+${PATH}`, 'gi');

/** A capitalised label that was read without the space between it and a lower-case value. */
const JOINED_LABELS = {
  email: /^(?:(?:E-?[Mm]ail|E-?MAIL|e-mail)[.-]?|(?:Mail|MAIL|E)\. ?)(?=[a-z\d])/,
  website: /^(?:Web|WEB|URL|W)\.(?=[a-z\d-]+\.)/,
};

/** A lone word between a label and an address is the start of the address, cut off by a misread space. */
function findValueStart(text: string, match: RegExpExecArray, fieldKey: 'email' | 'website'): number {
  const textBefore = text.slice(0, match.index);
  const wordStart = textBefore.search(/(?<= )(?!(?:me|us|at|id|address) )[a-z\d._-]+ $/);
  const isCutOff =
    wordStart >= 0 && !findLabelBefore(textBefore, [fieldKey]) && findLabelBefore(text.slice(0, wordStart), [fieldKey]);
  return isCutOff ? wordStart : match.index + (JOINED_LABELS[fieldKey].exec(match[0])?.[0].length ?? 0);
}

function findContacts(row: Segment, pattern: RegExp, fieldKey: 'email' | 'website'): Contact[] {
  return listMatches(row.text, pattern).map((match) => {
    const start = findValueStart(row.text, match, fieldKey);
    const end = match.index + match[0].length;
    const label = findLabelBefore(row.text.slice(0, start), [fieldKey]);
    const segment = sliceSegment(row, start, end);
    return { value: segment.text, segment, labeledSegment: sliceSegment(row, label?.start ?? start, end) };
  });
}

function repairPunctuation(text: string): string {
  return text.replace(/www /i, 'www.').replaceAll(' ', '').replaceAll(',', '.');
}

export function formatEmailAddress(text: string): string {
  return repairPunctuation(text);
}

export function formatUrl(text: string): string {
  const scheme = /^http(?!s)/i.test(text) ? 'http' : 'https';
  return `${scheme}://${repairPunctuation(text.replace(LEADING_SCHEME, ''))}`;
}

/** Tells a domain from abbreviations such as "Co.Ltd" and "Avda.de". */
function isBareDomain(text: string): boolean {
  const { isIcann, publicSuffix, domainWithoutSuffix } = parseHostname(text);
  const hasKnownSuffix = isIcann === true || publicSuffix === 'example';
  const hasDomainCase = /\.[a-z]+(?:\/|$)|\.(?:COM|NET|ORG|CO\.)/.test(text);
  const isAbbreviation =
    !/\.(?:com|net|org)\b/i.test(text) &&
    getCoverage(tagText(domainWithoutSuffix ?? ''), 'streetWords', 'departmentUnits', 'honorifics', 'legalForms') === 1;
  return hasKnownSuffix && hasDomainCase && !isAbbreviation && /\p{L}[\p{L}\d-]/u.test(domainWithoutSuffix ?? '');
}

/** Returns whether `url` is a page on a social network or link service, and so not the card's website. */
export function isHostedPage(url: string): boolean {
  const { domain, domainWithoutSuffix } = parseHostname(url);
  const isService =
    getCoverage(tagText(domainWithoutSuffix ?? ''), 'socialNetworks') === 1 ||
    getCoverage(tagText(domain ?? ''), 'linkServices') === 1;
  return isService && /\w\/\S/.test(url);
}

/** Finds the text of a row that has an at sign between two words. The values may be invalid addresses. */
export function findEmailAddresses(row: Segment): Contact[] {
  return findContacts(row, EMAIL_ADDRESS, 'email')
    .filter(({ value }) => !value.includes(' @') || isBareDomain(repairPunctuation(value.split('@')[1] ?? '')))
    .map((contact) => ({ ...contact, value: repairPunctuation(contact.value) }));
}

/** Finds the URLs and bare domains of a row from which `emails` were removed. */
export function findUrls(row: Segment, emails: Contact[]): Contact[] {
  const prefixedUrls = findContacts(row, URL_PATTERN, 'website');
  const urls =
    prefixedUrls.length > 0
      ? prefixedUrls
      : findContacts(row, BARE_DOMAIN, 'website').filter(
          ({ value }) =>
            isBareDomain(value) || emails.some((email) => email.value.includes(`@${value.split('.')[0]}.`)),
        );
  return urls.map((contact) => ({ ...contact, value: formatUrl(contact.value) }));
}
