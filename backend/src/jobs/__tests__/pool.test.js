import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { registerDriver } from '../../__tests__/support/accountBuilders.js';
import { AIRPORT, PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchListIds, fetchResource, postJobs } from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function fetchPoolIds(query) {
  return fetchListIds(context, await registerDriver(context), '/pool', query);
}

test('sorts the pool by pickup time', async () => {
  const [laterId, earlierId] = await postJobs(context, { pickupAt: addMinutes(PICKUP_AT, 1) }, {});

  assert.deepEqual(await fetchPoolIds(), [earlierId, laterId]);
});

test('omits a taken job from the pool', async () => {
  await createTransfer(context, 'taken');

  assert.deepEqual(await fetchPoolIds(), []);
});

test('omits a job from the pool at its pickup time', async () => {
  await postJobs(context, {});

  context.clock.setTime(PICKUP_AT);

  assert.deepEqual(await fetchPoolIds(), []);
});

test('pages through jobs with the same pickup time without gaps or repeats', async () => {
  const ids = await postJobs(context, {}, {}, {}, {});
  const driver = await registerDriver(context);

  const firstPage = await fetchResource(context, driver, '/pool', { limit: 2 });
  const secondPage = await fetchResource(context, driver, '/pool', { limit: 2, cursor: firstPage.nextCursor });

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    ids.sort(),
  );
  assert.equal(secondPage.nextCursor, null);
});

test("filters the pool by the date in the job's zone", async () => {
  const [afterMidnightId] = await postJobs(
    context,
    { pickupAt: '2027-01-12T23:00:00Z' },
    { pickupAt: '2027-01-12T22:59:00Z' },
  );

  assert.deepEqual(await fetchPoolIds({ date: '2027-01-13' }), [afterMidnightId]);
});

test('filters the pool by the distance to the pickup', async () => {
  const [nearbyId] = await postJobs(context, {}, { pickup: { lat: AIRPORT.lat, lng: 14.36 } });

  assert.deepEqual(await fetchPoolIds({ ...AIRPORT, maxDistanceKm: 10 }), [nearbyId]);
});

test('measures the distance across the antimeridian', async () => {
  const ids = await postJobs(context, { pickup: { lat: -16.8, lng: -180 } });

  assert.deepEqual(await fetchPoolIds({ lat: -16.8, lng: 179.99, maxDistanceKm: 5 }), ids);
});

const INVALID_POOL_QUERIES = [
  [{ limit: 101 }, { limit: 'invalid' }],
  [{ cursor: 'not-a-cursor' }, { cursor: 'invalid' }],
  [{ date: '2027-02-30' }, { date: 'invalid' }],
  [{ maxDistanceKm: 10, lat: 35 }, { lng: 'required' }],
];

for (const [query, expectedErrors] of INVALID_POOL_QUERIES) {
  test(`rejects the pool query ${JSON.stringify(query)}`, async () => {
    const { body } = await context.sendRequest('GET', '/pool', { user: await registerDriver(context), query });

    assert.deepEqual(body.fieldErrors, expectedErrors);
  });
}
