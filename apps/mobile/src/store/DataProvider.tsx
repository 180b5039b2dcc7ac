import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { config as configureZod } from 'zod';
import { createDataLayer, type DataLayer } from './dataLayer';
import type { RootState } from './types';

// zod would probe for `eval`, which the web app's Content-Security-Policy reports as a violation.
configureZod({ jitless: true });

const DataLayerContext = createContext<DataLayer | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (!dataLayer) throw new Error('useDataLayer was called outside a DataProvider');
  return dataLayer;
}

function BackgroundWork(): null {
  const { start } = useDataLayer();
  useLayoutEffect(() => start(), [start]);
  return null;
}

/** Provides the store and the query client. Renders nothing until the cache has been read from the device. */
export function DataProvider({ children }: PropsWithChildren): ReactElement {
  const [dataLayer] = useState(createDataLayer);
  return (
    <DataLayerContext value={dataLayer}>
      <Provider store={dataLayer.store}>
        <QueryClientProvider client={dataLayer.queryClient}>
          <PersistGate persistor={dataLayer.store.persistor}>
            <BackgroundWork />
            {children}
          </PersistGate>
        </QueryClientProvider>
      </Provider>
    </DataLayerContext>
  );
}
