// A score is the sum of three parts: how well the text matches, the size of the place, and its proximity.
import { getDistanceKm, PlaceKind } from '@kerbline/domain';
import { TERM_PREFIX } from './searchTerms.js';

const FULL_COVERAGE_SCORE = 3;
const NAME_START_SCORE = 1;
const WHOLE_WORDS_SCORE = 2;
const WHOLE_NAME_SCORE = 1;
const MISTYPED_NAME_SCORE = 1.5;
const MISTYPED_PART_SCORE = -3;
const ALIAS_PENALTY = 2;
const SCHEDULED_IATA_CODE_SCORE = 15;
const UNSCHEDULED_IATA_CODE_SCORE = 6;

// Sizes are on the scale of log10(population). Most transfers start or end at an airport, so airports rank high.
const LARGE_AIRPORT_SIZE = 8.5;
const SCHEDULED_AIRPORT_SIZE = 6;
const LOCAL_PLACE_SIZE = 6;
const STREET_SIZE = 4;
const MIN_SIZE = 3;

// A match with a typo that scores this far below the best match is noise.
const MAX_TYPO_SCORE_GAP = 6;

const MAX_PROXIMITY_SCORE = 5;
const FULL_PROXIMITY_KM = 10;
const PROXIMITY_LOSS_PER_DECADE = 2;

function scoreNameMatch(nameText, terms) {
  const nameTerms = terms.filter((term) => nameText.includes(term));
  if (nameTerms.length === 0) {
    return 0;
  }
  const coverage = Math.min(1, nameTerms.join('').length / nameText.length);
  const hasWholeWords = nameTerms.every((term) => nameText.endsWith(term) || nameText.includes(term + TERM_PREFIX));
  return (
    FULL_COVERAGE_SCORE * coverage +
    (nameText.startsWith(terms[0]) ? NAME_START_SCORE : 0) +
    (hasWholeWords ? WHOLE_WORDS_SCORE : 0) +
    (coverage === 1 ? WHOLE_NAME_SCORE : 0)
  );
}

function getTextScore({ nameText, isAlias, hasTypo }, terms) {
  const aliasPenalty = isAlias ? ALIAS_PENALTY : 0;
  if (!hasTypo) {
    return scoreNameMatch(nameText, terms) - aliasPenalty;
  }
  // One typo changes the length by at most one letter.
  const isWholeName = Math.abs(nameText.length - terms.join('').length) <= 1;
  return (isWholeName ? MISTYPED_NAME_SCORE : MISTYPED_PART_SCORE) - aliasPenalty;
}

function getIataCodeScore(place) {
  return place.hasScheduledFlights ? SCHEDULED_IATA_CODE_SCORE : UNSCHEDULED_IATA_CODE_SCORE;
}

function getAirportSize(airport) {
  if (!airport.hasScheduledFlights) {
    return MIN_SIZE;
  }
  return airport.isLarge ? LARGE_AIRPORT_SIZE : SCHEDULED_AIRPORT_SIZE;
}

function getSizeScore(place) {
  switch (place.kind) {
    case PlaceKind.AIRPORT:
      return getAirportSize(place);
    case PlaceKind.TOWN:
      return Math.max(MIN_SIZE, Math.log10(place.population));
    case PlaceKind.STREET:
      return STREET_SIZE;
    default:
      return LOCAL_PLACE_SIZE;
  }
}

function getProximityScore(place, origin) {
  const decadeCount = Math.log10(Math.max(1, getDistanceKm(origin, place) / FULL_PROXIMITY_KM));
  return Math.max(0, MAX_PROXIMITY_SCORE - PROXIMITY_LOSS_PER_DECADE * decadeCount);
}

/** Returns the distinct places of `matches`, best first. `origin` is the point to prefer places near, or null. */
export function rankMatches(matches, { terms, origin }) {
  const queryCode = terms.join('').slice(TERM_PREFIX.length).toUpperCase();

  function scoreMatch(match) {
    const { place, hasTypo } = match;
    const textScore = place.iataCode === queryCode ? getIataCodeScore(place) : getTextScore(match, terms);
    const proximityScore = origin ? getProximityScore(place, origin) : 0;
    return { place, hasTypo, score: textScore + getSizeScore(place) + proximityScore };
  }

  const sortedMatches = matches.map(scoreMatch).sort((a, b) => b.score - a.score);
  const isRelevant = ({ hasTypo, score }) => !hasTypo || sortedMatches[0].score - score <= MAX_TYPO_SCORE_GAP;
  return [...new Set(sortedMatches.filter(isRelevant).map(({ place }) => place))];
}
