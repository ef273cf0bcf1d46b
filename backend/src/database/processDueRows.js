import { addMinutes, groupBy } from '@kerbline/domain';
import { runTransaction } from './transaction.js';

/** Moving `nextAttemptAt` forward hides a row from other instances, and schedules its retry should this one crash. */
async function claimRows({ database, now }, { table, batchSize, getRetryDelayMinutes }, dueAt) {
  const rows = await database
    .selectFrom(table)
    .selectAll()
    .where('nextAttemptAt', '<=', dueAt)
    .orderBy('nextAttemptAt')
    .limit(batchSize)
    .forUpdate()
    .skipLocked()
    .execute();
  const claimedRows = rows.map((row) => ({ ...row, attemptCount: row.attemptCount + 1 }));
  for (const [attemptCount, group] of groupBy(claimedRows, (row) => row.attemptCount)) {
    const ids = group.map(({ id }) => id);
    const nextAttemptAt = addMinutes(now, getRetryDelayMinutes(attemptCount));
    await database.updateTable(table).set({ attemptCount, nextAttemptAt }).where('id', 'in', ids).execute();
  }
  return claimedRows;
}

/**
 * Treats `queue.table` as a work queue, and calls `processBatch(rows)` outside any transaction for all rows that are
 * due. A row is retried until its `nextAttemptAt` is set to null.
 */
export async function processDueRows(context, queue, processBatch) {
  const dueAt = context.clock.now();
  let rows;
  do {
    rows = await runTransaction(context, (transaction) => claimRows(transaction, queue, dueAt));
    if (rows.length > 0) {
      await processBatch(rows);
    }
  } while (rows.length === queue.batchSize);
}
