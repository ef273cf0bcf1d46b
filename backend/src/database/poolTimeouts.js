// mysql2 has no default query timeout, and waits for a free connection without limit.

export const QUERY_TIMEOUT_CODE = 'PROTOCOL_SEQUENCE_TIMEOUT';
export const ACQUIRE_TIMEOUT_CODE = 'POOL_ACQUIRE_TIMEOUT';

function addQueryTimeout(connection, timeoutMs) {
  return {
    query(sql, values, callback) {
      connection.query({ sql, values, timeout: timeoutMs }, (error, result) => {
        // The connection would otherwise return to the pool while it still waits for this result.
        if (error?.code === QUERY_TIMEOUT_CODE) {
          connection.destroy();
        }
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
    const error = new Error(`No database connection was available within ${timeoutMs} ms`);
    callback(Object.assign(error, { code: ACQUIRE_TIMEOUT_CODE }));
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
