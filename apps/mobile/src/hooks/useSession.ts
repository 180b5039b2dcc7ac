import type { User } from '@deckle/shared';
import { useState } from 'react';
import { useAppSelector } from '../store/DataProvider';

interface SessionView {
  user: User | null;
  /** The address of the account whose session has expired. Its cache and unsent changes are still on the device. */
  expiredEmail: string | null;
}

export function useSession(): SessionView {
  const { user, isExpired } = useAppSelector((state) => state.session);
  return isExpired ? { user: null, expiredEmail: user?.email ?? null } : { user, expiredEmail: null };
}

/** Returns the user of a signed-in screen, also while that screen animates out after a sign-out. */
export function useCurrentUser(): User {
  const user = useAppSelector((state) => state.session.user);
  const [initialUser] = useState(user);
  const currentUser = user ?? initialUser;
  if (!currentUser) throw new Error('useCurrentUser was called with no signed-in user');
  return currentUser;
}
