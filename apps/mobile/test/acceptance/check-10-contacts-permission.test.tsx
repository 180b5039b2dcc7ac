import { waitFor } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';
import { expectText, pressControl } from '../screens/steps';
import { saveCardToPhone } from '../exchange/steps';

jest.mock('expo-contacts', () => jest.requireActual('../exchange/contactsMock'));

test('with contacts permission denied, Save to phone explains, links to settings and saves nothing', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await saveCardToPhone({ fullName: 'Noor Haddad' });
  await expectText(/needs access to your contacts.*Nothing was saved/);
  await pressControl('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(Contact.create).not.toHaveBeenCalled();
  expect(Contact.prototype.patch).not.toHaveBeenCalled();
});
