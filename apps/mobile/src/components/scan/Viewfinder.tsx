import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { pickLibraryPhotos, takeSystemCameraPhoto } from '../../lib/photoPicker';
import { normalizeGroupPhoto, type Photo } from '../../lib/photos';
import { createStyles } from '../../theme';
import { Text, useToast, type Action, type IconButtonProps } from '..';
import { ButtonRow } from './ButtonRow';
import { CameraPreview } from './CameraPreview';
import { CameraProblem } from './CameraProblem';
import type { CameraHandle, CameraState } from './cameraTypes';
import { CardGuide } from './CardGuide';
import { ScanLayout } from './ScanLayout';
import { ShutterBar } from './ShutterBar';

interface ViewfinderProps {
  title: string;
  hint: string;
  leadingAction: IconButtonProps;
  /** Beside the shutter. */
  trailingAction: Required<Action>;
  /** Above the shutter. */
  options?: ReactNode;
  /** Keeps the camera running but removes the controls, while another step is drawn on top. */
  isCovered: boolean;
  /** Whether one photo holds several cards. */
  isGroupPhoto: boolean;
  allowsMultipleSelection: boolean;
  /** Receives no photos if the user cancels a picker. */
  onPhotos: (photos: Photo[]) => void;
}

/** Gets photos from the live camera, the system's camera or the photo library. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  const {
    title,
    hint,
    leadingAction,
    trailingAction,
    options,
    isCovered,
    isGroupPhoto,
    allowsMultipleSelection,
    onPhotos,
  } = props;
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { showError } = useToast();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>('starting');
  const [attemptCount, setAttemptCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasProblem = cameraState === 'denied' || cameraState === 'unavailable';

  const capture = useMutation({
    async mutationFn(getPhotos: () => Promise<Photo[]>) {
      const photos = await getPhotos();
      return isGroupPhoto ? Promise.all(photos.map(({ uri }) => normalizeGroupPhoto(uri))) : photos;
    },
    onSuccess: (photos) => onPhotos(photos),
    onError: () => showError(t('captureFailed')),
  });
  const takePhoto = async (): Promise<Photo[]> =>
    cameraRef.current ? [await cameraRef.current.takePhoto(isGroupPhoto)] : [];

  function openLibrary(): void {
    // Browsers open a file dialog only from within the click.
    const photos = pickLibraryPhotos(allowsMultipleSelection);
    capture.mutate(() => photos);
  }

  const libraryAction = { label: t('choosePhotos'), icon: 'images-outline', onPress: openLibrary } as const;
  const cameraActions: IconButtonProps[] = [
    {
      label: t(isTorchOn ? 'torchOff' : 'torchOn'),
      icon: isTorchOn ? 'flash' : 'flash-off-outline',
      isDisabled: hasProblem,
      onPress: () => setIsTorchOn(!isTorchOn),
    },
    { label: t('useSystemCamera'), icon: 'camera-outline', onPress: () => capture.mutate(takeSystemCameraPhoto) },
  ];
  const controls = hasProblem ? (
    <ButtonRow
      buttons={[libraryAction, trailingAction].map((action) => ({ ...action, variant: 'secondary', isCompact: true }))}
    />
  ) : (
    <ShutterBar
      isReady={cameraState === 'ready'}
      isBusy={capture.isPending}
      onShutterPress={() => capture.mutate(takePhoto)}
      leadingAction={libraryAction}
      trailingAction={trailingAction}
    />
  );

  return (
    <ScanLayout
      isPictureOnly={isCovered}
      title={title}
      leadingAction={leadingAction}
      actions={Platform.OS === 'web' || cameraState === 'denied' ? [] : cameraActions}
      footer={
        <>
          {options}
          {controls}
        </>
      }
    >
      <CameraPreview key={attemptCount} ref={cameraRef} isTorchOn={isTorchOn} onStateChange={setCameraState}>
        <CardGuide isFullFrame={isGroupPhoto} />
      </CameraPreview>
      {!isCovered && hasProblem && (
        <CameraProblem state={cameraState} onRetry={() => setAttemptCount(attemptCount + 1)} />
      )}
      {!isCovered && !hasProblem && (
        <View role="status" aria-live="polite" style={styles.hint}>
          <Text variant="label" color="onAppBar" isCentered>
            {hint}
          </Text>
        </View>
      )}
    </ScanLayout>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  hint: {
    alignSelf: 'center',
    margin: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: colors.appBar,
  },
}));
