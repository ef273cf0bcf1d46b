export function findPayoutAccount(database, userId) {
  return database.selectFrom('payoutAccounts').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function upsertPayoutAccount(database, account) {
  await database.insertInto('payoutAccounts').values(account).onDuplicateKeyUpdate(account).execute();
}

export async function listPayoutAccounts(database, userIds) {
  if (userIds.length === 0) {
    return [];
  }
  return database.selectFrom('payoutAccounts').selectAll().where('userId', 'in', userIds).execute();
}
