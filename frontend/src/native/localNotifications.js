import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { createStore } from '../services/createStore';
import { PermissionStatus } from '../services/permissionStatus';
import { LIGHT_COLORS } from '../theme/colors';

const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested';

/** The job of the last tapped notification, until the app has opened it. */
const tappedJobIdStore = createStore(null);

async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return PermissionStatus.GRANTED;
  }
  // Android reports DENIED also before the first request.
  const isRequested =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return isRequested ? PermissionStatus.DENIED : PermissionStatus.UNDETERMINED;
}

async function requestPermission() {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

/** On Android, Notifee reads text as HTML. A message holds area names that a poster typed. */
function encodeText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>') : text;
}

async function buildNotification({ id, title, message, jobId }) {
  const channel = { id: 'jobs', name: i18n.t('activeJob.notificationChannel'), importance: AndroidImportance.HIGH };
  return {
    id,
    title: encodeText(title),
    body: encodeText(message),
    data: jobId ? { jobId } : {},
    ios: { sound: 'default' },
    android: {
      channelId: await notifee.createChannel({ ...channel, sound: 'default' }),
      smallIcon: 'notification_icon',
      color: LIGHT_COLORS.primary,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(message) },
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

/** Notifee reports the setting as enabled on iOS and before Android 12. */
async function getExactAlarmPermission() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? PermissionStatus.GRANTED
    : PermissionStatus.UNDETERMINED;
}

/** Uses an alarm, because Doze defers the default trigger. */
async function scheduleNotification({ timestamp, ...content }) {
  const type =
    (await getExactAlarmPermission()) === PermissionStatus.GRANTED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const trigger = { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type } };
  await notifee.createTriggerNotification(await buildNotification(content), trigger);
}

function recordTap(notification) {
  tappedJobIdStore.setValue(notification?.data?.jobId ?? tappedJobIdStore.getValue());
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    recordTap(detail.notification);
  }
}

export async function listenForNotificationTaps() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the tap that started the app as an event.
  if (Platform.OS === 'android') {
    recordTap((await notifee.getInitialNotification())?.notification);
  }
}

/** A notification is `{ id, title, message, jobId }`, with `timestamp` if scheduled. One with the same id replaces it. */
export const localNotifications = {
  getPermission,
  requestPermission,
  tappedJobIdStore,
  showNotification: async (content) => notifee.displayNotification(await buildNotification(content)),
  scheduleNotification,
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelScheduled: (id) => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};

/** The permission that Android 14 and later withhold at first. Without it, a reminder can be up to an hour late. */
export const exactAlarms = {
  getPermission: getExactAlarmPermission,
  // This permission has a settings screen instead of a dialog. Its result is read when the app returns to the foreground.
  requestPermission: () => notifee.openAlarmPermissionSettings().then(getExactAlarmPermission),
};
