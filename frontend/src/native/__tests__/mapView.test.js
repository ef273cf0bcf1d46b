import { act, render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { selectMapView } from '../map/selectMapView';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: jest.fn(() => null), PROVIDER_GOOGLE: 'google' }));

const MAP_PROPS = {
  size: { width: 390, height: 400 },
  camera: { center: { lat: 35.9, lng: 14.5 }, zoom: 12 },
  cameraKey: 'first',
  markers: [],
  lines: [],
  circles: [],
};

async function renderMap({ platform = 'ios', hasKey = false, ...mapProps } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  Constants.expoConfig.extra = { hasGoogleMapsKey: { [platform]: hasKey } };
  const SelectedMapView = selectMapView();
  await render(<SelectedMapView {...MAP_PROPS} {...mapProps} />);
  return { changeProps: (changes) => screen.rerender(<SelectedMapView {...MAP_PROPS} {...changes} />) };
}

const getLibraryProps = () => MapView.mock.lastCall[0];

async function renderReadyMap() {
  const map = await renderMap();
  const animateToRegion = jest.fn();
  getLibraryProps().ref.current = { animateToRegion };
  await act(async () => getLibraryProps().onMapReady());
  return { ...map, animateToRegion: animateToRegion.mockClear() };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', true, 'google'],
  ['ios', true, 'google'],
  ['ios', false, undefined],
])('on %s with hasKey %p uses the provider %p', async (platform, hasKey, expectedProvider) => {
  await renderMap({ platform, hasKey });

  expect(getLibraryProps().provider).toBe(expectedProvider);
});

test("never mounts Google's map on Android without a key", async () => {
  await renderMap({ platform: 'android' });

  expect(MapView).not.toHaveBeenCalled();
});

test('keeps markers usable on Android without a key', async () => {
  const marker = { id: 'job-1', point: MAP_PROPS.camera.center, label: '€65 job', onPress: jest.fn() };
  await renderMap({ platform: 'android', markers: [marker] });

  await userEvent.press(screen.getByRole('button', { name: '€65 job' }));

  expect(marker.onPress).toHaveBeenCalled();
});

test('converts a padded region back to the camera that it came from', async () => {
  const onCameraChange = jest.fn();
  await renderMap({ attributionInset: 120, onCameraChange });

  getLibraryProps().onRegionChangeComplete(getLibraryProps().initialRegion, { isGesture: true });

  expect(onCameraChange.mock.lastCall[0]).toEqual({
    center: { lat: expect.closeTo(35.9, 4), lng: expect.closeTo(14.5, 4) },
    zoom: expect.closeTo(12, 4),
  });
});

test("reports a drag on Apple's map as a gesture", async () => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });

  getLibraryProps().onPanDrag();
  getLibraryProps().onRegionChangeComplete(getLibraryProps().initialRegion, {});

  expect(onCameraChange.mock.lastCall[1]).toEqual({ isGesture: true });
});

test('moves to a camera with a new key', async () => {
  const { changeProps, animateToRegion } = await renderReadyMap();

  await changeProps({ cameraKey: 'second', camera: { center: { lat: 36, lng: 14.2 }, zoom: 12 } });

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ longitude: expect.closeTo(14.2, 4) });
});

test('stays where the user left it while the camera key is unchanged', async () => {
  const { changeProps, animateToRegion } = await renderReadyMap();

  await changeProps({ camera: { center: { lat: 36, lng: 14.2 }, zoom: 12 } });

  expect(animateToRegion).not.toHaveBeenCalled();
});
