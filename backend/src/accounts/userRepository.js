export async function insertUser(database, user) {
  await database.insertInto('users').values(user).execute();
  await database.insertInto('userLocks').values({ userId: user.id }).execute();
}

/**
 * Serialises one user's takes, posts and deletion until the transaction ends. The lock has its own table, because
 * locking the `users` row deadlocks with the shared locks that foreign keys take on it.
 */
export async function lockUser(database, userId) {
  await database.selectFrom('userLocks').select('userId').where('userId', '=', userId).forUpdate().execute();
}

export async function updateUser(database, userId, changes) {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

export function findUser(database, userId) {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

export function findUserByEmail(database, email) {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function findVehicle(database, ownerId) {
  return database.selectFrom('vehicles').selectAll().where('ownerId', '=', ownerId).executeTakeFirst();
}

/** An existing vehicle of `ownerId` keeps its id. */
export async function upsertVehicle(database, { id, ownerId, ...fields }) {
  await database
    .insertInto('vehicles')
    .values({ id, ownerId, ...fields })
    .onDuplicateKeyUpdate(fields)
    .execute();
}
