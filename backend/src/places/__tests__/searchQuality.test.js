import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceKm } from '@kerbline/domain';
import { loadLocalPlaces } from '../localPlaces.js';
import { searchPlaces } from '../searchPlaces.js';

const MAX_MISS_COUNT = 2;
const MATCH_RADIUS_KM = 6;

// Model-written after the ranking was finished: [query, kind, lat, lng] of the intended place.
const QUERIES_BY_COUNTRY = {
  Spain: [
    ['PMI', 'airport', 39.55, 2.74],
    ['marbela', 'town', 36.51, -4.89],
    ['el prat airport', 'airport', 41.3, 2.08],
    ['seville', 'town', 37.39, -5.98],
  ],
  Türkiye: [
    ['dalaman havalimanı', 'airport', 36.71, 28.79],
    ['kusadasi', 'town', 37.86, 27.26],
    ['ÇEŞME', 'town', 38.32, 26.3],
    ['fetiye', 'town', 36.63, 29.12],
  ],
  Italy: [
    ['malpensa', 'airport', 45.63, 8.72],
    ['firenze', 'town', 43.77, 11.25],
    ['postiano', 'town', 40.63, 14.48],
    ['venice marco polo', 'airport', 45.51, 12.35],
  ],
  France: [
    ['orly', 'airport', 48.73, 2.37],
    ['st tropez', 'town', 43.27, 6.64],
    ['chamonix', 'town', 45.92, 6.87],
    ['aeroport lyon', 'airport', 45.73, 5.08],
  ],
  'United Kingdom': [
    ['gatwick south terminal', 'airport', 51.15, -0.18],
    ['edinburg', 'town', 55.95, -3.19],
    ['stn', 'airport', 51.89, 0.24],
    ['stratford upon avon', 'town', 52.19, -1.71],
  ],
  Germany: [
    ['flughafen frankfurt', 'airport', 50.04, 8.56],
    ['duesseldorf', 'town', 51.22, 6.78],
    ['garmisch', 'town', 47.49, 11.1],
    ['nuremberg', 'town', 49.45, 11.08],
  ],
  Greece: [
    ['athens airport', 'airport', 37.94, 23.94],
    ['heraklion', 'town', 35.33, 25.14],
    ['thesaloniki', 'town', 40.64, 22.93],
    ['santorini airport', 'airport', 36.4, 25.48],
  ],
  Switzerland: [
    ['gva', 'airport', 46.24, 6.11],
    ['st. moritz', 'town', 46.5, 9.84],
    ['lucerne', 'town', 47.05, 8.31],
    ['interlakn', 'town', 46.68, 7.86],
  ],
  Poland: [
    ['lodz', 'town', 51.76, 19.46],
    ['chopin airport', 'airport', 52.17, 20.97],
    ['cracow', 'town', 50.06, 19.94],
    ['zakopane', 'town', 49.3, 19.95],
  ],
  'United Arab Emirates': [
    ['DXB terminal 3', 'airport', 25.25, 55.36],
    ['abu dabi', 'town', 24.46, 54.38],
    ['ras al khaimah', 'town', 25.79, 55.94],
    ['al maktoum', 'airport', 24.9, 55.16],
  ],
};

test('ranks the intended place among the first three for at least 38 of 40 queries, without an origin', async (t) => {
  const sources = { localPlaces: await loadLocalPlaces(), recentPlaces: [] };
  const isFound = ([query, kind, lat, lng]) =>
    searchPlaces(sources, { query, origin: null, limit: 3 }).some(
      (place) => place.kind === kind && getDistanceKm(place, { lat, lng }) < MATCH_RADIUS_KM,
    );

  const missedQueries = Object.values(QUERIES_BY_COUNTRY)
    .flat()
    .filter((row) => !isFound(row))
    .map(([query]) => query);

  t.diagnostic(`Missed queries: ${JSON.stringify(missedQueries)}`);
  assert.ok(missedQueries.length <= MAX_MISS_COUNT);
});
