import { Actor, getDueReminderThreshold, JobEventType, NotificationKind } from '@kerbline/domain';
import { runTransaction } from '../database/transaction.js';
import { updateJob } from '../jobs/jobRepository.js';
import { moveOfferToPool } from '../jobs/offers.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { applyEvent } from './applyEvent.js';
import {
  claimDueJobs,
  filterDueAtRiskAlerts,
  filterDueReleases,
  filterDueReminders,
  filterDueStillOpenAlerts,
  filterExpiredOffers,
} from './dueJobRepository.js';

// Jobs share a commit, which is the slowest step, and their locks are still held for a fraction of a second only.
const BATCH_SIZE = 50;

/** `processJob(transaction, job)` must change the job so that `filterDueJobs` no longer selects it. */
async function processDueJobs(context, filterDueJobs, processJob) {
  let jobCount;
  do {
    jobCount = await runTransaction(context, async (transaction) => {
      const jobs = await claimDueJobs(transaction.database, filterDueJobs, { now: transaction.now, limit: BATCH_SIZE });
      for (const job of jobs) {
        await processJob(transaction, job);
      }
      return jobs.length;
    });
  } while (jobCount === BATCH_SIZE);
}

export function releaseUnconfirmedJobs(context) {
  const event = { type: JobEventType.RELEASED_AUTO, actor: Actor.MONITOR };
  return processDueJobs(context, filterDueReleases, (transaction, job) => applyEvent(transaction, job, event));
}

export function sendConfirmationReminders(context) {
  return processDueJobs(context, filterDueReminders, async (transaction, job) => {
    const details = { thresholdMinutes: getDueReminderThreshold(job, transaction.now) };
    await updateJob(transaction.database, job.id, { remindedThresholdMinutes: details.thresholdMinutes });
    await notifyUsers(transaction, [job.driverId], { job, kind: NotificationKind.CONFIRM_REMINDER, details });
  });
}

export function sendAtRiskAlerts(context) {
  const details = { cause: 'not_departed' };
  return processDueJobs(context, filterDueAtRiskAlerts, async (transaction, job) => {
    await updateJob(transaction.database, job.id, { isAtRiskAlertSent: true });
    await notifyUsers(transaction, [job.driverId, job.posterId], { job, kind: NotificationKind.AT_RISK, details });
  });
}

export function sendStillOpenAlerts(context) {
  const details = { cause: 'still_open' };
  return processDueJobs(context, filterDueStillOpenAlerts, async (transaction, job) => {
    await updateJob(transaction.database, job.id, { isStillOpenAlertSent: true });
    await notifyUsers(transaction, [job.posterId], { job, kind: NotificationKind.AT_RISK, details });
  });
}

export function expireOffers(context) {
  return processDueJobs(context, filterExpiredOffers, moveOfferToPool);
}
