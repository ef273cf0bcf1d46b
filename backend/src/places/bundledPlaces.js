import { getAirports, preloadAirports } from './airports.js';
import { memoize } from './memoize.js';
import { createSearchIndex } from './searchIndex.js';
import { toSearchText } from './searchTerms.js';
import { getTowns, getTownSpatialIndex, listTownNames } from './towns.js';

const AIRPORT_KEYWORDS =
  'international airport terminal arrivals departures havalimanı havaalanı aeroporto aeropuerto flughafen';
const MIN_PROMINENT_POPULATION = 50_000;
const NEIGHBOUR_LIMITS = { maxCount: 20, maxDistanceKm: 10 };

/** People also call an airport after its neighbour: Il Caravaggio serves Milan, but is known as Bergamo. */
function findLargestNeighbour(airport) {
  const towns = getTownSpatialIndex().listNearby(airport, NEIGHBOUR_LIMITS);
  return towns.sort((a, b) => b.population - a.population)[0];
}

function toAirportDocument(airport) {
  const neighbourName = airport.isLarge ? findLargestNeighbour(airport)?.name : undefined;
  const keywords = [airport.iataCode, airport.servedCity, neighbourName, airport.locality, AIRPORT_KEYWORDS];
  return {
    place: airport,
    names: [airport.area, ...airport.aliases],
    keywordText: toSearchText(keywords.join(' ')),
    isProminent: airport.hasScheduledFlights,
  };
}

function* generateDocuments() {
  yield* getAirports().map(toAirportDocument);
  const keywordTextsByCountry = {};
  for (const town of getTowns()) {
    keywordTextsByCountry[town.locality] ??= toSearchText(town.locality);
    yield {
      place: town,
      names: listTownNames(town),
      keywordText: keywordTextsByCountry[town.locality],
      isProminent: town.isCapital || town.population >= MIN_PROMINENT_POPULATION,
    };
  }
}

/** Returns the search index of all airports and towns. It is built on the first call, once per process. */
export const getBundledIndex = memoize(() => createSearchIndex(generateDocuments()));

/** Builds the bundled indexes. An entry point calls this before it listens, so that no request waits for them. */
export async function warmPlaceIndexes() {
  const airportsPromise = preloadAirports();
  getTownSpatialIndex();
  await airportsPromise;
  getBundledIndex();
}
