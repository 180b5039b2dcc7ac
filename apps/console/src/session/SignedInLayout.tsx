import type { StaffMember } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../api/session';
import { AppBar } from '../components/AppBar';
import { Banner } from '../components/Banner';
import { useIdleSignOut } from './useIdleSignOut';

interface SignedInLayoutProps extends PropsWithChildren {
  staff: StaffMember;
  onBeforeSignOut?: () => Promise<void>;
}

export function SignedInLayout({ staff, onBeforeSignOut, children }: SignedInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isSignOutImminent = useIdleSignOut();
  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      await onBeforeSignOut?.();
      await signOut();
    },
  });
  return (
    <>
      <AppBar>
        <span className="app-bar-account">{staff.email}</span>
        <button type="button" disabled={isPending} onClick={() => mutate()}>
          {t('session.signOut')}
        </button>
      </AppBar>
      <main className="page">
        {isSignOutImminent && <Banner tone="notice">{t('session.idleWarning')}</Banner>}
        {error && <Banner tone="danger">{error.message}</Banner>}
        {children}
      </main>
    </>
  );
}
