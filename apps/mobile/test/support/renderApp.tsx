import { Linking } from 'react-native';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { renderWithProviders } from './render';

/** Renders every screen under the real navigator. `path` opens as a link would, for example `cards/ID`. */
export function renderApp(path?: string) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `deckle://${path}` : null);
  return renderWithProviders(<RootNavigator />);
}
