import { createStripeFeeGateway } from '../../gateways/stripeFeeGateway.js';
import { buildWebhookRequest, STRIPE_KEYS } from './stripeStub.js';

/** Returns the production FeeGateway for the Stripe stub `stripe`, with the `submitCard` that payFee calls. */
export function createStubbedFeeGateway(stripe, options) {
  return {
    ...createStripeFeeGateway({ ...STRIPE_KEYS, apiUrl: stripe.url, ...options }),
    submitCard: stripe.submitCard,
  };
}

export function sendWebhook(context, type, object) {
  return context.sendRequest('POST', '/webhooks/stripe', buildWebhookRequest(type, object));
}
