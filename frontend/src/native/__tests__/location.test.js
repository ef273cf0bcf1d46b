import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { defineLocationTask, location } from '../location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function buildFix(latitude, timestamp = 0) {
  return { coords: { latitude, longitude: 14.5 }, timestamp };
}

function defineTestTask() {
  const onPosition = jest.fn();
  defineLocationTask(onPosition);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { taskName, runTask, onPosition };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedStatus);
});

test('uses a recent fix without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(buildFix(35.8));

  expect(await location.getPosition()).toEqual({ lat: 35.8, lng: 14.5 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('waits for a new fix without a recent one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(buildFix(35.9));

  expect(await location.getPosition()).toEqual({ lat: 35.9, lng: 14.5 });
});

test('removes a watch that was cancelled before it started', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);

  location.watchPosition(jest.fn())();
  await new Promise(setImmediate);

  expect(subscription.remove).toHaveBeenCalled();
});

test('starts the defined task as a foreground service', async () => {
  const { taskName } = defineTestTask();

  await location.startTracking({ title: 'Title', message: 'Message' });

  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    taskName,
    { foregroundService: { notificationTitle: 'Title', notificationBody: 'Message' } },
  ]);
});

test('does not stop a task that is not running, which the library would reject', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await location.stopTracking();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('reports the newest fix of a batch', async () => {
  const { runTask, onPosition } = defineTestTask();

  await runTask({ data: { locations: [buildFix(35.8), buildFix(35.9, 1000)] } });

  expect(onPosition.mock.calls).toEqual([[{ lat: 35.9, lng: 14.5 }]]);
});

test('drops the fixes between two report intervals', async () => {
  const { runTask, onPosition } = defineTestTask();

  for (const timestamp of [0, 5000, 10_000, 15_000]) {
    await runTask({ data: { locations: [buildFix(35.8, timestamp)] } });
  }

  expect(onPosition).toHaveBeenCalledTimes(2);
});

test('reports nothing for a task error', async () => {
  const { runTask, onPosition } = defineTestTask();

  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

  expect(onPosition).not.toHaveBeenCalled();
});
