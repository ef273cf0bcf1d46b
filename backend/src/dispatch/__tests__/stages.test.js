import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMinutes, MINUTES_PER_DAY } from '@kerbline/domain';
import { AIRPORT } from '../../__tests__/support/jobBuilders.js';
import {
  createTransfer,
  fetchJob,
  fetchNotifications,
  reportStage,
  sendEvent,
  uploadPhoto,
} from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

test('records every stage of a completed job in order', async () => {
  const { job, poster } = await createTransfer(context, 'completed');

  const { events } = await fetchJob(context, poster, job);

  assert.deepEqual(
    events.map(({ type }) => type),
    ['posted', 'taken', 'arriving', 'en_route', 'picked_up', 'dropped_off'],
  );
});

test('rejects a skipped stage', async () => {
  const { job, driver } = await createTransfer(context, 'taken');

  assertError(await sendEvent(context, driver, job, { type: 'picked_up' }), 409, 'invalid_transition');
});

test('rejects a confirmation more than 24 hours ahead, whatever the device time', async () => {
  const pickupAt = addMinutes(START_TIME, MINUTES_PER_DAY + 1);
  const { job, driver } = await createTransfer(context, 'taken', { pickupAt });

  assertError(await sendEvent(context, driver, job, { type: 'arriving', at: pickupAt }), 409, 'confirm_too_early');
});

test('keeps the device time of a queued event and adds the time of receipt', async () => {
  const { job, driver } = await createTransfer(context, 'en_route');
  context.clock.advanceMinutes(20);

  const { body } = await sendEvent(context, driver, job, { type: 'picked_up', at: START_TIME });

  assert.partialDeepStrictEqual(body.events.at(-1), { at: START_TIME, receivedAt: context.clock.now().toISOString() });
});

test('applies an event once when its id is repeated', async () => {
  const { job, driver } = await createTransfer(context, 'arriving');
  const event = { id: randomUUID(), type: 'en_route' };

  const responses = await Promise.all([event, event].map((fields) => sendEvent(context, driver, job, fields)));

  assert.deepEqual(
    responses.map(({ body }) => body.version),
    [job.version + 1, job.version + 1],
  );
});

test("rejects the id of another job's event", async () => {
  const { job: otherJob } = await createTransfer(context, 'taken');
  const { job, driver } = await createTransfer(context, 'taken');

  assertError(
    await sendEvent(context, driver, job, { id: otherJob.events[0].id, type: 'arriving' }),
    409,
    'id_conflict',
  );
});

for (const type of ['dropped_off', 'problem']) {
  test(`requires a photo that names the ${type} event`, async () => {
    const { job, driver } = await createTransfer(context, 'picked_up');
    await uploadPhoto(context, driver, job, { eventId: randomUUID() });

    assertError(await sendEvent(context, driver, job, { type }), 409, 'evidence_required');
  });
}

const PICKUP_LOCATION_CASES = [
  { position: { lat: AIRPORT.lat + 0.004 }, expected: { hasLocationMismatch: false, distanceMeters: 445 } },
  { position: { lat: AIRPORT.lat + 0.005 }, expected: { hasLocationMismatch: true, distanceMeters: 556 } },
  { position: { lat: null, lng: null }, expected: { hasLocationMismatch: true, distanceMeters: null } },
];

for (const { position, expected } of PICKUP_LOCATION_CASES) {
  test(`accepts a pickup and records ${JSON.stringify(expected)}`, async () => {
    const { job, driver } = await createTransfer(context, 'en_route');

    const { body } = await sendEvent(context, driver, job, { type: 'picked_up', ...position });

    assert.partialDeepStrictEqual(body.events.at(-1), { type: 'picked_up', ...expected });
  });
}

test('notifies the poster of a problem with its reason code', async () => {
  const { job, driver, poster } = await createTransfer(context, 'en_route');

  await reportStage(context, driver, job, { type: 'problem', reasonCode: 'road_incident' });

  const [{ details }] = await fetchNotifications(context, poster, 'problem');
  assert.equal(details.reasonCode, 'road_incident');
});

test('resumes a job in the status that the problem interrupted', async () => {
  const { job, driver } = await createTransfer(context, 'picked_up');
  await reportStage(context, driver, job, { type: 'problem' });

  const { body } = await sendEvent(context, driver, job, { type: 'resumed' });

  assert.equal(body.status, 'picked_up');
});

test('records the time waited with a no-show', async () => {
  const { job, driver } = await createTransfer(context, 'en_route');
  await sendEvent(context, driver, job, { type: 'at_pickup' });
  context.clock.advanceMinutes(47);

  const { body } = await reportStage(context, driver, job, { type: 'problem', reasonCode: 'passenger_no_show' });

  assert.equal(body.events.at(-1).waitedMinutes, 47);
});
