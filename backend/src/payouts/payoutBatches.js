import { randomUUID } from 'node:crypto';
import { formatDecimalAmount } from '@kerbline/domain';
import { runTransaction } from '../database/transaction.js';
import { NotFoundError } from '../http/errors.js';
import {
  findBatchForUpdate,
  insertBatch,
  listTransfers,
  recordBatchPayment,
  verifyBatchAccounts,
} from './batchRepository.js';
import { canDecryptIban, decryptIban } from './ibanEncryption.js';
import { listPayoutAccounts } from './payoutAccountRepository.js';
import { listFundedPayoutsForUpdate, updatePayouts } from './payoutRepository.js';

async function getBatchForUpdate(database, batchId) {
  const batch = await findBatchForUpdate(database, batchId);
  if (!batch) {
    throw new NotFoundError('Batch', batchId);
  }
  return batch;
}

/**
 * Puts every funded payout whose driver has a readable bank account in a new batch.
 * Returns `{ batchId, skippedJobCount, unreadableAccountCount }`. `batchId` is null if there is nothing to pay.
 */
export function createBatch(context) {
  return runTransaction(context, async ({ config, database, now }) => {
    const fundedPayouts = await listFundedPayoutsForUpdate(database);
    const driverIds = [...new Set(fundedPayouts.map(({ driverId }) => driverId))];
    const storedAccounts = await listPayoutAccounts(database, driverIds);
    // One IBAN from an earlier key would make the whole batch unwritable, and its jobs cannot enter another.
    const accounts = storedAccounts.filter(({ userId, ibanCiphertext }) =>
      canDecryptIban(config.ibanEncryptionKey, userId, ibanCiphertext),
    );
    const payableDriverIds = new Set(accounts.map(({ userId }) => userId));
    const payouts = fundedPayouts.filter(({ driverId }) => payableDriverIds.has(driverId));
    const batchId = payouts.length > 0 ? randomUUID() : null;
    if (batchId) {
      await insertBatch(database, { id: batchId, createdAt: now }, accounts);
      await updatePayouts(database, payouts, { batchId });
    }
    return {
      batchId,
      skippedJobCount: fundedPayouts.length - payouts.length,
      unreadableAccountCount: storedAccounts.length - accounts.length,
    };
  });
}

/** Returns the batch with its `transfers`. This is the only function that returns full IBANs. */
export function readBatch(context, batchId) {
  return runTransaction(context, async ({ config, database }) => {
    const batch = await getBatchForUpdate(database, batchId);
    const rows = await listTransfers(database, batchId);
    const transfers = rows.map(({ driverId, holderName, ibanCiphertext, currency, amount }) => ({
      holder: holderName,
      iban: decryptIban(config.ibanEncryptionKey, driverId, ibanCiphertext),
      currency,
      amount: formatDecimalAmount(amount),
    }));
    return { ...batch, transfers };
  });
}

/** Returns the time at which the batch was first recorded as paid. */
export function markBatchPaid(context, batchId) {
  return runTransaction(context, async ({ database, now }) => {
    const batch = await getBatchForUpdate(database, batchId);
    if (!batch.paidAt) {
      await recordBatchPayment(database, batchId, now);
      await verifyBatchAccounts(database, batchId);
    }
    return batch.paidAt ?? now;
  });
}
