export async function insertPayout(database, payout) {
  await database.insertInto('payouts').values(payout).execute();
}
