import { MAX_ALERT_RADIUS_KM } from '@kerbline/domain';
import { sql } from 'kysely';
import { buildDistanceKm, buildLatitudeBand } from '../database/geoConditions.js';

export function findAlertArea(database, driverId) {
  return database.selectFrom('alertAreas').selectAll().where('driverId', '=', driverId).executeTakeFirst();
}

/** A null `alertArea` removes the stored one. */
export async function saveAlertArea(database, driverId, alertArea) {
  const query = alertArea
    ? database.replaceInto('alertAreas').values({ driverId, ...alertArea })
    : database.deleteFrom('alertAreas').where('driverId', '=', driverId);
  await query.execute();
}

/** Returns the ids of the drivers whose alert area contains `point` and whose vehicle has `vehicleClass`. */
export async function listAlertedDriverIds(database, point, vehicleClass) {
  const rows = await database
    .selectFrom('alertAreas')
    .innerJoin('vehicles', 'vehicles.ownerId', 'driverId')
    .innerJoin('users', 'users.id', 'driverId')
    .select('driverId')
    // The first band is an index range. The second spares most of its rows the distance formula.
    .where(buildLatitudeBand('lat', point, MAX_ALERT_RADIUS_KM))
    .where(buildLatitudeBand('lat', point, sql.ref('radiusKm')))
    .whereRef(buildDistanceKm('lat', 'lng', point), '<=', 'radiusKm')
    .where('vehicleClass', '=', vehicleClass)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  return rows.map(({ driverId }) => driverId);
}
