import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, editJob, fetchListIds, fetchNotifications } from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

test('stores a change as a new version with an edited event', async () => {
  const { job, poster } = await createTransfer(context, 'open');

  const { body } = await editJob(context, poster, job, { earnings: 8000 });

  assert.deepEqual([body.earnings, body.version, body.events.at(-1).type], [8000, 2, 'edited']);
});

test('keeps the version if no field differs', async () => {
  const { job, poster } = await createTransfer(context, 'open');

  const { body } = await editJob(context, poster, job, { earnings: job.earnings, pickupAt: job.pickupAt });

  assert.equal(body.version, job.version);
});

test('clears an optional field that is sent blank', async () => {
  const { job, poster } = await createTransfer(context, 'open', { notes: 'Child seat' });

  const { body } = await editJob(context, poster, job, { notes: '' });

  assert.equal(body.notes, null);
});

test('recalculates the distance and the area of a moved stop', async () => {
  const { job, poster } = await createTransfer(context, 'open');

  const { body } = await editJob(context, poster, job, { dropoffLat: 35.8419, dropoffLng: 14.5431 });

  assert.deepEqual([body.distanceKm, body.dropoffArea], [5.7, 'Marsaxlokk']);
});

test('applies only one of two concurrent edits of the same version', async () => {
  const { job, poster } = await createTransfer(context, 'open');

  const responses = await Promise.all([1, 2].map((luggage) => editJob(context, poster, job, { luggage })));

  assert.deepEqual(responses.map(({ body }) => body.code).sort(), ['job_changed', undefined]);
});

test('rejects an edit after the driver has confirmed', async () => {
  const { job, poster } = await createTransfer(context, 'arriving');

  assertError(await editJob(context, poster, job, { luggage: 1 }), 409, 'invalid_transition');
});

test('returns an overdue job to the pool when it is postponed', async () => {
  const { job, poster, driver } = await createTransfer(context, 'open');
  context.clock.setTime(PICKUP_AT);

  await editJob(context, poster, job, { pickupAt: addMinutes(PICKUP_AT, 75) });

  assert.deepEqual(await fetchListIds(context, driver, '/pool'), [job.id]);
});

test('tells the driver which fields changed', async () => {
  const { job, poster, driver } = await createTransfer(context, 'taken');

  await editJob(context, poster, job, { pickupAt: addMinutes(PICKUP_AT, 30), luggage: job.luggage, passengers: 5 });

  const [{ details }] = await fetchNotifications(context, driver, 'changed');
  assert.deepEqual([details.cause, details.changedFields], ['edited', ['pickupAt', 'passengers']]);
});

const FORBIDDEN_CHANGES = [
  ['earnings', 8999, 'earnings_reduced'],
  ['fee', 1000, 'locked_while_taken'],
  ['currency', 'GBP', 'locked_while_taken'],
  ['paymentMethod', 'cash', 'locked_while_taken'],
  ['vehicleClass', 'sedan', 'locked_while_taken'],
  ['passengers', 8, 'exceeds_driver_seats'],
];

for (const [field, value, expectedCode] of FORBIDDEN_CHANGES) {
  test(`rejects ${field} ${value} on a taken job with ${expectedCode}`, async () => {
    const { job, poster } = await createTransfer(context, 'taken');

    const { body } = await editJob(context, poster, job, { [field]: value });

    assert.deepEqual(body.fieldErrors, { [field]: expectedCode });
  });
}
