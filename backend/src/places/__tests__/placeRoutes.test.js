import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { registerAgency } from '../../__tests__/support/accountBuilders.js';
import { PORTOMASO } from '../../__tests__/support/jobBuilders.js';
import { fetchResource, postJob } from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const PRIVATE_ADDRESS = 'Villa Zefira, Sliema';

const context = createTestContext({
  placesFile: fileURLToPath(new URL('../../../../dev/seed/maltaPlaces.geojson', import.meta.url)),
});

async function listPlaces(user, query) {
  return (await fetchResource(context, user, '/places', query)).items;
}

async function fetchNearestPlace(point) {
  return fetchResource(context, await registerAgency(context), '/places/nearest', point);
}

test('returns a place with its address, area and time zone', async () => {
  const [place] = await listPlaces(await registerAgency(context), { query: 'MLA' });

  assert.deepEqual(place, {
    name: 'Malta International Airport (MLA)',
    address: 'Malta International Airport (MLA), Malta',
    area: 'Malta Airport',
    kind: 'airport',
    lat: 35.849776,
    lng: 14.495401,
    tz: 'Europe/Malta',
  });
});

test('ranks by proximity to lat and lng', async () => {
  const [place] = await listPlaces(await registerAgency(context), { query: 'rabat', ...PORTOMASO });

  assert.equal(place.address, 'Rabat, Malta');
});

test("lists the poster's distinct addresses, newest first, for an empty query", async () => {
  const agency = await registerAgency(context);
  await postJob(context, agency, { pickupAddress: 'First pickup', dropoffAddress: 'Hotel' });
  context.clock.advanceMinutes(1);
  await postJob(context, agency, { pickupAddress: 'Second pickup', dropoffAddress: 'Hotel' });

  const places = await listPlaces(agency, { query: '' });

  assert.deepEqual(
    places.map(({ address }) => address),
    ['Second pickup', 'Hotel', 'First pickup'],
  );
});

test("ranks the poster's own address first", async () => {
  const agency = await registerAgency(context);
  await postJob(context, agency, { dropoffAddress: PRIVATE_ADDRESS });

  const [place] = await listPlaces(agency, { query: 'sliema' });

  assert.equal(place.address, PRIVATE_ADDRESS);
});

test("does not suggest another poster's address", async () => {
  await postJob(context, await registerAgency(context), { dropoffAddress: PRIVATE_ADDRESS });

  assert.deepEqual(await listPlaces(await registerAgency(context), { query: PRIVATE_ADDRESS }), []);
});

test('requires a session', async () => {
  const response = await context.sendRequest('GET', '/places', { query: { query: 'MLA' } });

  assert.equal(response.status, 401);
});

const INVALID_QUERIES = [
  ['a latitude without a longitude', { lat: '35.9' }, { lng: 'required' }],
  ['a latitude out of range', { lat: '91', lng: '14' }, { lat: 'invalid' }],
  ['a query over 255 characters', { query: 'a'.repeat(256) }, { query: 'address_too_long' }],
];

for (const [description, query, expectedErrors] of INVALID_QUERIES) {
  test(`rejects ${description}`, async () => {
    const response = await context.sendRequest('GET', '/places', { user: await registerAgency(context), query });

    assert.deepEqual(response.body.fieldErrors, expectedErrors);
  });
}

test('names a point after the local place beside it', async () => {
  assert.equal((await fetchNearestPlace(PORTOMASO)).name, 'Marina Court Hotel');
});

test('names a point without a local place after the nearest town', async () => {
  assert.equal((await fetchNearestPlace({ lat: 35.91, lng: 14.425 })).name, 'Mosta');
});

test('gives the time zone of the point, not of the nearest place', async () => {
  assert.equal((await fetchNearestPlace({ lat: 30, lng: -45 })).tz, 'Etc/GMT+3');
});
