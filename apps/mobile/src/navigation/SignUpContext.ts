import { createContext } from 'react';

/** Sets whether the session comes from a sign-up whose e-mail code has been neither entered nor skipped. */
export const SignUpContext = createContext<(isSigningUp: boolean) => void>(() => undefined);
