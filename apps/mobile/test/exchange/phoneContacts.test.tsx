import { Contact } from 'expo-contacts';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { findPhoneContact } from '../../src/lib/phoneContacts';
import { expectText, pressControl } from '../screens/steps';
import { openCardDetail, saveCardToPhone } from './steps';

jest.mock('expo-contacts', () => jest.requireActual('./contactsMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FIELDS = {
  fullName: '髙橋 美咲',
  nameReading: 'タカハシ ミサキ',
  title: '課長',
  phone: '03-5550-0198',
  mobile: '090-5550-0142',
};
const DUPLICATE = { id: 'existing', fullName: 'Misaki', givenName: 'Misaki', phones: [{ number: '+81 90 5550 0142' }] };

beforeEach(() => jest.clearAllMocks());

test("a card is saved with its name parts and readings, though a colleague shares the office's number", async () => {
  Contact.getAllDetails.mockResolvedValueOnce([
    { id: 'colleague', givenName: 'Ken', phones: [{ number: FIELDS.phone }] },
  ]);
  await saveCardToPhone(FIELDS);
  await expectText('Saved to your contacts');
  expect(Contact.create).toHaveBeenCalledWith(
    expect.objectContaining({
      familyName: '髙橋',
      givenName: '美咲',
      phoneticFamilyName: 'タカハシ',
      jobTitle: '課長',
    }),
  );
});

test('merging adds only what the duplicate lacks', async () => {
  Contact.getAllDetails.mockResolvedValueOnce([DUPLICATE]);
  await saveCardToPhone(FIELDS);
  await expectText('Misaki is already in your contacts');
  await pressControl(/Merge/);
  await expectText('Contact updated');
  expect(Contact.prototype.patch.mock.contexts).toEqual([{ id: 'existing' }]);
  expect(Contact.prototype.patch).toHaveBeenCalledWith({ jobTitle: '課長' });
  expect(Contact.prototype.addPhone.mock.calls).toEqual([[{ label: 'work', number: FIELDS.phone }]]);
  expect(Contact.create).not.toHaveBeenCalled();
});

test('adding as new leaves the duplicate alone', async () => {
  Contact.getAllDetails.mockResolvedValueOnce([DUPLICATE]);
  await saveCardToPhone(FIELDS);
  await pressControl(/Add as new contact/);
  await expectText('Saved to your contacts');
  expect(Contact.create).toHaveBeenCalledTimes(1);
  expect(Contact.prototype.patch).not.toHaveBeenCalled();
});

test.each([
  [FIELDS, { familyName: '高橋', givenName: '美咲' }],
  [{ fullName: 'Noor Haddad', email: 'noor@kite.example' }, { emails: [{ address: 'Noor@Kite.example' }] }],
  [{ company: 'Kite Labs' }, { company: 'KITE LABS' }],
])('%j is a duplicate of %j', async (fields, contact) => {
  Contact.getAllDetails.mockResolvedValueOnce([{}, { givenName: 'Ken', company: 'Kite Labs' }, contact]);
  expect(await findPhoneContact(fields)).toBe(contact);
});

test('Share hands a vCard file to the share sheet', async () => {
  await openCardDetail({ fullName: 'Noor' });
  await pressControl('Share');
  await pressControl(/Share as vCard/);
  const [uri, options] = shareAsync.mock.calls[0];
  expect(options.mimeType).toBe('text/vcard');
  expect(await new File(uri).text()).toContain('FN:Noor\r\n');
});
