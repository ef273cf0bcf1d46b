import { getAirports } from './airports.js';
import { memoize } from './memoize.js';
import { createSpatialIndex } from './spatialIndex.js';
import { getTownSpatialIndex } from './towns.js';

const AIRPORT_RADIUS_KM = 3;

// A terminal is often nearer to the next village than to the centre of its own airfield.
const AIRPORT_DISTANCE_WEIGHT = 0.5;

const getAirportSpatialIndex = memoize(() =>
  createSpatialIndex(getAirports().filter((airport) => airport.hasScheduledFlights)),
);

/** Returns the airport that `point` lies in, or else the nearest town. */
export function findArea(point) {
  const town = getTownSpatialIndex().findNearest(point);
  const airport = getAirportSpatialIndex().findNearest(point, AIRPORT_RADIUS_KM);
  const isAtAirport = airport !== null && airport.distanceKm * AIRPORT_DISTANCE_WEIGHT < town.distanceKm;
  return isAtAirport ? airport.place : town.place;
}

export function findAreaName(point) {
  return findArea(point).area;
}
