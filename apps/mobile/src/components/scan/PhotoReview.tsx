import { cardSideSchema } from '@deckle/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { CardPhotos } from '../../lib/photos';
import { spacing } from '../../theme';
import { Column, Text } from '..';
import { ButtonRow } from './ButtonRow';
import { ScanLayout } from './ScanLayout';

interface PhotoReviewProps {
  photos: CardPhotos;
  options?: ReactNode;
  isSaving: boolean;
  onRetake: () => void;
  onAddBack?: () => void;
  onRemoveBack: () => void;
  onScanNext?: () => void;
  onConfirm: () => void;
}

export function PhotoReview({
  photos,
  options,
  isSaving,
  onRetake,
  onAddBack,
  onRemoveBack,
  onScanNext,
  onConfirm,
}: PhotoReviewProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const textButton = { variant: 'text', isCompact: true, isDisabled: isSaving } as const;
  const footer = (
    <>
      {options}
      <ButtonRow
        buttons={[
          { ...textButton, label: t('retake'), icon: 'refresh', onPress: onRetake },
          photos.back
            ? { ...textButton, label: t('removeBack'), icon: 'remove-circle-outline', onPress: onRemoveBack }
            : onAddBack && { ...textButton, label: t('addBack'), icon: 'add-circle-outline', onPress: onAddBack },
        ]}
      />
      <ButtonRow
        buttons={[
          onScanNext && { label: t('scanNext'), variant: 'secondary', isDisabled: isSaving, onPress: onScanNext },
          { label: t('confirm'), icon: 'checkmark', isLoading: isSaving, onPress: onConfirm },
        ]}
      />
    </>
  );
  return (
    <ScanLayout
      title={t('reviewTitle')}
      leadingAction={{ icon: 'chevron-back', label: t('common:actions.back'), onPress: onRetake }}
      footer={footer}
    >
      <Column isFlexible style={styles.photos}>
        {cardSideSchema.options.map(
          (side) =>
            photos[side] && (
              <Column key={side} gap="xs" isFlexible>
                {photos.back && (
                  <Text variant="caption" color="onAppBarMuted" isCentered>
                    {t(`sides.${side}`)}
                  </Text>
                )}
                <Image
                  accessible
                  aria-label={t(`sidePhotos.${side}`)}
                  source={{ uri: photos[side].uri }}
                  resizeMode="contain"
                  style={styles.photo}
                />
              </Column>
            ),
        )}
      </Column>
    </ScanLayout>
  );
}

const styles = StyleSheet.create({ photos: { paddingVertical: spacing.sm }, photo: { flex: 1 } });
