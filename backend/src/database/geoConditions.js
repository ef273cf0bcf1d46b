import { EARTH_RADIUS_KM } from '@kerbline/domain';
import { sql } from 'kysely';

const LATITUDE_DEGREES_PER_KM = 180 / (EARTH_RADIUS_KM * Math.PI);

/** The SQL form of the domain's getDistanceKm. MySQL's ST_Distance_Sphere raises an error for longitude -180. */
export function buildDistanceKm(latColumn, lngColumn, point) {
  const [lat, lng] = [sql.ref(latColumn), sql.ref(lngColumn)];
  const haversine = sql`POW(SIN(RADIANS(${lat} - ${point.lat}) / 2), 2)
    + COS(RADIANS(${lat})) * COS(RADIANS(${point.lat})) * POW(SIN(RADIANS(${lng} - ${point.lng}) / 2), 2)`;
  return sql`${2 * EARTH_RADIUS_KM} * ASIN(LEAST(1, SQRT(${haversine})))`;
}

/** A cheap necessary condition for being within `distanceKm`, a number or an SQL expression, of `point`. */
export function buildLatitudeBand(latColumn, point, distanceKm) {
  const deltaDegrees = sql`${distanceKm} * ${LATITUDE_DEGREES_PER_KM}`;
  return sql`${sql.ref(latColumn)} BETWEEN ${point.lat} - ${deltaDegrees} AND ${point.lat} + ${deltaDegrees}`;
}
