import type { ReactNode, Ref } from 'react';
import type { Photo } from '../../lib/photos';

export type CameraState = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraHandle {
  /** `isFullFrame` keeps the whole picture at full resolution, for a photo of several cards. */
  takePhoto: (isFullFrame: boolean) => Promise<Photo>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onStateChange: (state: CameraState) => void;
  /** Drawn over the picture. */
  children: ReactNode;
}
