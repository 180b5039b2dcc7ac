import { cardDavCredentialsSchema, exchangeErrors } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, RadioGroup, Section, Text, TextField, useUnsavedChangesGuard } from '..';
import { useConnectCardDavAccount } from '../../api/onlineContacts';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { GoogleContactsSection } from './GoogleContactsSection';

const PROVIDER_OPTIONS = [
  { label: 'iCloud', value: 'https://contacts.icloud.com' },
  { label: 'Fastmail', value: 'https://carddav.fastmail.com' },
] as const;

export function CardDavForm(): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'online' });
  const [providerUrl, setProviderUrl] = useState<string>(PROVIDER_OPTIONS[0].value);
  const { control, formState, setFocus, setValue, submitForm, isSubmitting, error } = useSubmitForm({
    schema: cardDavCredentialsSchema,
    defaultValues: { serverUrl: providerUrl, username: '', password: '' },
    onSubmit: useConnectCardDavAccount().mutateAsync,
    errorFields: { [exchangeErrors.carddav_credentials_rejected.code]: 'password' },
  });
  useUnsavedChangesGuard(Boolean(formState.dirtyFields.username || formState.dirtyFields.password));

  function selectProvider(url: string): void {
    setProviderUrl(url);
    setValue('serverUrl', url);
  }

  return (
    <FormScreen
      title={t('title')}
      submitLabel={t('connect')}
      onSubmit={submitForm}
      isSubmitting={isSubmitting}
      error={error}
    >
      <Text color="textMuted">{t('introduction')}</Text>
      <Section title={t('provider')}>
        <RadioGroup
          label={t('provider')}
          options={[...PROVIDER_OPTIONS, { label: t('otherProvider'), value: '' }]}
          value={providerUrl}
          onChange={selectProvider}
        />
      </Section>
      {!providerUrl && (
        <TextField
          control={control}
          name="serverUrl"
          kind="url"
          label={t('serverUrl')}
          hint={t('serverUrlHint')}
          onNext={() => setFocus('username')}
        />
      )}
      <TextField
        control={control}
        name="username"
        kind="email"
        autoComplete="off"
        label={t('username')}
        onNext={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        kind="password"
        autoComplete="off"
        label={t('password')}
        hint={t('passwordHint')}
        onSubmitEditing={submitForm}
      />
      <GoogleContactsSection />
    </FormScreen>
  );
}
