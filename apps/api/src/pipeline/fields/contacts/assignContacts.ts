import { isValidFieldValue } from '@deckle/shared';
import { getDomainWithoutSuffix } from 'tldts';
import type { FieldDrafts, Suspect } from '../drafts';
import type { CardLocale } from '../locale';
import { subtractSegments, type Segment } from '../text/segments';
import { getCoverage, tagText } from '../vocabulary/terms';
import type { Contact } from './contact';
import { findEmailAddresses, findUrls } from './internetAddresses';
import { assignPhoneNumbers } from './phoneAssignment';
import { findPhoneNumbers } from './phoneNumbers';

export interface ContactAssignment {
  drafts: FieldDrafts;
  suspects: Suspect[];
  /** Every contact, whether or not it fills a field. */
  contacts: Contact[];
  /** The text that is neither a contact nor its label. */
  remainingRows: Segment[];
}

function removeContacts(rows: Segment[], contacts: Contact[]): Segment[] {
  const segments = contacts.map(({ labeledSegment }) => labeledSegment);
  return rows.flatMap((row) => subtractSegments(row, segments));
}

function isSocialProfile({ value }: Contact): boolean {
  return /\w\/\S/.test(value) && getCoverage(tagText(getDomainWithoutSuffix(value) ?? ''), 'socialNetworks') === 1;
}

/** Assigns the fields that have a pattern: e-mail address, website, phone, mobile and fax. */
export function assignContacts(rows: Segment[], locale: CardLocale): ContactAssignment {
  const emails = rows.flatMap(findEmailAddresses);
  const rowsWithoutEmails = removeContacts(rows, emails);
  const urls = rowsWithoutEmails.flatMap(findUrls);
  const rowsWithoutUrls = removeContacts(rowsWithoutEmails, urls);
  const numbers = rowsWithoutUrls.flatMap((row) => findPhoneNumbers(row, locale.language === 'ja'));

  const drafts = assignPhoneNumbers(numbers, locale.country);
  const suspects: Suspect[] = [];
  const websites = urls.filter((url) => !isSocialProfile(url));
  for (const [fieldKey, contacts] of [
    ['email', emails],
    ['website', websites],
  ] as const) {
    const contact = contacts.find(({ value }) => isValidFieldValue(fieldKey, value));
    if (contact) drafts[fieldKey] = { value: contact.value, segment: contact.segment, assignmentProbability: 0.999 };
    else suspects.push(...contacts.map(({ segment }) => ({ fieldKey, segment })));
  }
  return {
    drafts,
    suspects,
    contacts: [...emails, ...urls, ...numbers],
    remainingRows: removeContacts(rowsWithoutUrls, numbers),
  };
}
