import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { DECLINED_CARD_NUMBER } from '../../../../dev/fakes/gateways/fakeFeeGateway.js';
import {
  registerAccount,
  registerAgency,
  registerDriver,
  requestDeletion,
} from '../../__tests__/support/accountBuilders.js';
import { getTimeBeforePickup, PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import {
  confirmPayment,
  createPayment,
  createTransfer,
  editJob,
  fetchJob,
  payFee,
  sendEvent,
  takeJob,
} from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext, listRows } from '../../__tests__/support/testContext.js';

const context = createTestContext();

function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, operation));
}

test('assigns the job after the fee is charged', async () => {
  const { job, driver } = await createTransfer(context, 'open');

  const { body } = await takeJob(context, driver, job);

  assert.deepEqual([body.status, body.driverId], ['taken', driver.id]);
  assert.deepEqual(
    context.gateways.fee.charges.map(({ amount }) => amount),
    [1500],
  );
});

test('notifies the driver and the poster of the assignment', async () => {
  const { job, driver, poster } = await createTransfer(context, 'taken');

  const expectedMessages = [driver, poster].map(({ id }) => ({ userId: id, kind: 'assigned', jobId: job.id }));
  assert.deepEqual(context.gateways.push.sentMessages, expectedMessages);
});

test('leaves the job open when the card is declined', async () => {
  const { job, driver } = await createTransfer(context, 'open');
  const payment = await payFee(context, driver, job, DECLINED_CARD_NUMBER);

  assertError(await confirmPayment(context, driver, payment), 402, 'payment_declined');
  assert.equal((await fetchJob(context, driver, job)).status, 'open');
});

test('reuses the payment for another card after a decline', async () => {
  const { job, driver } = await createTransfer(context, 'open');
  await confirmPayment(context, driver, await payFee(context, driver, job, DECLINED_CARD_NUMBER));

  await takeJob(context, driver, job);

  assert.deepEqual(
    (await listRows(context, 'feePayments')).map(({ state }) => state),
    ['succeeded'],
  );
});

test('creates one payment for concurrent requests', async () => {
  const { job, driver } = await createTransfer(context, 'open');

  const responses = await runConcurrently(3, () => createPayment(context, driver, job));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 201]);
});

test('rejects a confirmation before the card is charged', async () => {
  const { job, driver } = await createTransfer(context, 'open');
  const { body: payment } = await createPayment(context, driver, job);

  assertError(await confirmPayment(context, driver, payment), 409, 'payment_incomplete');
});

test('assigns once for concurrent confirmations of one payment', async () => {
  const { job, driver } = await createTransfer(context, 'open');
  const payment = await payFee(context, driver, job);

  const responses = await runConcurrently(3, () => confirmPayment(context, driver, payment));

  assert.deepEqual(
    responses.map(({ body }) => body.version),
    [2, 2, 2],
  );
  assert.deepEqual(context.gateways.fee.refunds, []);
});

test('assigns a job with a zero fee without an intent', async () => {
  const { job, driver } = await createTransfer(context, 'open', { fee: 0 });
  const { body: payment } = await createPayment(context, driver, job);

  const { body } = await confirmPayment(context, driver, payment);

  assert.deepEqual([payment.providerIntentId, body.status], [null, 'taken']);
});

test('assigns one of 200 drivers who confirm at once, and refunds 199', async () => {
  const { job } = await createTransfer(context, 'open');
  const drivers = await runConcurrently(200, () => registerDriver(context));
  const payments = await Promise.all(drivers.map((driver) => payFee(context, driver, job)));

  const responses = await Promise.all(drivers.map((driver, index) => confirmPayment(context, driver, payments[index])));

  assert.equal(responses.filter(({ status }) => status === 200).length, 1);
  assert.equal(responses.filter(({ body }) => body.message === 'Job already taken').length, 199);
  assert.equal(context.gateways.fee.refunds.length, 199);
});

test('assigns one of several overlapping jobs that a driver confirms at once', async () => {
  const [poster, driver] = await Promise.all([registerAgency(context), registerDriver(context)]);
  const transfers = await runConcurrently(8, () => createTransfer(context, 'open', { poster, driver }));
  const payments = await Promise.all(transfers.map(({ job }) => payFee(context, driver, job)));

  const responses = await Promise.all(payments.map((payment) => confirmPayment(context, driver, payment)));

  assert.equal(responses.filter(({ body }) => body.code === 'schedule_overlap').length, 7);
});

const CHANGES_DURING_PAYMENT = {
  job_changed: ({ poster, job }) => editJob(context, poster, job, { earnings: 5000 }),
  job_unavailable: ({ poster, job }) => sendEvent(context, poster, job, { type: 'cancelled' }),
  pickup_too_soon: () => context.clock.setTime(getTimeBeforePickup(59)),
  deletion_requested: ({ driver }) => requestDeletion(context, driver),
};

for (const [expectedCode, applyChange] of Object.entries(CHANGES_DURING_PAYMENT)) {
  test(`refunds a charge whose confirmation fails with ${expectedCode}`, async () => {
    const transfer = await createTransfer(context, 'open');
    const payment = await payFee(context, transfer.driver, transfer.job);
    await applyChange(transfer);

    assertError(await confirmPayment(context, transfer.driver, payment), 409, expectedCode);
    assert.deepEqual(context.gateways.fee.refunds, [{ providerIntentId: payment.providerIntentId, amount: 1500 }]);
  });
}

const INELIGIBLE_DRIVERS = {
  vehicle_required: () => registerAccount(context),
  vehicle_class_mismatch: () => registerDriver(context, { vehicle: { vehicleClass: 'sedan' } }),
  insufficient_seats: () => registerDriver(context, { vehicle: { seats: 3 } }),
  schedule_overlap: async () =>
    (await createTransfer(context, 'taken', { pickupAt: addMinutes(PICKUP_AT, 90) })).driver,
};

for (const [expectedCode, createDriver] of Object.entries(INELIGIBLE_DRIVERS)) {
  test(`refuses to create a payment with ${expectedCode}`, async () => {
    const { job, driver } = await createTransfer(context, 'open', { driver: await createDriver() });

    assertError(await createPayment(context, driver, job), 409, expectedCode);
  });
}

test('does not let drivers take their own postings', async () => {
  const { job, poster } = await createTransfer(context, 'open', { poster: await registerDriver(context) });

  assertError(await createPayment(context, poster, job), 409, 'driver_is_poster');
});

test('reports a taken job as taken although it is no longer visible', async () => {
  const { job } = await createTransfer(context, 'taken');

  assertError(await createPayment(context, await registerDriver(context), job), 409, 'job_already_taken');
});

test('confirms a released job that another driver takes in its last hour', async () => {
  const { job } = await createTransfer(context, 'taken');
  const otherDriver = await registerDriver(context);
  await context.runMonitorAt(getTimeBeforePickup(59));

  const { body } = await takeJob(context, otherDriver, await fetchJob(context, otherDriver, job));

  assert.deepEqual([body.status, body.events.map(({ type }) => type)], ['arriving', ['taken', 'arriving']]);
});
