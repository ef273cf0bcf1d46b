import { EARTH_RADIUS_KM } from '@kerbline/domain';
import { sql } from 'kysely';

const KM_PER_LATITUDE_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** The SQL form of the domain's getDistanceKm. MySQL's ST_Distance_Sphere raises an error for longitude -180. */
export function buildDistanceKm(latColumn, lngColumn, point) {
  const [lat, lng] = [sql.ref(latColumn), sql.ref(lngColumn)];
  const haversine = sql`POW(SIN(RADIANS(${lat} - ${point.lat}) / 2), 2)
    + COS(RADIANS(${lat})) * COS(RADIANS(${point.lat})) * POW(SIN(RADIANS(${lng} - ${point.lng}) / 2), 2)`;
  return sql`${2 * EARTH_RADIUS_KM} * ASIN(LEAST(1, SQRT(${haversine})))`;
}

/** A necessary condition for being within `distanceKm` of `point`, which an index can evaluate. */
export function buildLatitudeBand(latColumn, point, distanceKm) {
  const deltaDegrees = distanceKm / KM_PER_LATITUDE_DEGREE;
  return sql`${sql.ref(latColumn)} BETWEEN ${point.lat - deltaDegrees} AND ${point.lat + deltaDegrees}`;
}
