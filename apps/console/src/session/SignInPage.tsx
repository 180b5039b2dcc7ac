import { STAFF_IDLE_TIMEOUT_MINUTES, staffEndpoints, translateIssueMessage } from '@deckle/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Session } from '../api/queryClient';
import { signIn, type Credentials } from '../api/session';
import { Banner } from '../components/Banner';
import { TextField } from '../components/TextField';
import { useLanguage } from '../i18n';

export function SignInPage({ endReason }: Pick<Session, 'endReason'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(staffEndpoints.signInStaff.body) });
  const { mutate, error, isPending } = useMutation({ mutationFn: signIn, gcTime: 0 });

  function getFieldProps(name: keyof Credentials): ComponentProps<typeof TextField> {
    const message = formState.errors[name]?.message;
    return {
      ...register(name),
      label: t(`session.${name}`),
      error: message && translateIssueMessage(message, language),
    };
  }

  return (
    <form className="panel" noValidate onSubmit={handleSubmit((credentials) => mutate(credentials))}>
      <h1>{t('session.title')}</h1>
      <p className="muted">{t('session.introduction')}</p>
      {endReason && !error && (
        <Banner tone="notice">{t(`session.${endReason}`, { minutes: STAFF_IDLE_TIMEOUT_MINUTES })}</Banner>
      )}
      {error && <Banner tone="danger">{error.message}</Banner>}
      <TextField {...getFieldProps('email')} type="email" autoComplete="username" autoFocus />
      <TextField {...getFieldProps('password')} type="password" autoComplete="current-password" />
      <TextField {...getFieldProps('totpCode')} inputMode="numeric" autoComplete="one-time-code" />
      <button type="submit" className="primary" disabled={isPending}>
        {t('session.signIn')}
      </button>
    </form>
  );
}
