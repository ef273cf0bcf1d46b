import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { loadLocalPlaces } from '../localPlaces.js';
import { searchPlaces } from '../searchPlaces.js';

const DEMO_PLACES_FILE = fileURLToPath(new URL('../../../../dev/seed/maltaPlaces.geojson', import.meta.url));
const MALTA = { lat: 35.9, lng: 14.5 };

const localPlaces = await loadLocalPlaces(DEMO_PLACES_FILE);

function listAddresses(query, { origin = null, recentPlaces = [] } = {}) {
  return searchPlaces({ localPlaces, recentPlaces }, { query, origin, limit: 10 }).map((place) => place.address);
}

function buildRecentPlace(address) {
  return { kind: 'recent', name: address.split(',')[0], address, area: 'Sliema', ...MALTA };
}

const FIRST_RESULT_CASES = [
  ['a lowercase IATA code', 'mla', 'Malta International Airport (MLA), Malta'],
  ['an uppercase name without diacritics', 'MELLIEHA', 'Mellieħa, Malta'],
  ['Turkish dotted and dotless letters', 'İSTANBUL HAVALİMANI', 'Istanbul Airport (IST), Türkiye'],
  ['an alias', 'Muenchen', 'Munich, Germany'],
  ['a missing letter', 'birkirkra', 'Birkirkara, Malta'],
  ['an extra letter', 'birkirkarra', 'Birkirkara, Malta'],
  ['two swapped letters', 'birkikrara', 'Birkirkara, Malta'],
  ['a wrong first letter', 'virkirkara', 'Birkirkara, Malta'],
  ['words in another order', 'airport gatwick', 'London Gatwick Airport (LGW), United Kingdom'],
  ["an airport's named terminal", 'Gatwick South Terminal', 'London Gatwick Airport (LGW), United Kingdom'],
  ["a terminal's meeting point", 'gatwick terminal car park', 'London Gatwick Airport (LGW), United Kingdom'],
  ['a name with its country', 'rabat malta', 'Rabat, Malta'],
  ["an airport's neighbouring city", 'bergamo airport', 'Il Caravaggio International Airport (BGY), Italy'],
  ['the start of a local place', 'marina cou', "Marina Court Hotel, Vjal Portomaso, St Julian's"],
  [
    "another name of a local place's town",
    'marina court san giljan',
    "Marina Court Hotel, Vjal Portomaso, St Julian's",
  ],
  ["a local place's neighbouring town", 'marina court sliema', "Marina Court Hotel, Vjal Portomaso, St Julian's"],
  ["a local place's country", 'marina court malta', "Marina Court Hotel, Vjal Portomaso, St Julian's"],
  ['a street with a house number', '12 triq il-marina', 'Triq il-Marina, Pietà'],
  [
    'a pasted address',
    'Silent City Palazzo, Main Gate Square, MDN 1010',
    'Silent City Palazzo, Triq Villegaignon, Mdina',
  ],
];

for (const [description, query, expectedAddress] of FIRST_RESULT_CASES) {
  test(`finds a place by ${description}`, () => {
    assert.equal(listAddresses(query)[0], expectedAddress);
  });
}

test('ranks the larger of two namesakes first without an origin', () => {
  const addresses = listAddresses('rabat').filter((address) => address.startsWith('Rabat,'));

  assert.deepEqual(addresses.slice(0, 2), ['Rabat, Morocco', 'Rabat, Malta']);
});

test('ranks a nearby town above a larger namesake', () => {
  assert.equal(listAddresses('rabat', { origin: MALTA })[0], 'Rabat, Malta');
});

test('finds nothing for two typos', () => {
  assert.deepEqual(listAddresses('birkirkra maltq'), []);
});

test('finds nothing for a local place with a distant town', () => {
  assert.deepEqual(listAddresses('marina court mellieha'), []);
});

test('finds nothing for punctuation alone', () => {
  assert.deepEqual(listAddresses('%_(*"\\'), []);
});

test('ranks a recent address above an exact IATA code', () => {
  const recentPlaces = [buildRecentPlace('MLA car park, Luqa')];

  assert.equal(listAddresses('MLA', { recentPlaces })[0], 'MLA car park, Luqa');
});

test('lists an address once if it is both recent and public', () => {
  const addresses = listAddresses('sliema', { recentPlaces: [buildRecentPlace('Sliema, Malta')] });

  assert.equal(addresses.filter((address) => address === 'Sliema, Malta').length, 1);
});

test('omits a recent address that is one letter away from a correctly spelled town', () => {
  const addresses = listAddresses('rome', { recentPlaces: [buildRecentPlace('Rose Villa, Sliema')] });

  assert.ok(!addresses.includes('Rose Villa, Sliema'));
});

test('finds a recent address in another script', () => {
  const recentPlaces = [buildRecentPlace('Ξενοδοχείο Αθηνά, Sliema')];

  assert.deepEqual(listAddresses('ξενοδοχειο', { recentPlaces }), ['Ξενοδοχείο Αθηνά, Sliema']);
});
