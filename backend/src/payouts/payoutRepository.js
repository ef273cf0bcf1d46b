export async function insertPayout(database, payout) {
  await database.insertInto('payouts').values(payout).execute();
}

/** Sums the unreceived payouts per poster and currency. `through` is the completion time of the latest one. */
export function listAmountsDue(database) {
  const { countAll, max, sum } = database.fn;
  const groupColumns = ['posterId', 'currency', 'displayName', 'companyName', 'email'];
  return database
    .selectFrom('payouts')
    .innerJoin('users', 'users.id', 'posterId')
    .select([...groupColumns, sum('amount').as('amount'), countAll().as('jobCount'), max('completedAt').as('through')])
    .where('receivedAt', 'is', null)
    .groupBy(groupColumns)
    .orderBy('email')
    .orderBy('currency')
    .execute();
}

export function listDuePayoutsForUpdate(database, { posterId, currency, through }) {
  return database
    .selectFrom('payouts')
    .select(['jobId', 'amount'])
    .where((builder) => builder.and({ posterId, currency, receivedAt: null }))
    .where('completedAt', '<=', through)
    .forUpdate()
    .execute();
}

/** Lists the payouts that their posters have paid and that are in no batch. */
export function listFundedPayoutsForUpdate(database) {
  return database
    .selectFrom('payouts')
    .select(['jobId', 'driverId'])
    .where('batchId', 'is', null)
    .where('receivedAt', 'is not', null)
    .forUpdate()
    .execute();
}

export async function updatePayouts(database, payouts, changes) {
  const jobIds = payouts.map(({ jobId }) => jobId);
  await database.updateTable('payouts').set(changes).where('jobId', 'in', jobIds).execute();
}
