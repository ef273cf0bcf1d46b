import { findOverlappingJob, getPickupPoint, isInPool, isUrgent, NotificationKind } from '@kerbline/domain';
import { listAlertedDriverIds } from '../accounts/alertAreaRepository.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { listDriverSchedule } from './jobRepository.js';

/** Sends `new_job` to the drivers whose alert area and vehicle match `job`, if it is in the pool. */
export async function sendJobAlerts(transaction, job, { cause, excludedDriverId }) {
  if (!isInPool(job, transaction.now)) {
    return;
  }
  const driverIds = await listAlertedDriverIds(transaction.database, getPickupPoint(job), job.vehicleClass);
  const recipientIds = driverIds.filter((id) => id !== job.posterId && id !== excludedDriverId);
  const details = { cause, isUrgent: isUrgent(job) };
  await notifyUsers(transaction, recipientIds, { job, kind: NotificationKind.NEW_JOB, details });
}

/** `cause` is the type of the event that changed the assigned `job`. */
export async function notifyDriverOfChange(transaction, job, { cause, changedFields }) {
  const schedule = await listDriverSchedule(transaction.database, job.driverId);
  const details = { cause, changedFields, hasOverlap: Boolean(findOverlappingJob(job, schedule)) };
  await notifyUsers(transaction, [job.driverId], { job, kind: NotificationKind.CHANGED, details });
}
