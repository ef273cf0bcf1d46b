export async function insertUser(database, user) {
  await database.insertInto('users').values(user).execute();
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
