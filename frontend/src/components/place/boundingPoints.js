import { EARTH_RADIUS_KM } from '@kerbline/domain';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns two opposite corners of the square around a circle, as `fitPoints` for a FittedMap. */
export function listBoundingPoints({ lat, lng }, radiusKm) {
  const latDelta = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    { lat: lat - latDelta, lng: lng - lngDelta },
    { lat: lat + latDelta, lng: lng + lngDelta },
  ];
}
