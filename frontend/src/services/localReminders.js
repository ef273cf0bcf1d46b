import {
  Actor,
  AT_RISK_MINUTES,
  isAwaitingConfirmation,
  JobStatus,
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

function buildReminder(job, thresholdMinutes, notification) {
  const dueAt = subtractMinutes(job.pickupAt, thresholdMinutes);
  return {
    id: buildReminderId(job.id, job.pickupAt, thresholdMinutes),
    jobId: job.id,
    // The system fires it by the device clock, which can differ from the server's.
    timestamp: Date.now() + (dueAt - getServerNow()),
    ...formatNotification(notification, dueAt),
  };
}

function buildReminders(job) {
  if (isAwaitingConfirmation(job)) {
    const notification = { kind: NotificationKind.CONFIRM_REMINDER, details: job };
    return REMINDER_THRESHOLDS_MINUTES.map((thresholdMinutes) => buildReminder(job, thresholdMinutes, notification));
  }
  if (job.status === JobStatus.ARRIVING) {
    const details = { ...job, audience: Actor.DRIVER, cause: 'not_departed' };
    return [buildReminder(job, AT_RISK_MINUTES, { kind: NotificationKind.AT_RISK, details })];
  }
  return [];
}

/** Returns the id under which the phone schedules its own copy of a server notification, or null if it has none. */
function findReminderId({ kind, jobId, details }) {
  if (kind === NotificationKind.CONFIRM_REMINDER) {
    return buildReminderId(jobId, details.pickupAt, details.thresholdMinutes);
  }
  const isDepartureReminder = kind === NotificationKind.AT_RISK && details.audience === Actor.DRIVER;
  return isDepartureReminder ? buildReminderId(jobId, details.pickupAt, AT_RISK_MINUTES) : null;
}

/** Makes the phone's scheduled reminders those of `jobs`: to confirm, and then to leave for the pickup. */
export function synchronizeReminders(localNotifications, jobs) {
  return runInOrder(async () => {
    const scheduledIds = await localNotifications.listScheduledIds();
    const reminders = jobs.flatMap(buildReminders);
    const obsoleteIds = scheduledIds.filter((scheduledId) => !reminders.some(({ id }) => id === scheduledId));
    const futureReminders = reminders.filter(({ timestamp }) => timestamp > Date.now() + MIN_SCHEDULING_DELAY_MS);
    await Promise.all(obsoleteIds.map((id) => localNotifications.cancelScheduled(id)));
    await Promise.all(futureReminders.map((reminder) => localNotifications.scheduleNotification(reminder)));
  });
}

/** Shows a notification from the hub. A reminder replaces its scheduled copy, and is dropped if that already fired. */
export function showServerNotification(localNotifications, notification) {
  const { id, jobId } = notification;
  const reminderId = findReminderId(notification);
  return runInOrder(async () => {
    const content = { jobId, ...formatNotification(notification, getServerNow()) };
    if (reminderId === null) {
      await localNotifications.showNotification({ id, ...content });
      return;
    }
    if ((await localNotifications.listScheduledIds()).includes(reminderId)) {
      await localNotifications.cancelScheduled(reminderId);
      await localNotifications.showNotification({ id: reminderId, ...content });
    }
  });
}
