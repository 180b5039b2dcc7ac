import { pressControl, setUpMember } from '../screens/steps';
import { renderApp } from '../support/renderApp';

export async function openCardDetail(fields) {
  const { database, user } = await setUpMember();
  await renderApp(`cards/${database.addCard(user, fields).id}`);
}

export async function saveCardToPhone(fields) {
  await openCardDetail(fields);
  await pressControl('Save to phone');
}
