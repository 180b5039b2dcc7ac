import { joinPersonName, splitNameReading, splitPersonName, type Language } from '@deckle/shared';
import { getHeader, joinMemos, type ExportRecord } from './exportColumns';

type GoogleRow = Record<string, string | undefined>;

function createLabelledCells(group: string, label: string, value: string | undefined, part = 'Value'): GoogleRow {
  return { [`${group} - Label`]: value && label, [`${group} - ${part}`]: value };
}

/** An apostrophe would become part of the number in Google Contacts. A space also stops "+81" being a formula. */
function guardPhoneNumber(phoneNumber?: string): string | undefined {
  return phoneNumber?.replace(/^\+/, ' +');
}

/** Returns the cells of a Google Contacts CSV row, by header. Values that it has no column for are custom fields. */
export function createGoogleRow(
  record: Pick<ExportRecord, 'fields' | 'unassignedText' | 'memos'>,
  language: Language,
): GoogleRow {
  const { fields } = record;
  const name = splitPersonName(fields.fullName);
  const reading = splitNameReading(fields);
  const customFields = [
    ['companyReading', fields.companyReading],
    ['unassignedText', record.unassignedText.join('\n')],
    // A name and its reading are repeated whole where their parts do not join to the same text.
    ['fullName', joinPersonName(name) === fields.fullName ? '' : fields.fullName],
    ['nameReading', joinPersonName(reading, fields.fullName) === fields.nameReading ? '' : fields.nameReading],
  ] as const;
  return Object.assign(
    {
      'First Name': name.givenName,
      'Middle Name': name.middleName,
      'Last Name': name.familyName,
      'Phonetic First Name': reading.givenName,
      'Phonetic Last Name': reading.familyName,
      'Name Prefix': name.prefix,
      'Name Suffix': name.suffix,
      'Organization Name': fields.company,
      'Organization Title': fields.title,
      'Organization Department': fields.department,
      Notes: joinMemos(record),
    },
    createLabelledCells('E-mail 1', 'Work', fields.email),
    createLabelledCells('Phone 1', 'Work', guardPhoneNumber(fields.phone)),
    createLabelledCells('Phone 2', 'Mobile', guardPhoneNumber(fields.mobile)),
    createLabelledCells('Phone 3', 'Work Fax', guardPhoneNumber(fields.fax)),
    createLabelledCells('Address 1', 'Work', fields.address, 'Street'),
    createLabelledCells('Website 1', 'Work', fields.website),
    ...customFields.map(([key, value], index) =>
      createLabelledCells(`Custom Field ${index + 1}`, getHeader(key, language), value),
    ),
  );
}
