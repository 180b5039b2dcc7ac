import { configureStore, createListenerMiddleware, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistedState, type Persistor } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { cacheReducer } from './cacheReducer';
import { outboxReducer, scanQueueReducer } from './queueReducers';
import { createRecordStorage } from './recordStorage';
import { sessionReducer } from './sessionReducer';
import type { RootState } from './types';

export interface AppStore extends Store<RootState> {
  persistor: Persistor;
  /** Resolves once the current state is on disk, and rejects if the write failed. */
  flush: () => Promise<void>;
  /** Calls `listener` after the reducers have handled each action. Returns the unsubscriber. */
  subscribeToActions: (listener: (action: UnknownAction, previousState: RootState) => void) => () => void;
}

function rootReducer(previousState: RootState | undefined, action: UnknownAction): RootState {
  const state = sessionReducer(previousState, action);
  // A response that arrives after sign-out must not refill the cache.
  if (!state.session.user) return state;
  return cacheReducer(scanQueueReducer(outboxReducer(state, action), action), action);
}

export function createAppStore(): AppStore {
  const storage = createRecordStorage();
  const listenerMiddleware = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: 'root',
        version: 1,
        storage,
        blacklist: ['status'],
        serialize: false,
        getStoredState: async () => (await storage.getItem()) as unknown as PersistedState,
        stateReconciler: autoMergeLevel2,
        // The default timeout would replace a slowly loading state with an empty one.
        timeout: 0,
      },
      rootReducer,
    ),
    // Both checks walk the whole cache at each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).prepend(listenerMiddleware.middleware),
    devTools: false,
  });
  const persistor = persistStore(store);

  return {
    ...store,
    persistor,
    async flush() {
      await persistor.flush();
      await storage.waitForWrites();
    },
    subscribeToActions: (listener) =>
      listenerMiddleware.startListening({
        predicate: () => true,
        effect: (action, { getOriginalState }) => listener(action, getOriginalState()),
      }),
  };
}
