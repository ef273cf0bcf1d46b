import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { requestDeletion } from '../../__tests__/support/accountBuilders.js';
import { PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import { createPayment, createTransfer, fetchJob, payFee, sendEvent } from '../../__tests__/support/jobRequests.js';
import { createStubbedFeeGateway, sendWebhook } from '../../__tests__/support/stripeClient.js';
import { buildWebhookRequest, startStripeStub } from '../../__tests__/support/stripeStub.js';
import { assertError, createTestContext, START_TIME, startExtraInstance } from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function startStripeInstance(t) {
  const stripe = await startStripeStub(t);
  const instance = await startExtraInstance(t, context, { gatewayOverrides: { fee: createStubbedFeeGateway(stripe) } });
  return { instance, stripe };
}

/** Calls `onResult` after Stripe has handled the next call of a gateway method, before the backend has its result. */
function interceptNextResult(t, { gateways }, methodName, onResult) {
  const originalMethod = gateways.fee[methodName];
  async function interceptCall(...methodArguments) {
    const result = await originalMethod(...methodArguments);
    await onResult();
    return result;
  }
  t.mock.method(gateways.fee, methodName, interceptCall, { times: 1 });
}

function listRefundStatuses(stripe) {
  return [...stripe.state.refunds.values()].map(({ status }) => status);
}

/** Uses `inject`, because `sendRequest` would wait for a refund that is in progress. */
async function failRefund({ app }, stripe) {
  const [refund] = stripe.state.refunds.values();
  refund.status = 'failed';
  await app.inject({ method: 'POST', url: '/webhooks/stripe', ...buildWebhookRequest('refund.failed', refund) });
}

test('assigns the job once for a repeated webhook', async (t) => {
  const { instance } = await startStripeInstance(t);
  const { job, driver } = await createTransfer(instance, 'open');
  const { providerIntentId } = await payFee(instance, driver, job);

  await sendWebhook(instance, 'payment_intent.succeeded', { id: providerIntentId });
  await sendWebhook(instance, 'payment_intent.succeeded', { id: providerIntentId });

  assert.partialDeepStrictEqual(await fetchJob(instance, driver, job), { driverId: driver.id, version: 2 });
});

test('does not assign the job for a webhook about an unpaid intent', async (t) => {
  const { instance } = await startStripeInstance(t);
  const { job, driver } = await createTransfer(instance, 'open');
  const { body: payment } = await createPayment(instance, driver, job);

  await sendWebhook(instance, 'payment_intent.succeeded', { id: payment.providerIntentId });

  assert.equal((await fetchJob(instance, driver, job)).status, 'open');
});

test('acknowledges a webhook about an unknown intent', async (t) => {
  const { instance } = await startStripeInstance(t);

  assert.equal((await sendWebhook(instance, 'payment_intent.succeeded', { id: 'pi_unknown' })).status, 200);
});

test('rejects a webhook without a signature', async (t) => {
  const { instance } = await startStripeInstance(t);

  assertError(await instance.sendRequest('POST', '/webhooks/stripe'), 400, 'invalid_signature');
});

test('refunds again when a completed refund fails later', async (t) => {
  const { instance, stripe } = await startStripeInstance(t);
  const { job, poster } = await createTransfer(instance, 'taken');
  await sendEvent(instance, poster, job, { type: 'cancelled' });

  await failRefund(instance, stripe);
  await instance.runMonitorAt(START_TIME);

  assert.deepEqual(listRefundStatuses(stripe), ['failed', 'succeeded']);
});

test('refunds again when a refund fails before its success is stored', async (t) => {
  const { instance, stripe } = await startStripeInstance(t);
  const { job, poster } = await createTransfer(instance, 'taken');
  interceptNextResult(t, instance, 'refundIntent', () => failRefund(instance, stripe));

  await sendEvent(instance, poster, job, { type: 'cancelled' });
  await instance.runMonitorAt(START_TIME);

  assert.deepEqual(listRefundStatuses(stripe), ['failed', 'succeeded']);
});

test("keeps a pending payment's intent after its idempotency key has expired", async (t) => {
  const { instance, stripe } = await startStripeInstance(t);
  const { job, driver } = await createTransfer(instance, 'open');
  const payment = await payFee(instance, driver, job);
  stripe.expireIdempotencyKey(payment.id);

  const { body } = await createPayment(instance, driver, job);

  assert.equal(body.providerIntentId, payment.providerIntentId);
});

test("repeats a lost intent request unchanged after the customer's idempotency key has expired", async (t) => {
  const { instance, stripe } = await startStripeInstance(t);
  const { job, driver } = await createTransfer(instance, 'open');
  interceptNextResult(t, instance, 'createIntent', () => Promise.reject(new Error('Timed out')));
  await createPayment(instance, driver, job);
  stripe.expireIdempotencyKey(`customer-${driver.id}`);

  const { status } = await createPayment(instance, driver, job);

  assert.deepEqual([status, stripe.state.intents.size], [200, 1]);
});

test('requests one customer for all payments of a driver', async (t) => {
  const { instance, stripe } = await startStripeInstance(t);

  const { driver } = await createTransfer(instance, 'taken');
  await createTransfer(instance, 'taken', { driver, pickupAt: addMinutes(PICKUP_AT, 120) });

  assert.equal(stripe.requests.filter(({ url }) => url === '/v1/customers').length, 1);
});

for (const [description, removeCustomer] of [
  ['is unknown to Stripe', (customers, id) => customers.delete(id)],
  ['was deleted in the dashboard', (customers, id) => customers.set(id, { id, deleted: true })],
]) {
  test(`replaces a stored customer that ${description}`, async (t) => {
    const { instance, stripe } = await startStripeInstance(t);
    const { driver } = await createTransfer(instance, 'taken');
    const { job } = await createTransfer(instance, 'open', { driver, pickupAt: addMinutes(PICKUP_AT, 120) });
    const [storedCustomerId] = stripe.state.customers.keys();
    removeCustomer(stripe.state.customers, storedCustomerId);

    const { body } = await createPayment(instance, driver, job);

    assert.deepEqual(stripe.state.customers.get(body.customerId), { id: body.customerId });
  });
}

test('deletes the customer of an anonymised driver', async (t) => {
  const { instance, stripe } = await startStripeInstance(t);
  const { driver } = await createTransfer(instance, 'completed');

  await requestDeletion(instance, driver);
  await instance.runMonitorAt(START_TIME);

  assert.equal(stripe.state.customers.size, 0);
});
