import { organisationEndpoints } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ErrorBanner, Section, Text, TextField } from '..';
import { useJoinOrganisation } from '../../api/organisation';
import { useSubmitForm } from '../../hooks/useSubmitForm';

interface JoinOrganisationProps {
  emailDomain: string;
  /** Null if the user is the first of the domain, and so names the organisation. */
  name: string | null;
}

export function JoinOrganisation({ emailDomain, name }: JoinOrganisationProps): ReactElement {
  const { t } = useTranslation('books', { keyPrefix: 'organisation' });
  const joinOrganisation = useJoinOrganisation();
  const form = useSubmitForm({
    schema: organisationEndpoints.joinOrganisation.body,
    defaultValues: { name: name ?? '' },
    onSubmit: (values) => joinOrganisation.mutateAsync(values),
  });
  const mode = name === null ? 'found' : 'join';
  return (
    <Section isPadded>
      <Avatar icon="business-outline" size={56} />
      <Text headingLevel={2} variant="title">
        {t(`${mode}.title`, { name })}
      </Text>
      <Text color="textMuted">{t(`${mode}.message`, { domain: emailDomain })}</Text>
      {name === null && (
        <TextField control={form.control} name="name" kind="name" label={t('name')} onSubmitEditing={form.submitForm} />
      )}
      <ErrorBanner error={form.error} />
      <Button label={t(`${mode}.submit`)} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Section>
  );
}
