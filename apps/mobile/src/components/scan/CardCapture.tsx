import { MAX_CARDS_PER_PHOTO } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/errors';
import { cropOutlines, type CardPhotos, type Photo } from '../../lib/photos';
import { Chip, Row, useToast } from '..';
import { OutlineReview } from './OutlineReview';
import { PhotoReview } from './PhotoReview';
import { SelectionReview } from './SelectionReview';
import { Viewfinder } from './Viewfinder';

/** Turns on "scan next", several photos from the library, and several cards in one photo. */
interface CaptureBatch {
  cardCount: number;
  /** Chips for the settings of the batch. */
  options: ReactNode;
  onAdd: (cards: CardPhotos[]) => Promise<void>;
}

interface CardCaptureProps {
  title: string;
  isFrontOnly?: boolean;
  batch?: CaptureBatch;
  onConfirm: (photos: CardPhotos) => Promise<void>;
  onClose: () => void;
  onEnterManually: () => void;
}

type Step =
  | { name: 'front' }
  | { name: 'back'; photos: CardPhotos }
  | { name: 'review'; photos: CardPhotos }
  | { name: 'selection'; fronts: Photo[] }
  | { name: 'outlines'; photo: Photo };

const FIRST_STEP: Step = { name: 'front' };

/** The steps from the viewfinder to confirmed photos. The camera keeps running under a review, so "next" is instant. */
export function CardCapture({
  title,
  isFrontOnly,
  batch,
  onConfirm,
  onClose,
  onEnterManually,
}: CardCaptureProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { showError } = useToast();
  const [step, setStep] = useState<Step>(FIRST_STEP);
  const [isGroupPhoto, setIsGroupPhoto] = useState(false);
  const { mutate: save, isPending: isSaving } = useMutation({
    mutationFn: (saveCards: () => Promise<void>) => saveCards(),
    onError: (error) => showError(error instanceof ApiError ? error : t('saveFailed')),
  });
  const restart = (): void => setStep(FIRST_STEP);

  function receivePhotos(photos: Photo[]): void {
    const [photo] = photos;
    if (!photo) return;
    if (step.name === 'back') setStep({ name: 'review', photos: { ...step.photos, back: photo } });
    else if (isGroupPhoto) setStep({ name: 'outlines', photo });
    else
      setStep(photos.length > 1 ? { name: 'selection', fronts: photos } : { name: 'review', photos: { front: photo } });
  }

  async function addFrontsAndClose(fronts: Photo[]): Promise<void> {
    await batch?.onAdd(fronts.map((front) => ({ front })));
    onClose();
  }

  const options = batch && step.name !== 'back' && (
    <Row gap="none" isWrapping style={styles.options}>
      {batch.options}
      {step.name === 'front' && (
        <Chip
          label={t('severalCards')}
          icon="grid-outline"
          isSelected={isGroupPhoto}
          onPress={() => setIsGroupPhoto(!isGroupPhoto)}
        />
      )}
    </Row>
  );

  function renderReview(): ReactNode {
    if (step.name === 'selection') {
      return (
        <SelectionReview
          photos={step.fronts}
          options={options}
          isSaving={isSaving}
          onBack={restart}
          onConfirm={() => save(() => addFrontsAndClose(step.fronts))}
        />
      );
    }
    if (step.name === 'outlines') {
      return (
        <OutlineReview
          photo={step.photo}
          options={options}
          isSaving={isSaving}
          onRetake={restart}
          onConfirm={(outlines) => save(() => cropOutlines(step.photo.uri, outlines).then(addFrontsAndClose))}
        />
      );
    }
    if (step.name !== 'review') return null;
    const { photos } = step;
    const captureBack = (): void => setStep({ name: 'back', photos });
    return (
      <PhotoReview
        photos={photos}
        options={options}
        isSaving={isSaving}
        onRetake={photos.back ? captureBack : restart}
        onAddBack={isFrontOnly ? undefined : captureBack}
        onRemoveBack={() => setStep({ name: 'review', photos: { front: photos.front } })}
        onScanNext={batch && (() => save(() => batch.onAdd([photos]).then(restart)))}
        onConfirm={() => save(() => onConfirm(photos))}
      />
    );
  }

  const review = renderReview();
  return (
    <View style={styles.fill}>
      <Viewfinder
        title={title}
        hint={t(step.name === 'back' ? 'hints.back' : `hints.${isGroupPhoto ? 'group' : 'front'}`, {
          count: MAX_CARDS_PER_PHOTO,
        })}
        leadingAction={
          step.name === 'back'
            ? {
                icon: 'chevron-back',
                label: t('common:actions.back'),
                onPress: () => setStep({ ...step, name: 'review' }),
              }
            : { icon: 'close', label: t('common:actions.close'), onPress: onClose }
        }
        trailingAction={
          batch?.cardCount
            ? { icon: 'checkmark-circle', label: t('finish', { count: batch.cardCount }), onPress: onClose }
            : { icon: 'create-outline', label: t('enterManually'), onPress: onEnterManually }
        }
        options={options}
        isCovered={review !== null}
        isGroupPhoto={isGroupPhoto}
        allowsMultipleSelection={batch !== undefined && step.name === 'front' && !isGroupPhoto}
        onPhotos={receivePhotos}
      />
      {review && <View style={StyleSheet.absoluteFill}>{review}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  options: { justifyContent: 'center', columnGap: 6 },
});
