import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import type { Size } from '../../lib/cropGeometry';
import { cropToPreview } from '../../lib/photos';
import type { CameraPreviewProps } from './cameraTypes';

export function CameraPreview({ ref, isTorchOn, onStateChange, children }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const previewSizeRef = useRef<Size>(null);
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isGranted = permission?.granted;

  // A passive effect could run after the camera has reported that it is ready.
  useLayoutEffect(() => onStateChange(isGranted === false ? 'denied' : 'starting'), [isGranted, onStateChange]);

  // The user may come back from the system settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  useImperativeHandle(ref, () => ({
    async takePhoto(isFullFrame) {
      if (!cameraRef.current) throw new Error('takePhoto was called before the camera was mounted');
      const { uri, width, height } = await cameraRef.current.takePictureAsync({ quality: 0.95 });
      return isFullFrame ? { uri, width, height } : cropToPreview(uri, previewSizeRef.current ?? { width, height });
    },
  }));

  if (!isGranted) return null;
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => (previewSizeRef.current = nativeEvent.layout)}>
      <CameraView
        ref={cameraRef}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={() => onStateChange('ready')}
        onMountError={() => onStateChange('unavailable')}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
