import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMinutes, isUrgent } from '@kerbline/domain';
import { getTimeBeforePickup, PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import {
  createTransfer,
  fetchJob,
  fetchNotifications,
  reportStage,
  sendEvent,
} from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function createReplacedTransfer() {
  const transfer = await createTransfer(context, 'arriving');
  context.clock.setTime(getTimeBeforePickup(30));
  const { body: job } = await sendEvent(context, transfer.poster, transfer.job, { type: 'released_manual' });
  return { ...transfer, job };
}

test('returns a job to the pool when its driver releases it', async () => {
  const { job, driver, poster } = await createTransfer(context, 'arriving');

  await sendEvent(context, driver, job, { type: 'released_manual' });

  const expectedFields = { status: 'open', driverId: null, takenAt: null, arrivalConfirmedAt: null, releaseCount: 1 };
  assert.partialDeepStrictEqual(await fetchJob(context, poster, job), expectedFields);
});

test('requires a reason for a release', async () => {
  const { job, driver } = await createTransfer(context, 'taken');

  const { body } = await sendEvent(context, driver, job, { type: 'released_manual', reason: ' ' });

  assert.deepEqual(body.fieldErrors, { reason: 'required' });
});

test('acknowledges a repeated release', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  const event = { id: randomUUID(), type: 'released_manual' };
  await sendEvent(context, driver, job, event);

  const { body } = await sendEvent(context, driver, job, event);

  assert.equal(body.releaseCount, 1);
});

test("rejects a stage after the driver's own release", async () => {
  const { job, driver } = await createTransfer(context, 'arriving');
  await sendEvent(context, driver, job, { type: 'released_manual' });

  assertError(await sendEvent(context, driver, job, { type: 'en_route' }), 409, 'job_released');
});

test('tells the driver of a cancellation and of the refund', async () => {
  const { job, driver, poster } = await createTransfer(context, 'en_route');

  await sendEvent(context, poster, job, { type: 'cancelled' });

  const [{ details }] = await fetchNotifications(context, driver, 'cancelled');
  assert.partialDeepStrictEqual(details, { audience: 'driver', feeOutcome: 'refunded', fee: 1500 });
});

test('rejects a cancellation after the pickup', async () => {
  const { job, poster } = await createTransfer(context, 'picked_up');

  assertError(await sendEvent(context, poster, job, { type: 'cancelled' }), 409, 'invalid_transition');
});

test('stores a stage and its photo as late after a cancellation', async () => {
  const { job, driver, poster } = await createTransfer(context, 'en_route');
  await sendEvent(context, poster, job, { type: 'cancelled' });

  await reportStage(context, driver, job, { type: 'dropped_off' });

  const expectedFields = {
    status: 'cancelled',
    events: [{ type: 'dropped_off', isLate: true }],
    evidence: [{ isLate: true }],
  };
  assert.partialDeepStrictEqual(await fetchJob(context, poster, job), expectedFields);
});

test('makes a job urgent when the poster replaces its driver', async () => {
  const { job } = await createReplacedTransfer();

  assert.equal(isUrgent(job), true);
});

test('does not let the poster replace a driver who is not at risk', async () => {
  const { job, poster } = await createTransfer(context, 'arriving');
  context.clock.setTime(getTimeBeforePickup(31));

  assertError(await sendEvent(context, poster, job, { type: 'released_manual' }), 409, 'invalid_transition');
});

test("stores a replaced driver's stage as late and leaves the job open", async () => {
  const { job, driver } = await createReplacedTransfer();

  const { body } = await sendEvent(context, driver, job, { type: 'en_route' });

  assert.deepEqual([body.status, body.version, body.events.at(-1).isLate], ['open', job.version, true]);
});

test("rejects a replaced driver's confirmation", async () => {
  const { job, driver } = await createReplacedTransfer();

  assertError(await sendEvent(context, driver, job, { type: 'arriving' }), 409, 'job_released');
});

test('moves the pickup time for a delay and keeps the confirmation', async () => {
  const { job, poster } = await createTransfer(context, 'arriving');
  const pickupAt = addMinutes(PICKUP_AT, 45).toISOString();

  const { body } = await sendEvent(context, poster, job, { type: 'delayed', pickupAt });

  assert.partialDeepStrictEqual(body, { status: 'arriving', pickupAt, arrivalConfirmedAt: job.arrivalConfirmedAt });
});

test('rejects a delay to an earlier time', async () => {
  const { job, poster } = await createTransfer(context, 'arriving');

  const { body } = await sendEvent(context, poster, job, { type: 'delayed', pickupAt: getTimeBeforePickup(1) });

  assert.deepEqual(body.fieldErrors, { pickupAt: 'pickup_not_later' });
});

test('warns the driver of an overlap that a delay causes', async () => {
  const { job, driver, poster } = await createTransfer(context, 'arriving');
  await createTransfer(context, 'taken', { driver, poster, pickupAt: addMinutes(PICKUP_AT, 120) });

  await sendEvent(context, poster, job, { type: 'delayed', pickupAt: addMinutes(PICKUP_AT, 45) });

  const [{ details }] = await fetchNotifications(context, driver, 'changed');
  assert.partialDeepStrictEqual(details, { cause: 'delayed', hasOverlap: true });
});
