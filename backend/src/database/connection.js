import { CompiledQuery, Kysely, MysqlDialect, sql } from 'kysely';
import { createPool } from 'mysql2';

const CONNECTION_LIMIT = 10;
const CONNECT_TIMEOUT_MS = 5000;

// Under REPEATABLE READ, a read that follows a row lock would still return the snapshot from before the lock.
const SET_ISOLATION_LEVEL = CompiledQuery.raw('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');

const TRANSIENT_ERROR_CODES = [
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
];

export function connectDatabase(databaseUrl) {
  const pool = createPool({
    uri: databaseUrl,
    timezone: 'Z',
    decimalNumbers: true,
    connectionLimit: CONNECTION_LIMIT,
    connectTimeout: CONNECT_TIMEOUT_MS,
  });
  const onCreateConnection = (connection) => connection.executeQuery(SET_ISOLATION_LEVEL);
  return new Kysely({ dialect: new MysqlDialect({ pool, onCreateConnection }) });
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
