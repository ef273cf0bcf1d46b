import { addEventListener, configure } from '@react-native-community/netinfo';
import { network } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("disables NetInfo's reachability probe", () => {
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as %p', (isConnected, expectedValue) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [handleNetworkState] = addEventListener.mock.lastCall;

  handleNetworkState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expectedValue);
});
