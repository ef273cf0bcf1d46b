import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import {
  createPayment,
  createTransfer,
  fetchJob,
  payFee,
  sendEvent,
  takeJob,
} from '../../__tests__/support/jobRequests.js';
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
