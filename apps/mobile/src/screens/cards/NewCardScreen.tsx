import { applyFieldChanges } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen, useToast, useUnsavedChangesGuard } from '../../components';
import { CardFormFields, useCardForm, type CardFormValues } from '../../components/cards/CardFormFields';
import { useBook } from '../../hooks/useBooks';
import { useCardActions } from '../../hooks/useCardActions';
import type { ScreenProps } from '../../navigation/types';

export function NewCardScreen({ route, navigation }: ScreenProps<'NewCard'>): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  const { showToast } = useToast();
  const { createCard } = useCardActions();
  const book = useBook(route.params?.bookId);
  const form = useCardForm();
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const save = useMutation({
    mutationFn: (values: CardFormValues) => createCard({ fields: applyFieldChanges({}, values), bookId: book?.id }),
    onSuccess: (cardId) => {
      disableGuard();
      showToast(t('saved'));
      navigation.replace('CardDetail', { cardId });
    },
  });

  return (
    <FormScreen
      title={t('newTitle')}
      onSubmit={form.handleSubmit((values) => save.mutate(values))}
      isSubmitting={save.isPending}
      error={save.error}
    >
      {book && <Banner icon="people-outline" message={t('targetBook', { book: book.name })} />}
      <CardFormFields form={form} />
    </FormScreen>
  );
}
