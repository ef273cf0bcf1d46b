import { FeePaymentState } from '@kerbline/domain';
import { WebhookEventType } from '../gateways/feeGatewayContract.js';
import { findPayment, reopenRefund } from '../payments/paymentRepository.js';
import { settlePayment } from './settlePayments.js';

const MAX_WEBHOOK_BYTES = 1024 * 1024;

/** Webhooks repeat and arrive out of order. An event therefore only causes a new request for the current state. */
async function handleWebhookEvent(context, { type, providerIntentId }) {
  const { database, clock } = context;
  if (type === WebhookEventType.REFUND_FAILED) {
    await reopenRefund(database, providerIntentId, clock.now());
    return;
  }
  const payment = await findPayment(database, { providerIntentId, state: FeePaymentState.PENDING });
  if (payment) {
    await settlePayment(context, payment);
  }
}

export async function registerWebhookRoutes(app, context) {
  const feeGateway = context.gateways.fee;
  if (!feeGateway.parseWebhook) {
    return;
  }
  await app.register(async (scope) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

    scope.post('/webhooks/stripe', {
      config: { isPublic: true, isRateLimitExempt: true },
      schema: { hide: true },
      bodyLimit: MAX_WEBHOOK_BYTES,
      handler: async ({ body, headers }) => {
        const event = feeGateway.parseWebhook(body, headers);
        if (event) {
          await handleWebhookEvent(context, event);
        }
        return { received: true };
      },
    });
  });
}
