import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMinutes, MINUTES_PER_DAY } from '@kerbline/domain';
import { registerAgency, registerDriver } from '../../__tests__/support/accountBuilders.js';
import { createTransfer, postJob } from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext, listRows, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function postAsAgency(overrides) {
  return postJob(context, await registerAgency(context), overrides);
}

test('creates an open job with a posted event', async () => {
  const { status, body } = await postAsAgency();

  assert.deepEqual([status, body.status, body.events.map(({ type }) => type)], [201, 'open', ['posted']]);
});

test('lets a driver post a job', async () => {
  const driver = await registerDriver(context);

  const { body } = await postJob(context, driver);

  assert.equal(body.posterId, driver.id);
});

test('derives the time zone from the pickup coordinates', async () => {
  const { body } = await postAsAgency({ pickup: { lat: 36.8987, lng: 30.8005 } });

  assert.equal(body.tz, 'Europe/Istanbul');
});

test('derives a missing area from the coordinates', async () => {
  const { body } = await postAsAgency({ dropoffArea: undefined, dropoffLat: 35.8419, dropoffLng: 14.5431 });

  assert.equal(body.dropoffArea, 'Marsaxlokk');
});

test('estimates the distance without a routing gateway', async () => {
  const { body } = await postAsAgency();

  assert.deepEqual([body.distanceKm, body.isDistanceApproximate, body.routePolyline], [10.5, true, null]);
});

test('stores the route of the routing gateway', async () => {
  const route = { distanceKm: 11.2, durationMinutes: 12, routePolyline: 'encoded-shape' };
  context.gateways.routing = { findRoute: async () => route };

  const { body } = await postAsAgency();

  assert.partialDeepStrictEqual(body, { ...route, isDistanceApproximate: false });
});

test('keeps text in any script unchanged', async () => {
  const texts = { passengerName: "李 O'Brien 🧳", notes: '"; <b>مرحبا</b> 100% ?' };

  const { body } = await postAsAgency(texts);

  assert.partialDeepStrictEqual(body, texts);
});

test('creates one job for concurrent requests with the same id', async () => {
  const poster = await registerAgency(context);
  const id = randomUUID();

  const responses = await Promise.all([postJob(context, poster, { id }), postJob(context, poster, { id })]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
});

test('accepts a repeated id after the posting deadline', async () => {
  const { job, poster } = await createTransfer(context, 'open');
  context.clock.advanceMinutes(90);

  const response = await postJob(context, poster, { id: job.id });

  assert.equal(response.status, 200);
});

test("rejects the id of another poster's job", async () => {
  const { job } = await createTransfer(context, 'open');

  assertError(await postAsAgency({ id: job.id }), 409, 'id_conflict');
});

const INVALID_FIELDS = [
  ['pickupAt', addMinutes(START_TIME, 119), 'pickup_too_soon'],
  ['pickupAt', addMinutes(START_TIME, 366 * MINUTES_PER_DAY + 1), 'pickup_too_far'],
  ['fee', 9000, 'fee_not_below_earnings'],
  ['fee', 49, 'fee_below_minimum'],
  ['earnings', 100_000_001, 'amount_too_large'],
  ['passengers', 21, 'invalid'],
  ['passengerName', '  ', 'required'],
  ['pickupAddress', 'x'.repeat(256), 'address_too_long'],
  ['offeredDriverId', randomUUID(), 'not_in_fleet'],
];

for (const [field, value, expectedCode] of INVALID_FIELDS) {
  test(`rejects ${field} with ${expectedCode} and stores nothing`, async () => {
    const { body } = await postAsAgency({ [field]: value });

    assert.deepEqual(body.fieldErrors, { [field]: expectedCode });
    assert.deepEqual(await listRows(context, 'jobs'), []);
  });
}
