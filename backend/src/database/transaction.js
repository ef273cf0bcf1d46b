const MAX_DEADLOCK_RETRY_COUNT = 2;

async function attemptTransaction(context, operation) {
  const commitCallbacks = [];
  const afterCommit = (callback) => commitCallbacks.push(callback);
  const result = await context.database
    .transaction()
    .execute((database) => operation({ ...context, database, now: context.clock.now(), afterCommit }));
  commitCallbacks.forEach((callback) => callback(context));
  return result;
}

/**
 * Calls `operation` with a copy of `context` whose `database` is a transaction. The copy also has `now` and
 * `afterCommit(callback)`; a callback receives the original context. After a deadlock, `operation` runs again.
 */
export async function runTransaction(context, operation) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await attemptTransaction(context, operation);
    } catch (error) {
      if (error.code !== 'ER_LOCK_DEADLOCK' || retryCount === MAX_DEADLOCK_RETRY_COUNT) {
        throw error;
      }
    }
  }
}
