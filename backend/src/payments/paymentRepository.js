import { FeePaymentState } from '@kerbline/domain';

function selectPayment(database, criteria) {
  return database
    .selectFrom('feePayments')
    .selectAll()
    .where((builder) => builder.and(criteria));
}

export async function insertPayment(database, payment) {
  await database.insertInto('feePayments').values(payment).execute();
}

/** `criteria` maps columns to the values that they must have, here and below. */
export function findPayment(database, criteria) {
  return selectPayment(database, criteria).executeTakeFirst();
}

export function findPaymentForUpdate(database, criteria) {
  return selectPayment(database, criteria).forUpdate().executeTakeFirst();
}

/** Returns false if no payment meets `criteria`. */
export async function updatePayment(database, criteria, changes) {
  const { numUpdatedRows } = await database
    .updateTable('feePayments')
    .set(changes)
    .where((builder) => builder.and(criteria))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Makes a refund due again. Incrementing `attemptCount` invalidates the result of an attempt that is in progress. */
export async function reopenRefund(database, providerIntentId, now) {
  await database
    .updateTable('feePayments')
    .set((builder) => ({
      state: FeePaymentState.REFUND_PENDING,
      nextAttemptAt: now,
      attemptCount: builder('attemptCount', '+', 1),
    }))
    .where('providerIntentId', '=', providerIntentId)
    .where('state', 'in', [FeePaymentState.REFUND_PENDING, FeePaymentState.REFUNDED])
    .execute();
}
