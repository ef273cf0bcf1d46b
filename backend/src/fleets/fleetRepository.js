import { ACTIVE_STATUSES } from '@kerbline/domain';

export function listDriverFleets(database, driverId) {
  return database
    .selectFrom('fleetMemberships')
    .innerJoin('users', 'users.id', 'agencyId')
    .select(['agencyId', 'companyName'])
    .where('driverId', '=', driverId)
    .orderBy('companyName')
    .execute();
}

/** Each row has `driverId`, `displayName` and the columns of the driver's vehicle, which are null without one. */
export function listFleetDrivers(database, agencyId) {
  return database
    .selectFrom('fleetMemberships')
    .innerJoin('users', 'users.id', 'driverId')
    .leftJoin('vehicles', 'vehicles.ownerId', 'driverId')
    .selectAll('vehicles')
    .select(['driverId', 'displayName'])
    .where('agencyId', '=', agencyId)
    .orderBy('displayName')
    .execute();
}

export function listActiveJobStatuses(database, posterId) {
  return database
    .selectFrom('jobs')
    .select(['driverId', 'status'])
    .distinct()
    .where('posterId', '=', posterId)
    .where('status', 'in', ACTIVE_STATUSES)
    .execute();
}

export function findAgencyByInviteCode(database, inviteCode) {
  return database
    .selectFrom('users')
    .select(['id as agencyId', 'companyName'])
    .where('inviteCode', '=', inviteCode)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
}

export async function setInitialInviteCode(database, agencyId, inviteCode) {
  await database
    .updateTable('users')
    .set({ inviteCode })
    .where('id', '=', agencyId)
    .where('inviteCode', 'is', null)
    .execute();
}

/** `membership` is `{ agencyId, driverId }`, here and below. */
export async function hasMembership(database, membership) {
  const row = await database
    .selectFrom('fleetMemberships')
    .select('driverId')
    .where((builder) => builder.and(membership))
    .executeTakeFirst();
  return row !== undefined;
}

export async function upsertMembership(database, membership) {
  await database.insertInto('fleetMemberships').values(membership).onDuplicateKeyUpdate(membership).execute();
}

export async function deleteMembership(database, membership) {
  await database
    .deleteFrom('fleetMemberships')
    .where((builder) => builder.and(membership))
    .execute();
}
