import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { registerAgency, registerDriver } from '../../__tests__/support/accountBuilders.js';
import {
  AIRPORT,
  createTransfer,
  fetchListIds,
  fetchResource,
  getSuccessBody,
  GOZO,
  PICKUP_AT,
  postJob,
} from '../../__tests__/support/jobBuilders.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

/** Posts one job for each of `overridesList`, and returns their ids. */
async function postJobs(...overridesList) {
  const poster = await registerAgency(context);
  const responses = await Promise.all(overridesList.map((overrides) => postJob(context, poster, overrides)));
  return responses.map((response) => getSuccessBody(response).id);
}

async function fetchPoolIds(query) {
  return fetchListIds(context, await registerDriver(context), '/pool', query);
}

test('sorts the pool by pickup time', async () => {
  const [laterId, earlierId] = await postJobs({ pickupAt: addMinutes(PICKUP_AT, 1) }, {});

  assert.deepEqual(await fetchPoolIds(), [earlierId, laterId]);
});

test('omits a taken job from the pool', async () => {
  await createTransfer(context, 'taken');

  assert.deepEqual(await fetchPoolIds(), []);
});

test('omits a job from the pool at its pickup time', async () => {
  await postJobs({});

  context.clock.setTime(PICKUP_AT);

  assert.deepEqual(await fetchPoolIds(), []);
});

test('pages through jobs with the same pickup time without gaps or repeats', async () => {
  const ids = await postJobs({}, {}, {}, {});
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
  const [afterMidnightId] = await postJobs({ pickupAt: '2027-01-12T23:00:00Z' }, { pickupAt: '2027-01-12T22:59:00Z' });

  assert.deepEqual(await fetchPoolIds({ date: '2027-01-13' }), [afterMidnightId]);
});

test('filters the pool by the distance to the pickup', async () => {
  const [nearbyId] = await postJobs({}, { pickup: { lat: AIRPORT.lat, lng: 14.36 } });

  assert.deepEqual(await fetchPoolIds({ ...AIRPORT, maxDistanceKm: 10 }), [nearbyId]);
});

test('measures the distance across the antimeridian', async () => {
  const ids = await postJobs({ pickup: { lat: -16.8, lng: -180 } });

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

test("filters a driver's jobs by inclusive local dates", async () => {
  const { job, driver } = await createTransfer(context, 'taken', { pickupAt: '2027-01-31T23:30:00Z' });
  await createTransfer(context, 'taken', { driver, pickupAt: '2027-02-01T23:30:00Z' });

  const ids = await fetchListIds(context, driver, '/me/jobs', { from: '2027-02-01', to: '2027-02-01' });

  assert.deepEqual(ids, [job.id]);
});

test("filters a driver's jobs by a list of statuses, in descending order", async () => {
  const { job: completedJob, driver } = await createTransfer(context, 'completed');
  const { job: confirmedJob } = await createTransfer(context, 'arriving', {
    driver,
    pickupAt: addMinutes(PICKUP_AT, 100),
  });
  await createTransfer(context, 'taken', { driver, pickupAt: addMinutes(PICKUP_AT, 200) });

  const ids = await fetchListIds(context, driver, '/me/jobs', { status: 'completed,arriving', order: 'desc' });

  assert.deepEqual(ids, [confirmedJob.id, completedJob.id]);
});

test('suggests the three earliest return jobs', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  const ids = await postJobs(...[100, 110, 120, 130].map((minutes) => ({ pickupAt: addMinutes(PICKUP_AT, minutes) })));

  assert.deepEqual(await fetchListIds(context, driver, `/jobs/${job.id}/return-jobs`), ids.slice(0, 3));
});

const UNSUITABLE_RETURN_JOBS = {
  'is more than 25 km from the drop-off': { pickup: GOZO },
  'is more than 6 hours after the drop-off': { pickupAt: addMinutes(PICKUP_AT, 380) },
  'overlaps the assigned job': { pickupAt: addMinutes(PICKUP_AT, 60) },
  'needs another vehicle class': { vehicleClass: 'sedan' },
};

for (const [description, overrides] of Object.entries(UNSUITABLE_RETURN_JOBS)) {
  test(`does not suggest a return job that ${description}`, async () => {
    const { job, driver } = await createTransfer(context, 'taken');
    await postJobs({ pickupAt: addMinutes(PICKUP_AT, 120), ...overrides });

    assert.deepEqual(await fetchListIds(context, driver, `/jobs/${job.id}/return-jobs`), []);
  });
}
