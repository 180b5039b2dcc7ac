import { accountEndpoints } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeWorkEmail, useRemoveWorkEmail } from '../../api/account';
import {
  Banner,
  FormScreen,
  ListRow,
  Section,
  Text,
  TextField,
  useConfirm,
  useToast,
  useUnsavedChangesGuard,
} from '../../components';
import { useCurrentUser } from '../../hooks/useSession';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/types';

export function WorkEmailScreen({ navigation }: ScreenProps<'WorkEmail'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const confirm = useConfirm();
  const { showError } = useToast();
  const { email, workEmail, pendingWorkEmail } = useCurrentUser();
  const changeWorkEmail = useChangeWorkEmail();
  const removeWorkEmail = useRemoveWorkEmail();
  const openVerification = (): void => navigation.replace('VerifyEmail', { kind: 'work' });
  const form = useSubmitForm({
    schema: accountEndpoints.changeWorkEmail.body,
    defaultValues: { email: '' },
    errorFields: { email_taken: 'email', email_already_verified: 'email' },
    onSubmit: async (values): Promise<void> => {
      await changeWorkEmail.mutateAsync(values);
      disableGuard();
      openVerification();
    },
  });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('workEmail.removeTitle', { email: workEmail }),
      message: t('workEmail.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeWorkEmail.mutateAsync().catch(showError);
  }

  return (
    <FormScreen
      title={t('workEmail.title')}
      submitLabel={t('email.sendCode')}
      onSubmit={form.submitForm}
      isSubmitting={form.isSubmitting}
      error={form.error}
    >
      <Text color="textMuted">{t('workEmail.message', { email })}</Text>
      {pendingWorkEmail ? (
        <Banner
          tone="warning"
          message={t('email.pendingNotice', { email: pendingWorkEmail })}
          actions={[{ label: t('email.enterCode'), onPress: openVerification }]}
        />
      ) : null}
      {workEmail ? (
        <Section>
          <ListRow icon="checkmark-circle-outline" title={workEmail} subtitle={t('workEmail.verified')} />
          <ListRow icon="trash-outline" title={t('workEmail.remove')} isDestructive onPress={confirmRemoval} />
        </Section>
      ) : null}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t(workEmail ? 'email.newAddress' : 'workEmail.address')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
