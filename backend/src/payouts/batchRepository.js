export async function insertBatch(database, batch, accounts) {
  const recipients = accounts.map(({ userId, holderName, ibanCiphertext, ibanFingerprint }) => ({
    batchId: batch.id,
    driverId: userId,
    holderName,
    ibanCiphertext,
    ibanFingerprint,
  }));
  await database.insertInto('payoutBatches').values(batch).execute();
  await database.insertInto('payoutRecipients').values(recipients).execute();
}

export function findBatchForUpdate(database, batchId) {
  return database.selectFrom('payoutBatches').selectAll().where('id', '=', batchId).forUpdate().executeTakeFirst();
}

export function listBatches(database) {
  return database.selectFrom('payoutBatches').selectAll().orderBy('createdAt').execute();
}

/** Returns one row per driver and currency. */
export function listTransfers(database, batchId) {
  const groupColumns = ['payouts.driverId', 'holderName', 'ibanCiphertext', 'currency'];
  return database
    .selectFrom('payouts')
    .innerJoin('payoutRecipients as recipients', (join) =>
      join.onRef('recipients.batchId', '=', 'payouts.batchId').onRef('recipients.driverId', '=', 'payouts.driverId'),
    )
    .select([...groupColumns, database.fn.sum('amount').as('amount')])
    .where('payouts.batchId', '=', batchId)
    .groupBy(groupColumns)
    .orderBy('payouts.driverId')
    .orderBy('currency')
    .execute();
}

export async function recordBatchPayment(database, batchId, paidAt) {
  await database.updateTable('payoutBatches').set({ paidAt }).where('id', '=', batchId).execute();
  await database.updateTable('payouts').set({ paidAt }).where('batchId', '=', batchId).execute();
}

/** Verifies the accounts whose IBAN is still the one that the batch paid to. */
export async function verifyBatchAccounts(database, batchId) {
  const paidFingerprints = database
    .selectFrom('payoutRecipients')
    .select('ibanFingerprint')
    .where('batchId', '=', batchId);
  await database
    .updateTable('payoutAccounts')
    .set({ verified: true })
    .where('ibanFingerprint', 'in', paidFingerprints)
    .execute();
}
