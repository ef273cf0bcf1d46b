import { findUser, lockUser, updateUser } from '../accounts/userRepository.js';
import { runTransaction } from '../database/transaction.js';
import { BusTopic, publishAfterCommit } from '../realtime/eventBus.js';
import { countOutstandingItems, listUsersAwaitingDeletion } from './deletionRepository.js';
import {
  deleteBankAccountRows,
  deletePersonalRows,
  eraseDrivenJobs,
  erasePostedJobs,
  eraseTimelines,
  listUserAssignmentIds,
} from './erasureRepository.js';
import { cancelOpenPostings } from './requestDeletion.js';

async function anonymizeUser(transaction, userId) {
  const { database, gateways, now } = transaction;
  // This also locks the jobs, so that no late photo or stage is stored during the rest.
  await erasePostedJobs(database, userId);
  await eraseDrivenJobs(database, userId);
  // Files go before the commit: after a failure the rows still name them, and the next run repeats the removal.
  for (const { id } of await listUserAssignmentIds(database, userId)) {
    await gateways.evidenceStorage.removePath(id);
  }
  await eraseTimelines(database, userId);
  await deletePersonalRows(database, userId);
  const erasedFields = { passwordHash: null, phone: null, pushToken: null, inviteCode: null, whatsappOptIn: false };
  await updateUser(database, userId, { ...erasedFields, anonymizedAt: now });
  publishAfterCommit(transaction, BusTopic.SESSIONS_REVOKED, { userId });
}

/** Erases whatever neither an unfinished job nor unsettled money needs. Returns `{ isAnonymized, isSettled }`. */
async function eraseUnneededData(transaction, userId) {
  const { database } = transaction;
  await lockUser(database, userId);
  // A job that was assigned at the time of the request is open again if its driver lost it.
  await cancelOpenPostings(transaction, userId);
  const counts = await countOutstandingItems(database, userId);
  if (counts.drivenJobCount + counts.assignedPostingCount + counts.openPostingCount > 0) {
    return { isAnonymized: false, isSettled: false };
  }
  const user = await findUser(database, userId);
  if (!user.anonymizedAt) {
    await anonymizeUser(transaction, userId);
  }
  if (counts.unpaidPayoutCount === 0) {
    await deleteBankAccountRows(database, userId);
  }
  if (counts.owedPayoutCount === 0) {
    await updateUser(database, userId, { email: null, displayName: null, companyName: null });
  }
  return { isAnonymized: true, isSettled: counts.unpaidPayoutCount + counts.owedPayoutCount === 0 };
}

async function processDeletion(context, { id, stripeCustomerId }) {
  const { database, gateways, clock } = context;
  const { isAnonymized, isSettled } = await runTransaction(context, (transaction) =>
    eraseUnneededData(transaction, id),
  );
  if (isAnonymized && stripeCustomerId) {
    await gateways.fee.deleteCustomer(stripeCustomerId);
    await updateUser(database, id, { stripeCustomerId: null });
  }
  if (isSettled) {
    await updateUser(database, id, { deletionCompletedAt: clock.now() });
  }
}

/** Advances every requested deletion in the background. */
export function scheduleAnonymization(context) {
  context.backgroundTasks.schedule('anonymize users', async () => {
    for (const user of await listUsersAwaitingDeletion(context.database)) {
      try {
        await processDeletion(context, user);
      } catch (error) {
        context.logger.error({ err: error, userId: user.id }, 'Anonymisation failed');
      }
    }
  });
}
