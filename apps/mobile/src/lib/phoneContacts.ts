import { foldCharacters, splitNameReading, splitPersonName, type CardFields } from '@deckle/shared';
import {
  Contact,
  ContactField,
  requestPermissionsAsync,
  type CreateContactRecord,
  type PartialContactDetails,
} from 'expo-contacts';

/** Comparing only the last digits makes the national and the international form of a number equal. */
const COMPARED_DIGIT_COUNT = 9;

const MATCH_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.EMAILS,
  ContactField.PHONES,
] as const;

export type PhoneContact = PartialContactDetails<typeof MATCH_FIELDS>;

function normalizeText(...parts: (string | null | undefined)[]): string {
  return foldCharacters(parts.join('')).replace(/\s/g, '');
}

function normalizeNumber(phoneNumber?: string): string {
  return normalizeText(phoneNumber).replace(/\D/g, '').slice(-COMPARED_DIGIT_COUNT);
}

function omitEmptyValues<Key extends string>(values: Record<Key, string | undefined>): Partial<Record<Key, string>> {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value)) as Partial<Record<Key, string>>;
}

function createNameRecord(fields: CardFields): CreateContactRecord {
  const { familyName: phoneticFamilyName, givenName: phoneticGivenName } = splitNameReading(fields);
  return omitEmptyValues({ ...splitPersonName(fields.fullName), phoneticFamilyName, phoneticGivenName });
}

function createEmploymentRecord({ company, department, title, companyReading }: CardFields): CreateContactRecord {
  return omitEmptyValues({ company, department, jobTitle: title, phoneticCompanyName: companyReading });
}

function listPhones({ phone, mobile, fax }: CardFields): NonNullable<CreateContactRecord['phones']> {
  return [
    { label: 'work', number: phone },
    { label: 'mobile', number: mobile },
    { label: 'faxWork', number: fax },
  ].filter(({ number }) => number);
}

export async function requestContactsPermission(): Promise<boolean> {
  return (await requestPermissionsAsync()).granted;
}

/** Finds a contact with the card's e-mail address, mobile number or name. An office number identifies nobody. */
export async function findPhoneContact(fields: CardFields): Promise<PhoneContact | undefined> {
  const { email, mobile, fullName, company } = fields;
  const { familyName, givenName } = splitPersonName(fullName);
  const names = [normalizeText(fullName), normalizeText(familyName, givenName)];
  const contacts = await Contact.getAllDetails(MATCH_FIELDS);
  const hasSameName = (contact: PhoneContact): boolean => {
    const contactName = normalizeText(contact.familyName, contact.givenName);
    if (!fullName) return !contactName && normalizeText(contact.company) === normalizeText(company);
    return names.includes(contactName) || names.includes(normalizeText(contact.fullName));
  };
  return (
    contacts.find(
      ({ emails }) => email && emails?.some(({ address }) => normalizeText(address) === normalizeText(email)),
    ) ??
    contacts.find(
      ({ phones }) => mobile && phones?.some(({ number }) => normalizeNumber(number) === normalizeNumber(mobile)),
    ) ??
    contacts.find(hasSameName)
  );
}

export async function createPhoneContact(fields: CardFields): Promise<void> {
  const { email, address, website } = fields;
  await Contact.create({
    ...createNameRecord(fields),
    ...createEmploymentRecord(fields),
    phones: listPhones(fields),
    emails: email ? [{ label: 'work', address: email }] : [],
    addresses: address ? [{ label: 'work', street: address }] : [],
    urlAddresses: website ? [{ label: 'work', url: website }] : [],
  });
}

/** Updates the employment of `existing` and appends what it lacks. Lists are not patched, as that replaces them. */
export async function mergePhoneContact(existing: PhoneContact, fields: CardFields): Promise<void> {
  const { email, address, website } = fields;
  const contact = new Contact(existing.id);
  const { addresses, urlAddresses } = await contact.getDetails([ContactField.ADDRESSES, ContactField.URL_ADDRESSES]);
  const isNewValue = (value: string | undefined, storedValues: (string | undefined)[] = []): boolean =>
    Boolean(value) && !storedValues.some((storedValue) => normalizeText(storedValue) === normalizeText(value));

  const hasName = Boolean(existing.familyName || existing.givenName);
  await contact.patch({ ...(!hasName && createNameRecord(fields)), ...createEmploymentRecord(fields) });
  const storedNumbers = existing.phones?.map(({ number }) => normalizeNumber(number));
  for (const phone of listPhones(fields)) {
    if (isNewValue(normalizeNumber(phone.number), storedNumbers)) await contact.addPhone(phone);
  }
  const storedEmails = existing.emails?.map((entry) => entry.address);
  if (isNewValue(email, storedEmails)) await contact.addEmail({ label: 'work', address: email });
  const storedStreets = addresses?.map(({ street }) => street);
  if (isNewValue(address, storedStreets)) await contact.addAddress({ label: 'work', street: address });
  const storedUrls = urlAddresses?.map(({ url }) => url);
  if (isNewValue(website, storedUrls)) await contact.addUrlAddress({ label: 'work', url: website });
}
