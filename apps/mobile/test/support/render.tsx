import { render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppProviders } from '../../src/AppProviders';
import { DataProvider } from '../../src/store/DataProvider';

export function Providers({ children }: PropsWithChildren) {
  return (
    <AppProviders>
      <DataProvider>
        <View testID="providers">{children}</View>
      </DataProvider>
    </AppProviders>
  );
}

/** Renders `element` inside the app's providers, and resolves once they have loaded. */
export async function renderWithProviders(element: ReactElement) {
  const result = render(element, { wrapper: Providers });
  await screen.findByTestId('providers');
  return result;
}
