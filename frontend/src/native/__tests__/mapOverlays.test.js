import { render } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { MapLine } from '../map/MapOverlays';

jest.mock('react-native-maps', () => ({ Polyline: jest.fn(() => null) }));

const POINTS_30_KM_APART = [
  { lat: 35.8, lng: 14.5 },
  { lat: 36.07, lng: 14.5 },
];

test.each([
  ['dp', 'ios', false, [12, 10]],
  ['pixels', 'android', true, [36, 30]],
  ['metres', 'ios', true, [expect.closeTo(1200, -1), expect.closeTo(1000, -1)]],
])('gives dash lengths in %s on %s with isGoogle %p', async (unit, platform, isGoogle, expectedPattern) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await render(<MapLine line={{ points: POINTS_30_KM_APART, isDashed: true }} isGoogle={isGoogle} />);

  expect(Polyline.mock.lastCall[0]).toMatchObject({ lineDashPattern: expectedPattern, lineCap: 'butt' });
});
