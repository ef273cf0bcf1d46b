import { getDistanceKm, PlaceKind } from '@kerbline/domain';
import { readPlacesFile } from './placesFile.js';
import { createSearchIndex } from './searchIndex.js';
import { toSearchText } from './searchTerms.js';
import { createSpatialIndex } from './spatialIndex.js';

const SAME_STREET_RADIUS_KM = 1;
const SAME_PLACE_RADIUS_KM = 0.15;

const KEYWORDS_BY_KIND = {
  [PlaceKind.TERMINAL]: 'airport terminal',
  [PlaceKind.HOTEL]: 'hotel',
  [PlaceKind.PORT]: 'port',
  [PlaceKind.STATION]: 'station',
};

/** OpenStreetMap splits a street into many segments, and osmium exports a building as both a line and an area. */
function removeDuplicates(places) {
  const placesByKey = new Map();
  for (const place of places) {
    const key = place.kind + toSearchText(place.name);
    const namesakes = placesByKey.get(key) ?? [];
    const radiusKm = place.kind === PlaceKind.STREET ? SAME_STREET_RADIUS_KM : SAME_PLACE_RADIUS_KM;
    if (namesakes.every((namesake) => getDistanceKm(namesake, place) > radiusKm)) {
      placesByKey.set(key, [...namesakes, place]);
    }
  }
  return [...placesByKey.values()].flat();
}

function toDocument(place) {
  return {
    place,
    names: [place.name, ...place.aliases],
    keywordText: toSearchText([place.locality, KEYWORDS_BY_KIND[place.kind]].join(' ')),
    isProminent: place.kind !== PlaceKind.STREET,
  };
}

/** Resolves to `{ findMatches, findNearest }` over the places in `placesFile`, or over none if it is undefined. */
export async function loadLocalPlaces(placesFile) {
  const places = placesFile ? await readPlacesFile(placesFile) : [];
  return { ...createSearchIndex(removeDuplicates(places).map(toDocument)), ...createSpatialIndex(places) };
}
