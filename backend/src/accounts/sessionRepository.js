export async function insertSession(database, session) {
  await database.insertInto('sessions').values(session).execute();
}

export function findSession(database, tokenHash) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'role', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function updateSessionLastUse(database, tokenHash, lastUsedAt) {
  await database.updateTable('sessions').set({ lastUsedAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSession(database, tokenHash) {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteUserSessions(database, userId) {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteSessionsUnusedSince(database, instant) {
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', instant).execute();
}
