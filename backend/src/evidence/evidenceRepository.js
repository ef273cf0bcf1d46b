export async function insertEvidence(database, evidence) {
  await database.insertInto('evidence').values(evidence).execute();
}

export function findEvidence(database, evidenceId) {
  return database.selectFrom('evidence').selectAll().where('id', '=', evidenceId).executeTakeFirst();
}

/** `criteria` maps columns to the values that they must have. */
export async function countEvidence(database, criteria) {
  const { photoCount } = await database
    .selectFrom('evidence')
    .select(database.fn.countAll().as('photoCount'))
    .where((builder) => builder.and(criteria))
    .executeTakeFirst();
  return photoCount;
}
