import { shareEmailSchema } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog, useToast } from '..';
import { useShareCardByEmail } from '../../api/shares';

export function ShareEmailDialog({ cardId, onClose }: { cardId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'share' });
  const { showToast } = useToast();
  const shareMutation = useShareCardByEmail(cardId);

  async function sendCard(email: string): Promise<void> {
    await shareMutation.mutateAsync({ email });
    showToast(t('sent', { email }));
  }

  return (
    <PromptDialog
      title={t('email')}
      input={{ label: t('recipient'), kind: 'email' }}
      schema={shareEmailSchema.shape.email}
      getHint={() => t('recipientHint')}
      submitLabel={t('send')}
      onSubmit={sendCard}
      onClose={onClose}
    />
  );
}
