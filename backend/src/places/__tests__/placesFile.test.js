import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { loadLocalPlaces } from '../localPlaces.js';
import { readPlacesFile } from '../placesFile.js';
import { splitTerms } from '../searchTerms.js';

const directory = await mkdtemp(path.join(tmpdir(), 'kerbline-places-'));
after(() => rm(directory, { recursive: true }));

function buildFeature(properties, type = 'Point', coordinates = [14.502, 35.912]) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function serializeFeatures(features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

async function writeTemporaryFile(content) {
  const filePath = path.join(directory, `${randomUUID()}.geojson`);
  await writeFile(filePath, content);
  return filePath;
}

async function readFeatures(...features) {
  return readPlacesFile(await writeTemporaryFile(serializeFeatures(features)));
}

async function searchFeatures(query, features) {
  const localPlaces = await loadLocalPlaces(await writeTemporaryFile(serializeFeatures(features)));
  return localPlaces.findMatches(splitTerms(query)).map(({ place }) => place.name);
}

test('derives the kind from OpenStreetMap tags', async () => {
  const [place] = await readFeatures(buildFeature({ name: 'Harbour View', tourism: 'guest_house' }));

  assert.equal(place.kind, 'hotel');
});

test('uses the nearest town for a feature without addr:city', async () => {
  const [place] = await readFeatures(buildFeature({ name: 'Harbour View', 'addr:city': null }));

  assert.equal(place.area, 'Sliema');
});

test('positions a street on its middle vertex', async () => {
  const line = [
    [14.5, 35.9],
    [14.501, 35.91],
    [14.52, 35.911],
  ];

  const [place] = await readFeatures(buildFeature({ name: 'Tower Road', highway: 'primary' }, 'LineString', line));

  assert.deepEqual([place.lng, place.lat], [14.501, 35.91]);
});

test('positions an area at the mean of its vertices', async () => {
  const ring = [
    [14, 35],
    [15, 35],
    [15, 36],
    [14, 35],
  ];

  const [place] = await readFeatures(buildFeature({ name: 'Harbour View' }, 'MultiPolygon', [[ring]]));

  assert.deepEqual([place.lng, place.lat], [14.5, 35.25]);
});

test('accepts a position with an altitude', async () => {
  const [place] = await readFeatures(buildFeature({ name: 'Harbour View' }, 'Point', [14.5, 35.9, 42]));

  assert.equal(place.lat, 35.9);
});

test('accepts a byte order mark', async () => {
  const filePath = await writeTemporaryFile(`\ufeff${serializeFeatures([buildFeature({ name: 'Harbour View' })])}`);

  assert.equal((await readPlacesFile(filePath)).length, 1);
});

test('finds a place by its name in another language', async () => {
  const feature = buildFeature({ name: 'Triq it-Torri', 'name:en': 'Tower Road' });

  assert.deepEqual(await searchFeatures('tower road', [feature]), ['Triq it-Torri']);
});

test('merges the segments of one street', async () => {
  const tags = { name: 'Tower Road', highway: 'primary' };
  const segments = [buildFeature(tags, 'Point', [14.5, 35.91]), buildFeature(tags, 'Point', [14.504, 35.912])];

  assert.deepEqual(await searchFeatures('tower', segments), ['Tower Road']);
});

test('names the feature whose latitude is out of range', async () => {
  const features = [buildFeature({ name: 'Harbour View' }), buildFeature({ name: 'Cliff Top' }, 'Point', [14.5, 135])];

  await assert.rejects(readFeatures(...features), /features\[1\] "Cliff Top": geometry\.coordinates\.1: .*<=90/);
});

test('gives the index of a feature without a name', async () => {
  await assert.rejects(readFeatures(buildFeature({ tourism: 'hotel' })), /features\[0\]: properties\.name/);
});

test('names PLACES_FILE when the content is not JSON', async () => {
  const filePath = await writeTemporaryFile('name,lat,lng');

  await assert.rejects(readPlacesFile(filePath), /Cannot load PLACES_FILE .* not valid JSON/);
});

test('names PLACES_FILE when the file is missing', async () => {
  await assert.rejects(readPlacesFile(path.join(directory, 'missing.geojson')), /Cannot load PLACES_FILE .*ENOENT/);
});
