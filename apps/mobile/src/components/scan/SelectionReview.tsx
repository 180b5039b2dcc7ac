import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../../lib/photos';
import { createStyles, useIsDesktop } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ScanLayout } from './ScanLayout';

interface SelectionReviewProps {
  photos: Photo[];
  options: ReactNode;
  isSaving: boolean;
  onBack: () => void;
  onConfirm: () => void;
}

/** Shows several photos from the library before each becomes a card. */
export function SelectionReview({ photos, options, isSaving, onBack, onConfirm }: SelectionReviewProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const columnCount = useIsDesktop() ? 4 : 2;
  return (
    <ScanLayout
      title={t('selectionTitle')}
      leadingAction={{ icon: 'chevron-back', label: t('common:actions.back'), onPress: onBack }}
      footer={
        <>
          {options}
          <Button
            label={t('addCards', { count: photos.length })}
            icon="checkmark"
            isLoading={isSaving}
            onPress={onConfirm}
          />
        </>
      }
    >
      <FlatList
        key={columnCount}
        data={photos}
        numColumns={columnCount}
        tabIndex={0}
        contentContainerStyle={styles.cell}
        renderItem={({ item, index }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <View style={styles.photo}>
              {/* Stays visible if the browser cannot decode the photo, as most cannot HEIC. */}
              <Icon name="image-outline" size={32} color="onAppBarMuted" />
              <Image
                accessible
                aria-label={t('photoNumber', { number: index + 1 })}
                source={{ uri: item.uri }}
                resizeMode="contain"
                style={StyleSheet.absoluteFill}
              />
            </View>
          </View>
        )}
      />
    </ScanLayout>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  cell: { padding: spacing.xs },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    aspectRatio: 4 / 3,
    borderRadius: radius.sm,
    backgroundColor: colors.appBar,
  },
}));
