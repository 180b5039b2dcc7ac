import { bookErrors } from '@deckle/shared';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { hasErrorCode } from '../api/errors';
import { createQueryClient } from '../api/queryClient';
import { forgetSession, revokeSession, subscribeToSession } from '../api/session';
import { subscribeToConnectivity } from '../lib/connectivity';
import { reportError } from '../lib/crashReporting';
import { deleteSharedFiles } from '../lib/fileSharing';
import { deleteTemporaryPhotos } from '../lib/imageStore';
import type { Scheduler } from '../lib/scheduler';
import { sessionExpired, sessionRevoked, sessionStarted, signedOut } from './actions';
import { startBackgroundTasks } from './backgroundTasks';
import { createAppStore, type AppStore } from './createStore';
import { pruneImages } from './mediaCache';
import { deleteReleasedPhotos } from './scanQueue';
import { selectUser } from './selectors';
import { mirrorActionsAcrossTabs } from './tabMirror';
import type { RootState } from './types';

export interface DataLayer {
  store: AppStore;
  queryClient: QueryClient;
  /** Starts the background work. Call it once the store is rehydrated. Returns the function that stops it. */
  start: () => () => void;
  /** Sends the outbox and pulls changes. Never rejects: a failure is recorded in `status.syncError`. */
  syncNow: () => Promise<void>;
  /** Deletes the account's data from the device, with or without a connection. */
  signOut: () => Promise<void>;
}

export function getMediaQueryKey(path: string | null | undefined): unknown[] {
  return ['media', path];
}

function subscribeToFocus(listener: (isFocused: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => listener(appState !== 'background'));
  return () => subscription.remove();
}

export function createDataLayer(): DataLayer {
  const store = createAppStore();
  let activeSession: { userId: string; controller: AbortController; sync: Scheduler } | undefined;
  let unrevokedToken: string | undefined;

  const syncNow = async (): Promise<void> => activeSession?.sync.requestRun();
  const queryClient = createQueryClient((error) => {
    if (hasErrorCode(error, bookErrors.book_forbidden.code)) void syncNow();
  });

  function setActiveUser(userId: string | undefined): void {
    if (userId === activeSession?.userId) return;
    if (activeSession) {
      activeSession.controller.abort();
      queryClient.getQueryCache().clear();
    }
    const controller = new AbortController();
    activeSession = userId ? { userId, controller, sync: startBackgroundTasks(store, controller.signal) } : undefined;
  }

  async function deleteUnusedFiles(previousState: RootState): Promise<void> {
    const state = store.getState();
    const hasAccountChanged = state.session.user?.id !== previousState.session.user?.id;
    if (hasAccountChanged) {
      deleteSharedFiles();
      deleteTemporaryPhotos();
    }
    const [deletedPaths] = await Promise.all([
      pruneImages(previousState, state),
      (hasAccountChanged || state.scans !== previousState.scans) && deleteReleasedPhotos(store, previousState),
    ]);
    const deletedPathSet = new Set<unknown>(deletedPaths);
    queryClient.removeQueries({ predicate: ({ queryKey }) => deletedPathSet.has(queryKey[1]) });
  }

  /** A sign-out without a connection is completed at the next start or reconnection. */
  function completeSignOut(): void {
    const isPending = (): boolean => store.getState().session.isRevocationPending;
    if (isPending())
      revokeSession(unrevokedToken, isPending).then(
        () => store.dispatch(sessionRevoked()),
        () => undefined,
      );
  }

  return {
    store,
    queryClient,
    syncNow,
    start() {
      onlineManager.setEventListener(subscribeToConnectivity);
      focusManager.setEventListener(subscribeToFocus);
      const unsubscribers = [
        mirrorActionsAcrossTabs(store),
        onlineManager.subscribe(completeSignOut),
        subscribeToSession((user, cause) => {
          if (cause === 'signIn' || store.getState().session.user)
            store.dispatch(user ? sessionStarted(user) : sessionExpired());
        }),
        store.subscribeToActions((_action, previousState) => {
          setActiveUser(selectUser(store.getState())?.id);
          deleteUnusedFiles(previousState).catch(reportError);
        }),
      ];
      setActiveUser(selectUser(store.getState())?.id);
      completeSignOut();
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        setActiveUser(undefined);
      };
    },
    async signOut() {
      unrevokedToken = await forgetSession();
      store.dispatch(signedOut());
      completeSignOut();
      await store.flush();
    },
  };
}
