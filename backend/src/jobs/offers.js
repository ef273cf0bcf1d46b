import { lockUser } from '../accounts/userRepository.js';
import { runTransaction } from '../database/transaction.js';
import { deleteMembership } from '../fleets/fleetRepository.js';
import { assertRelation, getJobAccessForUpdate } from './jobAccess.js';
import { sendJobAlerts } from './jobNotifications.js';
import { findJobForUpdate, listOfferedJobIds } from './jobRepository.js';
import { saveJobVersion } from './transitionJob.js';
import { Relation } from './visibility.js';

/** Moves the locked, offered `job` to every driver's pool. */
export async function moveOfferToPool(transaction, job) {
  const poolJob = await saveJobVersion(transaction, job, { offeredDriverId: null, offerExpiresAt: null });
  await sendJobAlerts(transaction, poolJob, { cause: 'posted', excludedDriverId: job.offeredDriverId });
}

/** Only the poster and the offered driver see an offered job. Without an offer nothing changes, so a retry succeeds. */
export function endOffer(context, user, jobId) {
  return runTransaction(context, async (transaction) => {
    const access = await getJobAccessForUpdate(transaction, user, jobId);
    assertRelation(access, Relation.POSTER, Relation.POOL_DRIVER);
    if (access.job.offeredDriverId) {
      await moveOfferToPool(transaction, access.job);
    }
  });
}

/** Deletes the fleet `membership`, an `{ agencyId, driverId }`, and moves the jobs offered under it to the pool. */
export function endMembership(context, membership) {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    // Posting holds the same lock, so no new offer can follow the deletion.
    await lockUser(database, membership.agencyId);
    await deleteMembership(database, membership);
    for (const { id } of await listOfferedJobIds(database, membership)) {
      const job = await findJobForUpdate(database, id);
      if (job.offeredDriverId) {
        await moveOfferToPool(transaction, job);
      }
    }
  });
}
