import { isValidFieldValue } from '@deckle/shared';
import type { AssignedTexts } from '../drafts';
import type { CardLocale } from '../locale';
import { hasIcon } from '../text/scripts';
import { subtractSegments, type Segment } from '../text/segments';
import type { Contact } from './contact';
import { findEmailAddresses, findUrls, isHostedPage } from './internetAddresses';
import { findLabelAbove } from './labels';
import { assignPhoneNumbers } from './phoneAssignment';
import { findPhoneNumbers, PHONE_LABELS } from './phoneNumbers';

export interface ContactAssignment {
  texts: AssignedTexts;

  /** The text that is neither a contact nor its label. */
  remainingRows: Segment[];
}

function removeContacts(rows: Segment[], contacts: Contact[]): Segment[] {
  const segments = contacts.map(({ labeledSegment }) => labeledSegment);
  return subtractSegments(rows, segments);
}

/** Assigns the fields that have a pattern: e-mail address, website, phone, mobile and fax. */
export function assignContacts(rows: Segment[], locale: CardLocale): ContactAssignment {
  const emails = rows.flatMap(findEmailAddresses);
  const rowsWithoutEmails = removeContacts(rows, emails);
  const urls = rowsWithoutEmails.flatMap((row) => findUrls(row, emails));
  const rowsWithoutUrls = removeContacts(rowsWithoutEmails, urls);
  const numbers = rowsWithoutUrls.flatMap((row) => findPhoneNumbers(row, locale.language === 'ja'));

  const remainingRows = removeContacts(rowsWithoutUrls, numbers);
  const labeledNumbers = numbers.map((number) =>
    number.labelTerms.length > 0
      ? number
      : { ...number, labelTerms: findLabelAbove(number.segment, remainingRows, PHONE_LABELS) },
  );

  const texts = assignPhoneNumbers(
    labeledNumbers,
    locale.country,
    rows.some(({ text }) => hasIcon(text)),
  );
  const websites = urls.filter(({ value }) => !isHostedPage(value));
  for (const [fieldKey, contacts] of [
    ['email', emails],
    ['website', websites],
  ] as const) {
    const contact = contacts.find(({ value }) => isValidFieldValue(fieldKey, value)) ?? contacts[0];
    if (contact) texts[fieldKey] = { ...contact, assignmentProbability: 0.999 };
  }
  return { texts, remainingRows };
}
