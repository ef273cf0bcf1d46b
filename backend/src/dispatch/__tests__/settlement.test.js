import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, MINUTES_PER_DAY } from '@kerbline/domain';
import {
  createPayment,
  createTransfer,
  editJob,
  fetchJob,
  getSuccessBody,
  getTimeBeforePickup,
  payFee,
  PICKUP_AT,
  reportStage,
  sendEvent,
  takeJob,
} from '../../__tests__/support/jobBuilders.js';
import {
  assertError,
  createTestContext,
  listRows,
  rejectNextCall,
  START_TIME,
} from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function listPaymentStates() {
  return (await listRows(context, 'feePayments')).map(({ state }) => state);
}

function runMonitorAfter(minutes) {
  return context.runMonitorAt(addMinutes(START_TIME, minutes));
}

test('assigns the job for a charge that the app has not confirmed after 5 minutes', async () => {
  const { job, driver } = await createTransfer(context, 'open');
  await payFee(context, driver, job);

  await runMonitorAfter(5);

  assert.equal((await fetchJob(context, driver, job)).driverId, driver.id);
});

test('does not assign a job with a zero fee that the app never confirmed', async () => {
  const { job, driver } = await createTransfer(context, 'open', { fee: 0 });
  await createPayment(context, driver, job);

  await runMonitorAfter(30);

  assert.deepEqual(await listPaymentStates(), ['failed']);
});

test('cancels an intent that is unpaid after 30 minutes', async () => {
  const { job, driver } = await createTransfer(context, 'open');
  const { body: payment } = await createPayment(context, driver, job);

  await runMonitorAfter(30);

  const intent = await context.gateways.fee.confirm(payment.providerIntentId);
  assert.deepEqual([intent.status, await listPaymentStates()], ['cancelled', ['failed']]);
});

test('keeps a payment pending while its intent cannot be cancelled', async (t) => {
  const { job, driver } = await createTransfer(context, 'open');
  await createPayment(context, driver, job);
  rejectNextCall(t, context.gateways.fee, 'cancelIntent');

  await runMonitorAfter(30);

  assert.deepEqual(await listPaymentStates(), ['pending']);
});

test('reports a gateway timeout as unknown and keeps the payment pending', async (t) => {
  const { job, driver } = await createTransfer(context, 'open');
  rejectNextCall(t, context.gateways.fee, 'confirm');

  assertError(await takeJob(context, driver, job), 503, 'payment_gateway_unavailable');
  assert.deepEqual(await listPaymentStates(), ['pending']);
});

test('continues with the same payment after the creation of its intent failed', async (t) => {
  const { job, driver } = await createTransfer(context, 'open');
  rejectNextCall(t, context.gateways.fee, 'createIntent');
  await createPayment(context, driver, job);

  await takeJob(context, driver, job);

  assert.deepEqual(await listPaymentStates(), ['succeeded']);
});

test('retries a failed refund at the next monitor run', async (t) => {
  const { job, poster } = await createTransfer(context, 'taken');
  rejectNextCall(t, context.gateways.fee, 'refundIntent');
  await sendEvent(context, poster, job, { type: 'cancelled' });
  const statesBeforeRetry = await listPaymentStates();

  await runMonitorAfter(1);

  assert.deepEqual([statesBeforeRetry, await listPaymentStates()], [['refund_pending'], ['refunded']]);
});

const reportProblem =
  (reasonCode) =>
  ({ driver, job }) =>
    reportStage(context, driver, job, { type: 'problem', reasonCode });
const DRIVER_RELEASE = { actor: 'driver', type: 'released_manual' };
const REPLACEMENT = { actor: 'poster', type: 'released_manual' };
const CANCELLATION = { actor: 'poster', type: 'cancelled' };

const FEE_OUTCOME_CASES = {
  'the driver releases 24 hours ahead': {
    ...DRIVER_RELEASE,
    pickupAt: addMinutes(START_TIME, MINUTES_PER_DAY),
    expected: 'refunded',
  },
  'the driver releases 3 hours ahead': { ...DRIVER_RELEASE, expected: 'forfeited' },
  'the driver releases after an address change': {
    ...DRIVER_RELEASE,
    arrange: ({ poster, job }) => editJob(context, poster, job, { pickupAddress: 'Departures, Luqa' }),
    expected: 'refunded',
  },
  'the driver releases after a change of the notes': {
    ...DRIVER_RELEASE,
    arrange: ({ poster, job }) => editJob(context, poster, job, { notes: 'Child seat' }),
    expected: 'forfeited',
  },
  'the driver releases after a delay': {
    ...DRIVER_RELEASE,
    status: 'arriving',
    arrange: ({ poster, job }) =>
      sendEvent(context, poster, job, { type: 'delayed', pickupAt: addMinutes(PICKUP_AT, 45) }),
    expected: 'refunded',
  },
  'the poster cancels': { ...CANCELLATION, expected: 'refunded' },
  'the poster cancels after a no-show': {
    ...CANCELLATION,
    arrange: reportProblem('passenger_no_show'),
    expected: 'refunded',
  },
  'the poster cancels because the driver never left': {
    ...CANCELLATION,
    status: 'arriving',
    arrange: () => context.clock.setTime(PICKUP_AT),
    expected: 'forfeited',
  },
  'the poster replaces an at-risk driver': {
    ...REPLACEMENT,
    status: 'arriving',
    arrange: () => context.clock.setTime(getTimeBeforePickup(30)),
    expected: 'refunded',
  },
  'the poster replaces a driver with a vehicle problem': {
    ...REPLACEMENT,
    arrange: reportProblem('vehicle_problem'),
    expected: 'forfeited',
  },
};

for (const [description, testCase] of Object.entries(FEE_OUTCOME_CASES)) {
  const { actor, type, status = 'taken', pickupAt = PICKUP_AT, arrange, expected } = testCase;

  test(`the fee is ${expected} when ${description}`, async () => {
    const transfer = await createTransfer(context, status, { pickupAt });
    await arrange?.(transfer);

    getSuccessBody(await sendEvent(context, transfer[actor], transfer.job, { type }));

    const { assignment } = await fetchJob(context, transfer.driver, transfer.job);
    assert.equal(assignment.feeOutcome, expected);
    assert.equal(context.gateways.fee.refunds.length, expected === 'refunded' ? 1 : 0);
  });
}
