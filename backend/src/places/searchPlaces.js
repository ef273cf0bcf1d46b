import { getDistanceKm } from '@kerbline/domain';
import { getBundledIndex } from './bundledPlaces.js';
import { findMatchesNearTown } from './findMatchesNearTown.js';
import { rankMatches } from './placeRanking.js';
import { formatAddress, serializePlace } from './placeResponses.js';
import { createSearchIndex } from './searchIndex.js';
import { splitTerms, TERM_PREFIX, toSearchText } from './searchTerms.js';

// A single letter matches tens of thousands of towns and suggests nothing useful.
const MIN_QUERY_LETTER_COUNT = 2;
const MAX_RECENT_MATCH_COUNT = 5;
const SAME_ADDRESS_RADIUS_KM = 10;
const TERMINAL_SUFFIX = /\s(?:terminal|north|south|east|west|main|domestic)\b.*/i;

function toRecentDocument(place) {
  return { place, names: [place.address], keywordText: toSearchText(place.area), isProminent: true };
}

function isSameAddress(place, otherPlace) {
  return (
    formatAddress(place) === formatAddress(otherPlace) && getDistanceKm(place, otherPlace) < SAME_ADDRESS_RADIUS_KM
  );
}

function findPublicMatches(localPlaces, terms) {
  if (terms.every((term) => term.length - TERM_PREFIX.length < MIN_QUERY_LETTER_COUNT)) {
    return [];
  }
  const matches = localPlaces.findMatches(terms).concat(getBundledIndex().findMatches(terms));
  return matches.some((match) => !match.hasTypo) ? matches : matches.concat(findMatchesNearTown(localPlaces, terms));
}

function findPlaces({ localPlaces, recentPlaces }, { text, origin, limit }) {
  const terms = splitTerms(text);
  if (terms.length === 0) {
    return [];
  }
  const publicMatches = findPublicMatches(localPlaces, terms);
  const isSpelledCorrectly = publicMatches.some((match) => !match.hasTypo && !match.isAlias);
  const ownPlaces = createSearchIndex(recentPlaces.map(toRecentDocument))
    .findMatches(terms)
    .filter((match) => !(match.hasTypo && isSpelledCorrectly))
    .slice(0, MAX_RECENT_MATCH_COUNT)
    .map((match) => match.place);
  const publicPlaces = rankMatches(publicMatches, { terms, origin })
    .slice(0, limit)
    .filter((place) => !ownPlaces.some((ownPlace) => isSameAddress(place, ownPlace)));
  return [...ownPlaces, ...publicPlaces];
}

/** Returns `query`, and then shorter forms without what the data may lack: the rest of an address, or a terminal. */
function listQueryVariants(query) {
  const [name] = query.split(',');
  return new Set([query, name, name.replace(TERMINAL_SUFFIX, ' airport')]);
}

function findSuggestions(sources, { query, origin, limit }) {
  if (query === '') {
    return sources.recentPlaces;
  }
  for (const text of listQueryVariants(query)) {
    const places = findPlaces(sources, { text, origin, limit });
    if (places.length > 0) {
      return places;
    }
  }
  return [];
}

/**
 * Returns up to `limit` places for `query`: the matching `sources.recentPlaces`, then `sources.localPlaces`, airports
 * and towns by rank. An empty query gives the recent places alone.
 */
export function searchPlaces(sources, { query, origin, limit }) {
  return findSuggestions(sources, { query, origin, limit }).slice(0, limit).map(serializePlace);
}
