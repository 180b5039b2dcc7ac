import { FIELD_KEYS, type FieldKey } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Column, FormScreen, useToast, useUnsavedChangesGuard } from '../../components';
import { CardFormFields, useCardForm, type CardFormValues } from '../../components/cards/CardFormFields';
import { CardImages } from '../../components/cards/detail/CardImages';
import { FieldRegionImage } from '../../components/cards/detail/FieldRegionImage';
import { MissingCardScreen } from '../../components/cards/MissingCardScreen';
import { useCardActions } from '../../hooks/useCardActions';
import { useCard } from '../../hooks/useCards';
import { getDoubtfulFieldKeys, listCardImages } from '../../lib/cardPresentation';
import type { ScreenProps } from '../../navigation/types';
import type { LocalCard } from '../../store/types';
import { sizes, spacing, useIsDesktop } from '../../theme';

const IMAGE_HEIGHTS = { phone: 200, desktop: 460 };

export function EditCardScreen({ route, navigation }: ScreenProps<'EditCard'>): ReactElement {
  const { card, isLoading } = useCard(route.params.cardId);
  if (!card) return <MissingCardScreen isLoading={isLoading} />;
  return <EditCardForm key={card.id} card={card} onSaved={() => navigation.popTo('CardDetail', { cardId: card.id })} />;
}

function EditCardForm({ card, onSaved }: { card: LocalCard; onSaved: () => void }): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  const { showToast } = useToast();
  const { editCard } = useCardActions();
  const form = useCardForm(card.fields);
  const { dirtyFields } = form.formState;
  const changedFieldKeys = FIELD_KEYS.filter((fieldKey) => dirtyFields[fieldKey]);
  const disableGuard = useUnsavedChangesGuard(changedFieldKeys.length > 0);
  const [focusedFieldKey, setFocusedFieldKey] = useState<FieldKey>();
  const hasImage = listCardImages(card).length > 0;
  const isSideBySide = useIsDesktop() && hasImage;
  const hints = Object.fromEntries(getDoubtfulFieldKeys(card).map((fieldKey) => [fieldKey, t('checkHint')]));

  const save = useMutation({
    mutationFn: async (values: CardFormValues) => {
      // Sending only the changed fields lets another device's edits to the other fields survive.
      const fields = Object.fromEntries(changedFieldKeys.map((fieldKey) => [fieldKey, values[fieldKey] || null]));
      if (changedFieldKeys.length > 0) await editCard(card.id, { fields });
    },
    onSuccess: () => {
      disableGuard();
      showToast(t('saved'));
      onSaved();
    },
  });

  return (
    <FormScreen
      title={t('editTitle')}
      maxWidth={isSideBySide ? sizes.wideContentWidth : sizes.formWidth}
      onSubmit={form.handleSubmit((values) => save.mutate(values))}
      isSubmitting={save.isPending}
      error={save.error}
    >
      <Column gap="xl" style={isSideBySide && styles.sideBySide}>
        {hasImage && (
          <Column gap="lg" isFlexible={isSideBySide} style={isSideBySide && styles.imageColumn}>
            <CardImages card={card} maxHeight={IMAGE_HEIGHTS[isSideBySide ? 'desktop' : 'phone']} />
            {isSideBySide && focusedFieldKey && <FieldRegionImage card={card} fieldKey={focusedFieldKey} />}
          </Column>
        )}
        <Column isFlexible={isSideBySide}>
          <CardFormFields form={form} hints={hints} onFocusField={isSideBySide ? setFocusedFieldKey : undefined} />
        </Column>
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
  imageColumn: Platform.select({ web: { position: 'sticky', top: spacing.lg }, default: {} }),
});
