export async function insertPasswordReset(database, passwordReset) {
  await database.insertInto('passwordResets').values(passwordReset).execute();
}

export function findUnexpiredPasswordReset(database, tokenHash, now) {
  return database
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'language'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteUserPasswordResets(database, userId) {
  await database.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}

export async function deletePasswordResetsExpiredAt(database, now) {
  await database.deleteFrom('passwordResets').where('expiresAt', '<=', now).execute();
}
