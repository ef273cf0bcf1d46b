import { toSearchText } from './searchTerms.js';
import { getTownSpatialIndex, listTownNames } from './towns.js';

const MAX_TOWN_TERM_COUNT = 4;
const NEARBY_TOWN_LIMITS = { maxCount: 5, maxDistanceKm: 3 };

// More matches mean a generic name such as "hotel", and each one would cost a spatial query.
const MAX_NAME_MATCH_COUNT = 30;

function isNearTown(place, townTerms) {
  return getTownSpatialIndex()
    .listNearby(place, NEARBY_TOWN_LIMITS)
    .map((town) => toSearchText([...listTownNames(town), town.locality].join(' ')))
    .some((townText) => townTerms.every((term) => townText.includes(term)));
}

/**
 * Reads `terms` as the name of a local place, followed by a town or its country. People often use another name for the
 * town than the place's own address does, or name a better-known neighbour.
 */
export function findMatchesNearTown(localPlaces, terms) {
  const minNameTermCount = Math.max(1, terms.length - MAX_TOWN_TERM_COUNT);
  for (let nameTermCount = terms.length - 1; nameTermCount >= minNameTermCount; nameTermCount -= 1) {
    const nameMatches = localPlaces.findMatches(terms.slice(0, nameTermCount));
    if (nameMatches.length > MAX_NAME_MATCH_COUNT) {
      return [];
    }
    const matches = nameMatches.filter(({ place }) => isNearTown(place, terms.slice(nameTermCount)));
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}
