import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { toPermissionStatus } from './expoPermission';

/** Fills its parent. After `onReady`, `ref.current.takePhoto()` resolves to `{ uri }` of an upright, temporary file. */
function Viewfinder({ ref, isFlashOn, onReady, onError }) {
  const cameraRef = useRef(null);

  async function takePhoto() {
    const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.9 });
    return { uri };
  }
  useImperativeHandle(ref, () => ({ takePhoto }));

  return (
    <CameraView
      ref={cameraRef}
      responsiveOrientationWhenOrientationLocked
      flash={isFlashOn ? 'on' : 'off'}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
  Viewfinder,
};
