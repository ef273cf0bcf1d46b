import { sql } from 'kysely';

export const ID_TYPE = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';

/** For enumeration values that queries group by. MySQL compares bytes faster than Unicode collation weights. */
export const CODE_TYPE = 'VARCHAR(16) CHARACTER SET ascii COLLATE ascii_bin';

/** DDL is not transactional in MySQL. IF NOT EXISTS lets an interrupted migration run again. */
export async function createTable(database, tableName, definition) {
  await sql`CREATE TABLE IF NOT EXISTS ${sql.table(tableName)} (${sql.raw(definition)})
    ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci`.execute(database);
}
