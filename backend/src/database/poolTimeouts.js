// mysql2 waits for a free connection without limit, and its query timeout keeps a timer after a connection is lost.

export const TIMEOUT_ERROR_CODE = 'DATABASE_TIMEOUT';

function createTimeoutError(message) {
  return Object.assign(new Error(message), { code: TIMEOUT_ERROR_CODE });
}

function addQueryTimeout(connection, timeoutMs) {
  return {
    query(sql, values, callback) {
      const timer = setTimeout(() => {
        // The connection would otherwise return to the pool while it still waits for this result.
        connection.destroy();
        callback(createTimeoutError(`The database did not respond to a query within ${timeoutMs} ms`));
      }, timeoutMs);

      connection.query(sql, values, (error, result) => {
        clearTimeout(timer);
        callback(error, result);
      });
    },
    release: () => connection.release(),
  };
}

function acquireConnection(pool, timeoutMs, callback) {
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    callback(createTimeoutError(`No database connection was available within ${timeoutMs} ms`));
  }, timeoutMs);

  pool.getConnection((error, connection) => {
    clearTimeout(timer);
    if (hasTimedOut) {
      connection?.release();
    } else {
      callback(error, connection);
    }
  });
}

/** Returns a pool for Kysely in which the wait for a connection, and each query, fails after `timeoutMs`. */
export function addPoolTimeouts(pool, timeoutMs) {
  // Kysely initialises each connection object that it has not seen before.
  const wrappersByConnection = new WeakMap();

  function getWrapper(connection) {
    if (!wrappersByConnection.has(connection)) {
      wrappersByConnection.set(connection, addQueryTimeout(connection, timeoutMs));
    }
    return wrappersByConnection.get(connection);
  }

  return {
    getConnection(callback) {
      acquireConnection(pool, timeoutMs, (error, connection) => callback(error, connection && getWrapper(connection)));
    },
    // A connection that fails while it closes must not fail the shutdown.
    end: (callback) => pool.end(() => callback()),
  };
}
