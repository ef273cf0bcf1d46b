import { createConnection } from 'mysql2/promise';
import './environment.js';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/kerbline_dev';

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Runs `statement` on the server of `databaseUrl`, with `??` standing for the URL's database name. */
async function executeOnServer(databaseUrl, statement) {
  const serverUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(serverUrl.pathname.slice(1));
  serverUrl.pathname = '';
  const connection = await createConnection(serverUrl.href);
  try {
    await connection.query(statement, [databaseName]);
  } finally {
    await connection.end();
  }
}

export function createDatabase(databaseUrl) {
  return executeOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
}

export function dropDatabase(databaseUrl) {
  return executeOnServer(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}

/** Creates the database, or ends the process with one message if its server is unreachable or refuses the login. */
export async function createDatabaseOrExit(databaseUrl) {
  try {
    await createDatabase(databaseUrl);
  } catch (error) {
    const redactedUrl = databaseUrl.replace(/(\/\/[^:/@]*):.*@/, '$1:***@');
    console.error(
      `Cannot use MySQL at DATABASE_URL=${redactedUrl} (${error.code}).\n` +
        'Start MySQL, or set DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/DATABASE in .env ' +
        'to an account that may create databases.',
    );
    process.exit(1);
  }
}
