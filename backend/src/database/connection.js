import { MS_PER_SECOND } from '@kerbline/domain';
import { CompiledQuery, Kysely, MysqlDialect, sql } from 'kysely';
import { createPool } from 'mysql2';
import { addPoolTimeouts, TIMEOUT_ERROR_CODE } from './poolTimeouts.js';

const CONNECTION_LIMIT = 10;
const CONNECT_TIMEOUT_MS = 5000;

// In multiples of the query timeout. The pool closes an idle connection well before the server would.
const POOL_IDLE_TIMEOUT_FACTOR = 3;
const SERVER_IDLE_TIMEOUT_FACTOR = 6;

// Under REPEATABLE READ, a read that follows a row lock would still return the snapshot from before the lock.
const SET_ISOLATION_LEVEL = CompiledQuery.raw('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');

const TRANSIENT_ERROR_CODES = [
  TIMEOUT_ERROR_CODE,
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
];

function createConnectionPool(databaseUrl, options) {
  return createPool({
    uri: databaseUrl,
    timezone: 'Z',
    decimalNumbers: true,
    connectionLimit: CONNECTION_LIMIT,
    connectTimeout: CONNECT_TIMEOUT_MS,
    ...options,
  });
}

function createKysely(pool, sessionQueries) {
  async function onCreateConnection(connection) {
    for (const query of sessionQueries) {
      await connection.executeQuery(query);
    }
  }
  return new Kysely({ dialect: new MysqlDialect({ pool, onCreateConnection }) });
}

/** Its queries have no timeout, which suits migrations and commands. */
export function connectDatabase(databaseUrl) {
  return createKysely(createConnectionPool(databaseUrl), [SET_ISOLATION_LEVEL]);
}

/** For serving requests. A query fails after `timeoutMs`, and so does the wait for a connection. */
export function connectDatabaseWithTimeout(databaseUrl, timeoutMs) {
  const pool = createConnectionPool(databaseUrl, {
    connectTimeout: Math.min(CONNECT_TIMEOUT_MS, timeoutMs),
    idleTimeout: POOL_IDLE_TIMEOUT_FACTOR * timeoutMs,
    // mysql2 applies idleTimeout only if maxIdle is below connectionLimit.
    maxIdle: CONNECTION_LIMIT - 1,
    gracefulEnd: true,
  });
  // By default the server keeps the row locks of an unreachable client for hours, and the monitor skips locked jobs.
  const timeoutSeconds = timeoutMs / MS_PER_SECOND;
  const setTimeouts = CompiledQuery.raw('SET SESSION innodb_lock_wait_timeout = ?, wait_timeout = ?', [
    Math.ceil(timeoutSeconds),
    Math.ceil(SERVER_IDLE_TIMEOUT_FACTOR * timeoutSeconds),
  ]);
  return createKysely(addPoolTimeouts(pool, timeoutMs), [SET_ISOLATION_LEVEL, setTimeouts]);
}

export async function isDatabaseReachable(database) {
  try {
    await sql`SELECT 1`.execute(database);
    return true;
  } catch {
    return false;
  }
}

export function isDuplicateKeyError(error) {
  return error.code === 'ER_DUP_ENTRY';
}

/** mysql2 sets `fatal` on every error that ends or prevents a connection. */
export function isTransientDatabaseError(error) {
  return error.fatal === true || TRANSIENT_ERROR_CODES.includes(error.code);
}
