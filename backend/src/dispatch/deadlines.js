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

// Leaves most of the database connections to requests.
const CONCURRENT_BATCH_COUNT = 3;

/** Resolves to true if the batch was full, so that more jobs may be due. */
function processBatch(context, filterDueJobs, processJob) {
  return runTransaction(context, async (transaction) => {
    const jobs = await claimDueJobs(transaction.database, filterDueJobs, { now: transaction.now, limit: BATCH_SIZE });
    for (const job of jobs) {
      await processJob(transaction, job);
    }
    return jobs.length === BATCH_SIZE;
  });
}

/** `processJob(transaction, job)` must change the job so that `filterDueJobs` no longer selects it. */
async function processDueJobs(context, filterDueJobs, processJob) {
  const processNextBatch = () => processBatch(context, filterDueJobs, processJob);
  let hasBacklog = await processNextBatch();
  while (hasBacklog) {
    const outcomes = await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, processNextBatch));
    hasBacklog = outcomes.includes(true);
  }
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
