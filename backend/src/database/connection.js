import { CompiledQuery, Kysely, MysqlDialect } from 'kysely';
import { createPool } from 'mysql2';

const CONNECTION_LIMIT = 10;

// Under REPEATABLE READ, a read that follows a row lock would still return the snapshot from before the lock.
const SET_ISOLATION_LEVEL = CompiledQuery.raw('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');

export function connectDatabase(databaseUrl) {
  const pool = createPool({ uri: databaseUrl, timezone: 'Z', decimalNumbers: true, connectionLimit: CONNECTION_LIMIT });
  const onCreateConnection = (connection) => connection.executeQuery(SET_ISOLATION_LEVEL);
  return new Kysely({ dialect: new MysqlDialect({ pool, onCreateConnection }) });
}

export function isDuplicateKeyError(error) {
  return error.code === 'ER_DUP_ENTRY';
}
