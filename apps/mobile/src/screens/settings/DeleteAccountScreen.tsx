import { accountEndpoints } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/account';
import { Banner, FormScreen, TextField, useConfirm, useToast } from '../../components';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/types';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const confirm = useConfirm();
  const { showToast } = useToast();
  const deleteAccount = useDeleteAccount();
  const form = useSubmitForm({
    schema: accountEndpoints.deleteAccount.body,
    defaultValues: { password: '' },
    errorFields: { wrong_password: 'password' },
    onSubmit: async (values) => {
      const isConfirmed = await confirm({
        title: t('deleteAccount.confirmTitle'),
        message: t('deleteAccount.confirmMessage'),
        confirmLabel: t('deleteAccount.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount.mutateAsync(values);
      showToast(t('deleteAccount.done'));
    },
  });

  return (
    <FormScreen
      title={t('deleteAccount.title')}
      submitLabel={t('deleteAccount.title')}
      isDestructive
      onSubmit={form.submitForm}
      isSubmitting={deleteAccount.isPending}
      error={form.error}
    >
      <Banner
        tone="warning"
        title={t('deleteAccount.warning')}
        message={t('deleteAccount.message')}
        actions={[{ label: t('deleteAccount.exportFirst'), onPress: () => navigation.navigate('ExportAccount') }]}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('auth:password')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
