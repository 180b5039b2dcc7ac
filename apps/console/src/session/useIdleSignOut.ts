import { STAFF_IDLE_TIMEOUT_MINUTES } from '@deckle/shared';
import { useEffect, useState } from 'react';
import { signOutIdleSession } from '../api/session';

const IDLE_TIMEOUT_MS = STAFF_IDLE_TIMEOUT_MINUTES * 60_000;
const WARNING_DURATION_MS = 60_000;
const CHECK_INTERVAL_MS = 1000;
/** Tabs share a session, so they share the time of the last input. */
const LAST_INPUT_STORAGE_KEY = 'deckle.console.lastInputTime';

/**
 * Signs out after the idle timeout without input; polling keeps the server's own timeout from doing so. Returns
 * whether that is about to happen.
 */
export function useIdleSignOut(): boolean {
  const [isImminent, setIsImminent] = useState(false);
  useEffect(() => {
    const listeners = new AbortController();
    const recordInput = (): void => localStorage.setItem(LAST_INPUT_STORAGE_KEY, String(Date.now()));
    recordInput();
    for (const type of ['keydown', 'pointerdown', 'wheel'])
      addEventListener(type, recordInput, { capture: true, passive: true, signal: listeners.signal });
    const timer = setInterval(() => {
      const remainingMs = Number(localStorage.getItem(LAST_INPUT_STORAGE_KEY)) + IDLE_TIMEOUT_MS - Date.now();
      setIsImminent(remainingMs <= WARNING_DURATION_MS);
      if (remainingMs <= 0) signOutIdleSession();
    }, CHECK_INTERVAL_MS);
    return () => {
      listeners.abort();
      clearInterval(timer);
    };
  }, []);
  return isImminent;
}
