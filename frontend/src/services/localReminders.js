import {
  isAwaitingConfirmation,
  NotificationKind,
  REMINDER_THRESHOLDS_MINUTES,
  subtractMinutes,
  toEpochMs,
} from '@kerbline/domain';
import { formatNotification } from '../i18n/formatNotification';
import { createTaskQueue } from './createTaskQueue';
import { getServerNow } from './serverClock';

// Longer than the error of the server clock, so that a reminder that was just shown is not scheduled again.
const MIN_SCHEDULING_DELAY_MS = 5000;

const runInOrder = createTaskQueue();

function buildReminderId(jobId, pickupAt, thresholdMinutes) {
  return `reminder:${jobId}:${toEpochMs(pickupAt)}:${thresholdMinutes}`;
}

function buildReminders(job) {
  return REMINDER_THRESHOLDS_MINUTES.map((thresholdMinutes) => {
    const dueAt = subtractMinutes(job.pickupAt, thresholdMinutes);
    return {
      id: buildReminderId(job.id, job.pickupAt, thresholdMinutes),
      jobId: job.id,
      // The system fires it by the device clock, which can differ from the server's.
      timestamp: Date.now() + (dueAt - getServerNow()),
      ...formatNotification({ kind: NotificationKind.CONFIRM_REMINDER, details: job }, dueAt),
    };
  });
}

/** Makes the phone's scheduled reminders those of the unconfirmed jobs among `jobs`. */
export function synchronizeReminders(localNotifications, jobs) {
  return runInOrder(async () => {
    const scheduledIds = await localNotifications.listScheduledIds();
    const reminders = jobs.filter(isAwaitingConfirmation).flatMap(buildReminders);
    const obsoleteIds = scheduledIds.filter((scheduledId) => !reminders.some(({ id }) => id === scheduledId));
    const futureReminders = reminders.filter(({ timestamp }) => timestamp > Date.now() + MIN_SCHEDULING_DELAY_MS);
    await Promise.all(obsoleteIds.map((id) => localNotifications.cancelScheduled(id)));
    await Promise.all(futureReminders.map((reminder) => localNotifications.scheduleNotification(reminder)));
  });
}

/** Shows a notification from the hub. A reminder replaces its scheduled copy, and is dropped if that already fired. */
export function showServerNotification(localNotifications, notification) {
  const { id, kind, jobId, details } = notification;
  return runInOrder(async () => {
    const content = { jobId, ...formatNotification(notification, getServerNow()) };
    if (kind !== NotificationKind.CONFIRM_REMINDER) {
      await localNotifications.showNotification({ id, ...content });
      return;
    }
    const reminderId = buildReminderId(jobId, details.pickupAt, details.thresholdMinutes);
    if ((await localNotifications.listScheduledIds()).includes(reminderId)) {
      await localNotifications.cancelScheduled(reminderId);
      await localNotifications.showNotification({ id: reminderId, ...content });
    }
  });
}
