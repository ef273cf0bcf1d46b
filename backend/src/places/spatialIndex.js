import { getDistanceKm } from '@kerbline/domain';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

export function createSpatialIndex(places) {
  const tree = new KDBush(places.length);
  for (const place of places) {
    tree.add(place.lng, place.lat);
  }
  tree.finish();

  return {
    /** Returns `{ place, distanceKm }`, or null if no place is within `maxDistanceKm` of `point`. */
    findNearest(point, maxDistanceKm = Infinity) {
      const [index] = around(tree, point.lng, point.lat, 1, maxDistanceKm);
      const place = places[index];
      return place ? { place, distanceKm: getDistanceKm(point, place) } : null;
    },

    /** Returns up to `maxCount` places within `maxDistanceKm` of `point`, nearest first. */
    listNearby(point, { maxCount, maxDistanceKm }) {
      return around(tree, point.lng, point.lat, maxCount, maxDistanceKm).map((index) => places[index]);
    },
  };
}
