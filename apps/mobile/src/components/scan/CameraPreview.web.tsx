import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../lib/cropGeometry';
import { JPEG_QUALITY, MAX_CARD_PHOTO_SIDE, type Photo } from '../../lib/photos';
import type { CameraPreviewProps } from './cameraTypes';
import { FittedBox } from './FittedBox';

// expo-camera requests no resolution on web and so gets 640 x 480, in which small print is illegible. It also mirrors
// a webcam's preview, text included.
const CONSTRAINTS: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: MAX_CARD_PHOTO_SIDE } },
};

async function playCamera(video: HTMLVideoElement, signal: AbortSignal): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  const stopTracks = (): void => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) return stopTracks();
  signal.addEventListener('abort', stopTracks);
  video.srcObject = stream;
}

function captureFrame(video: HTMLVideoElement): Photo {
  const size = { width: video.videoWidth, height: video.videoHeight };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), ...size };
}

/** Shows the camera's whole frame, so the photo is exactly what the user saw. */
export function CameraPreview({ ref, onStateChange, children }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [frameSize, setFrameSize] = useState<Size>();

  useEffect(() => {
    if (!videoRef.current) return;
    const controller = new AbortController();
    playCamera(videoRef.current, controller.signal).catch((error: Error) =>
      onStateChange(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => controller.abort();
  }, [onStateChange]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current) throw new Error('takePhoto was called before the camera was mounted');
      return captureFrame(videoRef.current);
    },
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        aria-hidden
        onResize={({ currentTarget }) =>
          setFrameSize({ width: currentTarget.videoWidth, height: currentTarget.videoHeight })
        }
        onPlaying={() => onStateChange('ready')}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      />
      {frameSize && <FittedBox size={frameSize}>{children}</FittedBox>}
    </View>
  );
}
