import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  ACCEPTED_CARD_NUMBER,
  createFakeFeeGateway,
  DECLINED_CARD_NUMBER,
} from '../../../../dev/fakes/gateways/fakeFeeGateway.js';
import { startHttpStub } from '../../__tests__/support/loopbackServers.js';
import { buildWebhookRequest, startStripeStub, STRIPE_KEYS } from '../../__tests__/support/stripeStub.js';
import { createStripeFeeGateway } from '../stripeFeeGateway.js';

const CHARGE = { paymentId: 'payment-1', amount: 1500, currency: 'EUR', customerId: 'cus_1' };

function createFakeFixture() {
  const gateway = createFakeFeeGateway();
  return { gateway, submitCard: gateway.submitCard, countRefunds: () => gateway.refunds.length };
}

async function createStripeFixture(t) {
  const stub = await startStripeStub(t);
  const gateway = createStripeFeeGateway({ ...STRIPE_KEYS, apiUrl: stub.url });
  return { gateway, stub, submitCard: stub.submitCard, countRefunds: () => stub.state.refunds.size };
}

/** Adds `intentId` to `fixture`. With `cardNumber`, that card has been submitted. */
async function addIntent(fixture, cardNumber) {
  const { providerIntentId } = await fixture.gateway.createIntent('job-1', 'driver-1', CHARGE);
  if (cardNumber) {
    fixture.submitCard(providerIntentId, cardNumber);
  }
  return { ...fixture, intentId: providerIntentId };
}

for (const [name, createFixture] of Object.entries({ fake: createFakeFixture, Stripe: createStripeFixture })) {
  describe(`FeeGateway contract: ${name}`, () => {
    test('returns the same intent for the same payment', async (t) => {
      const { gateway, intentId } = await addIntent(await createFixture(t));

      const intent = await gateway.createIntent('job-1', 'driver-1', CHARGE);

      assert.equal(intent.providerIntentId, intentId);
    });

    const cardsByStatus = { incomplete: null, declined: DECLINED_CARD_NUMBER, charged: ACCEPTED_CARD_NUMBER };
    for (const [status, cardNumber] of Object.entries(cardsByStatus)) {
      test(`reports an intent as ${status}`, async (t) => {
        const { gateway, intentId } = await addIntent(await createFixture(t), cardNumber);

        assert.deepEqual(await gateway.confirm(intentId), { status, amount: 1500, currency: 'EUR' });
      });
    }

    test('cancels an unpaid intent idempotently', async (t) => {
      const { gateway, intentId } = await addIntent(await createFixture(t), DECLINED_CARD_NUMBER);

      await gateway.cancelIntent(intentId);
      await gateway.cancelIntent(intentId);

      assert.equal((await gateway.confirm(intentId)).status, 'cancelled');
    });

    test('refuses to cancel a charged intent', async (t) => {
      const { gateway, intentId } = await addIntent(await createFixture(t), ACCEPTED_CARD_NUMBER);

      await assert.rejects(gateway.cancelIntent(intentId));
    });

    test('refunds a charge once for concurrent and repeated calls', async (t) => {
      const { gateway, intentId, countRefunds } = await addIntent(await createFixture(t), ACCEPTED_CARD_NUMBER);

      await Promise.all([gateway.refundIntent(intentId), gateway.refundIntent(intentId)]);
      const result = await gateway.refundIntent(intentId);

      assert.deepEqual([result, countRefunds()], [{ isComplete: true }, 1]);
    });

    test('refuses to refund an unpaid intent', async (t) => {
      const { gateway, intentId } = await addIntent(await createFixture(t));

      await assert.rejects(gateway.refundIntent(intentId));
    });
  });
}

describe('Stripe', () => {
  async function createPendingRefund(t) {
    const fixture = await addIntent(await createStripeFixture(t), ACCEPTED_CARD_NUMBER);
    fixture.stub.state.initialRefundStatus = 'pending';
    await fixture.gateway.refundIntent(fixture.intentId);
    return fixture;
  }

  test("reuses a driver's customer", async (t) => {
    const { gateway, stub } = await createStripeFixture(t);

    await gateway.createIntent('job-1', 'driver-1', CHARGE);

    assert.equal(stub.state.customers.size, 0);
  });

  test('returns what the card sheet needs for saved cards', async (t) => {
    const { gateway } = await createStripeFixture(t);

    const intent = await gateway.createIntent('job-1', 'driver-1', CHARGE);

    const expectedFields = {
      publishableKey: 'pk_test_stub',
      customerId: 'cus_1',
      customerSessionClientSecret: 'cuss_secret_cus_1',
    };
    assert.partialDeepStrictEqual(intent, expectedFields);
  });

  test('reports a pending refund as incomplete without creating another', async (t) => {
    const { gateway, intentId, countRefunds } = await createPendingRefund(t);

    assert.deepEqual([await gateway.refundIntent(intentId), countRefunds()], [{ isComplete: false }, 1]);
  });

  test('creates another refund after one has failed', async (t) => {
    const { gateway, stub, intentId, countRefunds } = await createPendingRefund(t);
    stub.state.refunds.forEach((refund) => Object.assign(refund, { status: 'failed' }));

    await gateway.refundIntent(intentId);

    assert.equal(countRefunds(), 2);
  });

  test('accepts a refund that the operator made in the dashboard', async (t) => {
    const { gateway, stub, intentId } = await addIntent(await createStripeFixture(t), ACCEPTED_CARD_NUMBER);
    stub.createRefund({ payment_intent: intentId });

    assert.deepEqual(await gateway.refundIntent(intentId), { isComplete: true });
  });

  test('deletes a customer idempotently', async (t) => {
    const { gateway, stub } = await createStripeFixture(t);
    const customerId = await gateway.findOrCreateCustomer('driver-1', null);

    await gateway.deleteCustomer(customerId);
    await gateway.deleteCustomer(customerId);

    assert.equal(stub.state.customers.size, 0);
  });

  test('rejects when the API does not respond', async (t) => {
    const { url } = await startHttpStub(t, () => undefined);
    const gateway = createStripeFeeGateway({ ...STRIPE_KEYS, apiUrl: url, timeoutMs: 20 });

    await assert.rejects(gateway.confirm('pi_1'), /timeout/);
  });

  const WEBHOOK_CASES = [
    ['payment_intent.succeeded', { id: 'pi_1' }, { type: 'charged', providerIntentId: 'pi_1' }],
    ['refund.failed', { id: 're_1', payment_intent: 'pi_1' }, { type: 'refund_failed', providerIntentId: 'pi_1' }],
    ['customer.created', { id: 'cus_1' }, null],
  ];

  for (const [type, object, expectedEvent] of WEBHOOK_CASES) {
    test(`parses the webhook ${type}`, async (t) => {
      const { gateway } = await createStripeFixture(t);
      const { body, headers } = buildWebhookRequest(type, object);

      assert.deepEqual(gateway.parseWebhook(Buffer.from(body), headers), expectedEvent);
    });
  }

  test('rejects a webhook that is signed with another secret', async (t) => {
    const { gateway } = await createStripeFixture(t);
    const { body, headers } = buildWebhookRequest('payment_intent.succeeded', { id: 'pi_1' }, 'whsec_other');

    assert.throws(() => gateway.parseWebhook(Buffer.from(body), headers), {
      statusCode: 400,
      code: 'invalid_signature',
    });
  });
});
