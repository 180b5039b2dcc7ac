import type { CardOutline } from '@deckle/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { isNetworkError } from '../../api/errors';
import { useCardOutlines } from '../../api/scans';
import type { Photo } from '../../lib/photos';
import { Banner, ErrorBanner, Text, type ButtonProps } from '..';
import { ButtonRow } from './ButtonRow';
import { FittedBox } from './FittedBox';
import { OutlineOverlay } from './OutlineOverlay';
import { ScanLayout } from './ScanLayout';

interface OutlineReviewProps {
  photo: Photo;
  options: ReactNode;
  isSaving: boolean;
  onRetake: () => void;
  onConfirm: (outlines: CardOutline[]) => void;
}

/** Shows the cards that the server finds in one photo, and lets the user leave some out. */
export function OutlineReview({ photo, options, isSaving, onRetake, onConfirm }: OutlineReviewProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { data: outlines, error, isFetching, refetch } = useCardOutlines(photo.uri);
  const [excludedOutlines, setExcludedOutlines] = useState<CardOutline[]>([]);
  const selectedOutlines = outlines?.filter((outline) => !excludedOutlines.includes(outline)) ?? [];

  function toggleOutline(outline: CardOutline): void {
    const otherOutlines = excludedOutlines.filter((candidate) => candidate !== outline);
    setExcludedOutlines(excludedOutlines.includes(outline) ? otherOutlines : [...otherOutlines, outline]);
  }

  const mainButton: ButtonProps = outlines
    ? {
        label: t('addCards', { count: selectedOutlines.length }),
        isDisabled: selectedOutlines.length === 0,
        isLoading: isSaving,
        onPress: () => onConfirm(selectedOutlines),
      }
    : {
        label: t(isFetching ? 'outlines.searching' : 'common:actions.retry'),
        isLoading: isFetching,
        onPress: () => void refetch(),
      };
  const isEmpty = outlines?.length === 0;
  const footer = (
    <>
      <ErrorBanner error={isNetworkError(error) ? t('outlines.offline') : error} />
      {isEmpty && <Banner tone="warning" message={t('outlines.none')} />}
      {outlines && !isEmpty && (
        <>
          <Text variant="small" color="textMuted" isCentered>
            {t('outlines.hint')}
          </Text>
          {options}
        </>
      )}
      <ButtonRow
        buttons={[
          { label: t('retake'), variant: 'secondary', isDisabled: isSaving, onPress: onRetake },
          !isEmpty && mainButton,
        ]}
      />
    </>
  );

  return (
    <ScanLayout
      title={outlines ? t('outlines.found', { count: outlines.length }) : t('severalCards')}
      leadingAction={{ icon: 'chevron-back', label: t('common:actions.back'), onPress: onRetake }}
      footer={footer}
    >
      <FittedBox size={photo}>
        <Image
          accessible
          aria-label={t('outlines.photo')}
          source={{ uri: photo.uri }}
          style={StyleSheet.absoluteFill}
        />
        {outlines && (
          <OutlineOverlay
            photoSize={photo}
            outlines={outlines}
            selectedOutlines={selectedOutlines}
            onToggle={toggleOutline}
          />
        )}
      </FittedBox>
    </ScanLayout>
  );
}
