import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { LIGHT_COLORS } from '../theme/colors';
import { toPermissionStatus } from './expoPermission';

const TASK_NAME = 'job-location';
const REPORT_INTERVAL_MS = 15_000;
// Below the interval, so that an Android update that comes a little early is not dropped.
const MIN_REPORT_GAP_MS = 13_000;

const RECENT_FIX_OPTIONS = { maxAge: 5000, requiredAccuracy: 100 };
const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 3000, distanceInterval: 20 };

function toPoint({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Calls `onPosition` about every 15 s while tracking. iOS ignores `timeInterval` and delivers every fix. */
export function defineLocationTask(onPosition) {
  let lastReportMs = -Infinity;
  defineTask(TASK_NAME, async ({ data, error }) => {
    const fix = error ? undefined : data.locations.at(-1);
    if (fix && Math.abs(fix.timestamp - lastReportMs) >= MIN_REPORT_GAP_MS) {
      lastReportMs = fix.timestamp;
      await onPosition(toPoint(fix));
    }
  });
}

export const location = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),

  async getPosition() {
    const recentFix = await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
    return toPoint(recentFix ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })));
  },

  /** Returns the unsubscribe function. With location services off, `listener` is never called. */
  watchPosition(listener) {
    const subscribing = Location.watchPositionAsync(WATCH_OPTIONS, (fix) => listener(toPoint(fix))).catch(() => null);
    return () => {
      subscribing.then((subscription) => subscription?.remove());
    };
  },

  /** Starts the location task. `title` and `message` are the text of Android's foreground service notification. */
  startTracking({ title, message }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: REPORT_INTERVAL_MS,
      // A driver who waits at the pickup must keep reporting, or the poster sees an ageing position.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: message,
        notificationColor: LIGHT_COLORS.primary,
      },
    });
  },

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
