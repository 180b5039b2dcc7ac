import { act, fireEvent, screen } from '@testing-library/react-native';
import { startServer, storeSession } from '../support/device';

/** Starts a server and leaves a signed-in user on the device. */
export async function setUpMember(overrides = {}) {
  const server = startServer();
  const user = server.database.addUser(overrides);
  await storeSession(server, user);
  return { server, database: server.database, user };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // A handler's promise may wait for a confirmation, so it is not awaited.
  await act(async () => void fireEvent.press(control));
}

/** Types each value into the input with that label. */
export async function fillInputs(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, value));
  }
}

export async function setSwitch(label: string, value: boolean) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}

export async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

/** Returns the first line of each row in the Card Book. */
export function getRowTitles() {
  const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));
  return screen
    .queryAllByTestId('card-row')
    .map((row) => getText(row.findAll(({ props }) => props.numberOfLines > 0)[0]));
}
