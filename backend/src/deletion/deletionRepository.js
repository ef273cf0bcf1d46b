import { ACTIVE_STATUSES, JobStatus, PaymentMethod } from '@kerbline/domain';
import { countRows } from '../database/countRows.js';

function selectOpenPostings(database, posterId) {
  return database.selectFrom('jobs').where('posterId', '=', posterId).where('status', '=', JobStatus.OPEN);
}

export function listOpenPostingIds(database, posterId) {
  return selectOpenPostings(database, posterId).select('id').execute();
}

export function countActiveCardJobs(database, driverId) {
  const cardJobs = database
    .selectFrom('jobs')
    .where('driverId', '=', driverId)
    .where('paymentMethod', '=', PaymentMethod.CARD);
  return countRows(cardJobs.where('status', 'in', ACTIVE_STATUSES));
}

/** Counts what a deletion cancels, and what delays it. */
export async function countOutstandingItems(database, userId) {
  const activeJobs = database.selectFrom('jobs').where('status', 'in', ACTIVE_STATUSES);
  const payouts = database.selectFrom('payouts');
  // Active jobs are counted before open ones, so that a job which is released in between is not missed.
  return {
    drivenJobCount: await countRows(activeJobs.where('driverId', '=', userId)),
    assignedPostingCount: await countRows(activeJobs.where('posterId', '=', userId)),
    openPostingCount: await countRows(selectOpenPostings(database, userId)),
    unpaidPayoutCount: await countRows(payouts.where('driverId', '=', userId).where('paidAt', 'is', null)),
    owedPayoutCount: await countRows(payouts.where('posterId', '=', userId).where('receivedAt', 'is', null)),
  };
}

export function listUsersAwaitingDeletion(database) {
  return database
    .selectFrom('users')
    .select(['id', 'stripeCustomerId'])
    .where('deletionCompletedAt', 'is', null)
    .where('deletionRequestedAt', 'is not', null)
    .execute();
}
