import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Photo } from './photos';

// `allowsEditing` is left off because iOS would crop the card to a square.
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.85,
  // By default iOS returns HEIC, TIFF and AVIF files as they are, and the server refuses the last two.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function listPhotos({ assets }: ImagePickerResult): Photo[] {
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

/** Opens the system's photo picker, which needs no permission. Returns no photos if the user cancels. */
export async function pickLibraryPhotos(allowsMultipleSelection: boolean): Promise<Photo[]> {
  return listPhotos(
    await launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection, orderedSelection: true }),
  );
}

/** Opens the system's camera. The camera permission must have been granted. */
export async function takeSystemCameraPhoto(): Promise<Photo[]> {
  return listPhotos(await launchCameraAsync(PICKER_OPTIONS));
}
