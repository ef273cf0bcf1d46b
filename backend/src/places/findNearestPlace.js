import { findArea } from './areaNames.js';
import { serializePlace } from './placeResponses.js';
import { findTimeZone } from './timeZones.js';

const LOCAL_PLACE_RADIUS_KM = 0.15;

/** Returns the place that best names `point`. Its `tz` is that of `point`, since the place can be across a border. */
export function findNearestPlace(localPlaces, point) {
  const place = localPlaces.findNearest(point, LOCAL_PLACE_RADIUS_KM)?.place ?? findArea(point);
  return { ...serializePlace(place), tz: findTimeZone(point) };
}
