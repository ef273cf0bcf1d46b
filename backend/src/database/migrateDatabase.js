import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations. Kysely holds a database lock meanwhile, so instances may start together. */
export async function migrateDatabase(database) {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY });
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`, { cause: error });
  }
}
