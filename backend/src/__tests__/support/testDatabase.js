import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../../../dev/databaseServer.js';
import { connectDatabase } from '../../database/connection.js';
import { migrateDatabase } from '../../database/migrateDatabase.js';

/** Returns the URL of an unused database name on the server at DATABASE_URL. */
export function generateTestDatabaseUrl() {
  const url = new URL(getDatabaseUrl());
  url.pathname = `kerbline_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export async function createTestDatabase() {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const tables = await database.introspection.getTables();

  async function deleteAllRows() {
    await database.transaction().execute(async (transaction) => {
      await sql`SET FOREIGN_KEY_CHECKS = 0`.execute(transaction);
      for (const table of tables) {
        await transaction.deleteFrom(table.name).execute();
      }
      await sql`SET FOREIGN_KEY_CHECKS = 1`.execute(transaction);
    });
  }

  async function drop() {
    await database.destroy();
    await dropDatabase(databaseUrl);
  }

  return { database, databaseUrl, deleteAllRows, drop };
}
