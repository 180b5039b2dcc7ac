import { shareEmailSchema } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, ErrorBanner, TextField, useToast } from '..';
import { useShareCardByEmail } from '../../api/shares';
import { useSubmitForm } from '../../hooks/useSubmitForm';

export function ShareEmailDialog({ cardId, onClose }: { cardId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const { showToast } = useToast();
  const shareMutation = useShareCardByEmail(cardId);
  const form = useSubmitForm({
    schema: shareEmailSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await shareMutation.mutateAsync({ email });
      onClose();
      showToast(t('share.sent', { email }));
    },
  });

  return (
    <Dialog
      isOpen
      title={t('share.email')}
      onClose={onClose}
      buttons={[
        { label: t('common:actions.cancel'), variant: 'text', onPress: onClose },
        { label: t('share.send'), isLoading: form.isSubmitting, onPress: form.submit },
      ]}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('share.recipient')}
        hint={t('share.recipientHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <ErrorBanner error={form.error} />
    </Dialog>
  );
}
