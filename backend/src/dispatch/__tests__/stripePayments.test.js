import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import {
  createPayment,
  createTransfer,
  fetchJob,
  payFee,
  PICKUP_AT,
  sendEvent,
} from '../../__tests__/support/jobBuilders.js';
import { buildWebhookRequest, startStripeStub, STRIPE_KEYS } from '../../__tests__/support/stripeStub.js';
import { assertError, createTestContext, START_TIME, startInstance } from '../../__tests__/support/testContext.js';
import { createStripeFeeGateway } from '../../gateways/stripeFeeGateway.js';

const context = createTestContext();

async function startStripeInstance(t) {
  const stripe = await startStripeStub(t);
  const fee = { ...createStripeFeeGateway({ ...STRIPE_KEYS, apiUrl: stripe.url }), submitCard: stripe.submitCard };
  const instance = await startInstance({ ...context, gatewayOverrides: { fee } });
  t.after(() => instance.app.close());
  const sendWebhook = (...webhook) => instance.sendRequest('POST', '/webhooks/stripe', buildWebhookRequest(...webhook));
  return { instance, stripe, sendWebhook };
}

test('assigns the job once for a repeated webhook', async (t) => {
  const { instance, sendWebhook } = await startStripeInstance(t);
  const { job, driver } = await createTransfer(instance, 'open');
  const { providerIntentId } = await payFee(instance, driver, job);

  await sendWebhook('payment_intent.succeeded', { id: providerIntentId });
  await sendWebhook('payment_intent.succeeded', { id: providerIntentId });

  assert.partialDeepStrictEqual(await fetchJob(instance, driver, job), { driverId: driver.id, version: 2 });
});

test('does not assign the job for a webhook about an unpaid intent', async (t) => {
  const { instance, sendWebhook } = await startStripeInstance(t);
  const { job, driver } = await createTransfer(instance, 'open');
  const { body: payment } = await createPayment(instance, driver, job);

  await sendWebhook('payment_intent.succeeded', { id: payment.providerIntentId });

  assert.equal((await fetchJob(instance, driver, job)).status, 'open');
});

test('acknowledges a webhook about an unknown intent', async (t) => {
  const { sendWebhook } = await startStripeInstance(t);

  assert.equal((await sendWebhook('payment_intent.succeeded', { id: 'pi_unknown' })).status, 200);
});

test('rejects a webhook without a signature', async (t) => {
  const { instance } = await startStripeInstance(t);

  assertError(await instance.sendRequest('POST', '/webhooks/stripe'), 400, 'invalid_signature');
});

test('refunds again when a completed refund fails later', async (t) => {
  const { instance, stripe, sendWebhook } = await startStripeInstance(t);
  const { job, poster } = await createTransfer(instance, 'taken');
  await sendEvent(instance, poster, job, { type: 'cancelled' });
  const [refund] = stripe.state.refunds.values();
  refund.status = 'failed';

  await sendWebhook('refund.failed', refund);
  await instance.runMonitorAt(START_TIME);

  assert.deepEqual(
    [...stripe.state.refunds.values()].map(({ status }) => status),
    ['failed', 'succeeded'],
  );
});

test('requests one customer for all payments of a driver', async (t) => {
  const { instance, stripe } = await startStripeInstance(t);

  const { driver } = await createTransfer(instance, 'taken');
  await createTransfer(instance, 'taken', { driver, pickupAt: addMinutes(PICKUP_AT, 120) });

  assert.equal(stripe.requests.filter(({ url }) => url === '/v1/customers').length, 1);
});

test('deletes the customer of an anonymised driver', async (t) => {
  const { instance, stripe } = await startStripeInstance(t);
  const { driver } = await createTransfer(instance, 'completed');

  await instance.sendRequest('DELETE', '/me', { user: driver });
  await instance.runMonitorAt(START_TIME);

  assert.equal(stripe.state.customers.size, 0);
});
