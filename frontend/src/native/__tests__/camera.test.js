import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '../camera';

test('reports a camera that the user refused as denied', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await camera.requestPermission()).toBe('denied');
});

test("resolves takePhoto to the picture's file", async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///cache/raw.jpg', width: 4032 });
  const viewfinderRef = createRef();
  await render(<camera.Viewfinder ref={viewfinderRef} />);

  expect(await viewfinderRef.current.takePhoto()).toEqual({ uri: 'file:///cache/raw.jpg' });
});
