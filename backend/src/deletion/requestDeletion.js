import { Actor, JobEventType, JobStatus } from '@kerbline/domain';
import { getProfile } from '../accounts/profile.js';
import { findUser, lockUser, updateUser } from '../accounts/userRepository.js';
import { runTransaction } from '../database/transaction.js';
import { applyEvent } from '../dispatch/applyEvent.js';
import { findJobForUpdate } from '../jobs/jobRepository.js';
import { findPayoutAccount } from '../payouts/payoutAccountRepository.js';
import { countActiveCardJobs, countOutstandingItems, listOpenPostingIds } from './deletionRepository.js';

export async function cancelOpenPostings(transaction, posterId) {
  const event = { type: JobEventType.CANCELLED, actor: Actor.POSTER, actorId: posterId };
  for (const { id } of await listOpenPostingIds(transaction.database, posterId)) {
    const job = await findJobForUpdate(transaction.database, id);
    if (job.status === JobStatus.OPEN) {
      await applyEvent(transaction, job, event);
    }
  }
}

export function requestDeletion(context, userId) {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await lockUser(database, userId);
    await cancelOpenPostings(transaction, userId);
    const user = await findUser(database, userId);
    await updateUser(database, userId, { deletionRequestedAt: user.deletionRequestedAt ?? now });
    // After the commit the monitor may erase the profile at once.
    return getProfile(transaction, userId);
  });
}

export async function getDeletionStatus({ database }, userId) {
  const counts = await countOutstandingItems(database, userId);
  const isPayoutExpected = counts.unpaidPayoutCount + (await countActiveCardJobs(database, userId)) > 0;
  return {
    openPostingCount: counts.openPostingCount,
    unfinishedJobCount: counts.drivenJobCount + counts.assignedPostingCount,
    hasUnsettledMoney: counts.unpaidPayoutCount + counts.owedPayoutCount > 0,
    // An anonymised driver cannot sign in to add an account, and could never be paid.
    needsPayoutAccount: isPayoutExpected && !(await findPayoutAccount(database, userId)),
  };
}
