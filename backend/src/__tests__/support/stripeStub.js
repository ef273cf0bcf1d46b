// The part of Stripe's API that the FeeGateway uses, modelled on the SDK's type definitions.
import { randomUUID } from 'node:crypto';
import { Stripe } from 'stripe';
import { ACCEPTED_CARD_NUMBER } from '../../../../dev/fakes/gateways/fakeFeeGateway.js';
import { startHttpStub } from './loopbackServers.js';

export const STRIPE_KEYS = { secretKey: 'sk_test_stub', publishableKey: 'pk_test_stub', webhookSecret: 'whsec_stub' };

function buildError(code, status = 400) {
  return { status, body: { error: { type: 'invalid_request_error', code, message: code } } };
}

/** Returns the `body` and `headers` of a webhook request. */
export function buildWebhookRequest(type, object, secret = STRIPE_KEYS.webhookSecret) {
  const payload = JSON.stringify({ object: 'event', type, data: { object } }, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret });
  return { body: payload, headers: { 'content-type': 'application/json', 'stripe-signature': signature } };
}

export async function startStripeStub(t) {
  const state = { customers: new Map(), intents: new Map(), refunds: new Map(), initialRefundStatus: 'succeeded' };
  const resultsByIdempotencyKey = new Map();

  function createObject(collection, prefix, fields) {
    const id = `${prefix}_${randomUUID()}`;
    collection.set(id, { id, ...fields });
    return { body: collection.get(id) };
  }

  function listRefunds(intentId) {
    return [...state.refunds.values()].filter((refund) => refund.payment_intent === intentId);
  }

  function createRefund({ payment_intent: intentId, 'metadata[source]': source }) {
    const { status, amount } = state.intents.get(intentId);
    if (status !== 'succeeded') {
      return buildError('payment_intent_unexpected_state');
    }
    if (listRefunds(intentId).some((refund) => refund.status !== 'failed')) {
      return buildError('charge_already_refunded');
    }
    const refund = { payment_intent: intentId, amount, status: state.initialRefundStatus, metadata: { source } };
    return createObject(state.refunds, 're', refund);
  }

  function cancelIntent({ id }) {
    const intent = state.intents.get(id);
    const isCancellable = intent.status === 'requires_payment_method';
    return isCancellable
      ? { body: Object.assign(intent, { status: 'canceled' }) }
      : buildError('payment_intent_unexpected_state');
  }

  const handlers = {
    'POST /v1/customers': () => createObject(state.customers, 'cus'),
    'GET /v1/customers/:id': ({ id }) =>
      state.customers.has(id) ? { body: state.customers.get(id) } : buildError('resource_missing', 404),
    'DELETE /v1/customers/:id': ({ id }) =>
      state.customers.delete(id) ? { body: { id, deleted: true } } : buildError('resource_missing', 404),
    'POST /v1/customer_sessions': ({ customer }) => ({ body: { client_secret: `cuss_secret_${customer}` } }),
    'POST /v1/payment_intents': ({ amount, currency }) =>
      createObject(state.intents, 'pi', {
        amount: Number(amount),
        currency,
        status: 'requires_payment_method',
        client_secret: 'pi_secret_stub',
      }),
    'GET /v1/payment_intents/:id': ({ id }) => ({ body: state.intents.get(id) }),
    'POST /v1/payment_intents/:id/cancel': cancelIntent,
    'GET /v1/refunds': (parameters) => ({ body: { object: 'list', data: listRefunds(parameters.payment_intent) } }),
    'POST /v1/refunds': createRefund,
  };

  const server = await startHttpStub(t, ({ method, url, headers, text }) => {
    const [path, query] = url.split('?');
    const [, , , id] = path.split('/');
    const parameters = Object.fromEntries(new URLSearchParams(query ?? text));
    const idempotencyKey = headers['idempotency-key'] ?? randomUUID();
    if (!resultsByIdempotencyKey.has(idempotencyKey)) {
      const response = handlers[`${method} ${id ? path.replace(id, ':id') : path}`]({ ...parameters, id });
      resultsByIdempotencyKey.set(idempotencyKey, { text, response: structuredClone(response) });
    }
    const result = resultsByIdempotencyKey.get(idempotencyKey);
    return result.text === text ? result.response : buildError('idempotency_error');
  });

  function submitCard(intentId, cardNumber) {
    const outcome =
      cardNumber === ACCEPTED_CARD_NUMBER
        ? { status: 'succeeded', last_payment_error: null }
        : { last_payment_error: { code: 'card_declined' } };
    const intent = state.intents.get(intentId);
    if (intent.status === 'requires_payment_method') {
      Object.assign(intent, outcome);
    }
  }

  return {
    ...server,
    state,
    submitCard,
    createRefund,
    expireIdempotencyKey: (key) => resultsByIdempotencyKey.delete(key),
  };
}
