import { countRows } from '../database/countRows.js';

export async function insertEvidence(database, evidence) {
  await database.insertInto('evidence').values(evidence).execute();
}

export function findEvidence(database, evidenceId) {
  return database.selectFrom('evidence').selectAll().where('id', '=', evidenceId).executeTakeFirst();
}

/** `criteria` maps columns to the values that they must have. */
export function countEvidence(database, criteria) {
  return countRows(database.selectFrom('evidence').where((builder) => builder.and(criteria)));
}
