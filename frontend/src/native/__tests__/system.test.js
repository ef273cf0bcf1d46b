import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { system } from '../system';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const DESTINATION = { lat: 35.85, lng: -14.5 };

test.each([
  ['ios', 'maps://?daddr=35.85,-14.5&dirflg=d'],
  ['android', 'google.navigation:q=35.85,-14.5&mode=d'],
])('starts driving directions on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  openURL.mockResolvedValue(true);

  await system.openNavigation(DESTINATION);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('falls back to any map app on an Android phone without Google Maps', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  openURL.mockResolvedValue(true).mockRejectedValueOnce(new Error('No activity found'));

  await system.openNavigation(DESTINATION);

  expect(openURL).toHaveBeenLastCalledWith('geo:35.85,-14.5?q=35.85,-14.5');
});

test('rejects when the phone has no navigation app', async () => {
  openURL.mockRejectedValue(new Error('No activity found'));

  await expect(system.openNavigation(DESTINATION)).rejects.toThrow('No activity found');
});
