import notifee, { AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { listenForNotificationTaps, localNotifications } from '../localNotifications';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  createChannel: async ({ id }) => id,
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const NOTIFICATION = { id: 'notification-1', title: 'Title', message: 'Message', jobId: 'job-1' };
const TAP_DETAIL = { notification: { data: { jobId: 'job-1' } } };

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  localNotifications.tappedJobIdStore.setValue(null);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reads the iOS authorization status %i as %s', async (authorizationStatus, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await localNotifications.getPermission()).toBe(expectedStatus);
});

test("reads Android's denial as undetermined until the app has asked", async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  const statuses = [await localNotifications.getPermission(), await localNotifications.requestPermission()];

  expect(statuses).toEqual(['undetermined', 'denied']);
});

test.each([
  ['an exact', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['an inexact', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('schedules %s alarm that fires in Doze when the alarm setting is %i', async (description, alarm, expectedType) => {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });

  await localNotifications.scheduleNotification({ ...NOTIFICATION, timestamp: 5000 });

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'notification-1', data: { jobId: 'job-1' } },
    { timestamp: 5000, alarmManager: { type: expectedType } },
  ]);
});

test('keeps markup in a message as text on Android', async () => {
  await localNotifications.showNotification({ ...NOTIFICATION, message: '<b>B&B</b>\nSliema' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe('&lt;b>B&amp;B&lt;/b><br>Sliema');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('records the job of a tap from %s', async (listenerName) => {
  await listenForNotificationTaps();
  const [handleEvent] = notifee[listenerName].mock.lastCall;

  await handleEvent({ type: EventType.PRESS, detail: TAP_DETAIL });

  expect(localNotifications.tappedJobIdStore.getValue()).toBe('job-1');
});

test('ignores a dismissed notification', async () => {
  await listenForNotificationTaps();
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({ type: EventType.DISMISSED, detail: TAP_DETAIL });

  expect(localNotifications.tappedJobIdStore.getValue()).toBeNull();
});

test('records the job of the notification that started the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(TAP_DETAIL);

  await listenForNotificationTaps();

  expect(localNotifications.tappedJobIdStore.getValue()).toBe('job-1');
});
