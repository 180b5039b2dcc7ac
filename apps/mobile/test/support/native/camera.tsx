import { createPermissionHook, PermissionStatus } from 'expo';
import { Component } from 'react';
import { View } from 'react-native';
import { createPhotoFile } from './imageManipulator';

/** The state of the device's camera. Its pictures are labelled `picture 1`, `picture 2` and so on. */
export const camera = { isGranted: true, pictureCount: 0 };

async function getPermission() {
  const status = camera.isGranted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  return { status, granted: camera.isGranted, canAskAgain: false, expires: 'never' as const };
}

export const useCameraPermissions = createPermissionHook({ getMethod: getPermission, requestMethod: getPermission });

export class CameraView extends Component<{ onCameraReady: () => void }> {
  override componentDidMount() {
    setImmediate(this.props.onCameraReady);
  }

  async takePictureAsync() {
    return createPhotoFile(`picture ${++camera.pictureCount}`);
  }

  override render() {
    return <View testID="camera" />;
  }
}
