import polyline from '@mapbox/polyline';
import { JobEventType } from './enums.js';
import { MINUTES_PER_HOUR } from './time.js';

export const LOCATION_TOLERANCE_METERS = 500;
export const EARTH_RADIUS_KM = 6371;
const ROAD_DISTANCE_FACTOR = 1.3;
const APPROXIMATE_SPEED_KMH = 50;
const POLYLINE_PRECISION = 6;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function getPickupPoint(job) {
  return { lat: job.pickupLat, lng: job.pickupLng };
}

export function getDropoffPoint(job) {
  return { lat: job.dropoffLat, lng: job.dropoffLng };
}

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export function getDistanceKm(origin, destination) {
  const latTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns a job's route fields for the case that no road route is available. */
export function estimateRoute(origin, destination) {
  const distanceKm = getDistanceKm(origin, destination) * ROAD_DISTANCE_FACTOR;
  return {
    distanceKm: Math.round(distanceKm * 10) / 10,
    durationMinutes: Math.max(1, Math.round((distanceKm / APPROXIMATE_SPEED_KMH) * MINUTES_PER_HOUR)),
    routePolyline: null,
    isDistanceApproximate: true,
  };
}

export function decodeRoutePolyline(routePolyline) {
  return polyline.decode(routePolyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

const EXPECTED_POINT_GETTERS = {
  [JobEventType.PICKED_UP]: getPickupPoint,
  [JobEventType.DROPPED_OFF]: getDropoffPoint,
};

/** Compares the coordinates of a `picked_up` or `dropped_off` event with the job's. Missing ones are a mismatch. */
export function checkEventLocation(job, { type, lat = null, lng = null }) {
  const getExpectedPoint = EXPECTED_POINT_GETTERS[type];
  if (!getExpectedPoint) {
    return { hasLocationMismatch: false, distanceMeters: null };
  }
  if (lat === null || lng === null) {
    return { hasLocationMismatch: true, distanceMeters: null };
  }
  const distanceMeters = Math.round(getDistanceKm(getExpectedPoint(job), { lat, lng }) * 1000);
  return { hasLocationMismatch: distanceMeters > LOCATION_TOLERANCE_METERS, distanceMeters };
}
