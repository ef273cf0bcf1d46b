import { IntentStatus } from '@kerbline/backend/src/gateways/feeGatewayContract.js';

export const ACCEPTED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';

// The id carries the amount and the currency, so that an intent from before a restart can still be refunded.
const INTENT_ID_PATTERN = /^pi_fake_[\w-]+_(\d+)_([A-Z]{3})$/;

export function isFakeIntentId(providerIntentId) {
  return INTENT_ID_PATTERN.test(providerIntentId);
}

/** A FeeGateway that keeps its intents in memory, and lists its `charges` and `refunds`. */
export function createFakeFeeGateway() {
  const intentsById = new Map();
  const charges = [];
  const refunds = [];

  function getIntent(providerIntentId, initialStatus = IntentStatus.INCOMPLETE) {
    if (!intentsById.has(providerIntentId)) {
      const [, amount, currency] = INTENT_ID_PATTERN.exec(providerIntentId);
      intentsById.set(providerIntentId, { status: initialStatus, amount: Number(amount), currency });
    }
    return intentsById.get(providerIntentId);
  }

  return {
    charges,
    refunds,

    /** What the card sheet does at the processor. Every card but the accepted one is declined. */
    submitCard(providerIntentId, cardNumber) {
      const intent = getIntent(providerIntentId);
      const isPayable = [IntentStatus.INCOMPLETE, IntentStatus.DECLINED].includes(intent.status);
      if (isPayable && cardNumber === ACCEPTED_CARD_NUMBER) {
        intent.status = IntentStatus.CHARGED;
        charges.push({ providerIntentId, amount: intent.amount });
      } else if (isPayable) {
        intent.status = IntentStatus.DECLINED;
      }
      return intent.status;
    },

    async createIntent(jobId, driverId, { paymentId, amount, currency }) {
      const providerIntentId = `pi_fake_${paymentId}_${amount}_${currency}`;
      getIntent(providerIntentId);
      return { providerIntentId, clientSecret: `${providerIntentId}_secret` };
    },

    async confirm(providerIntentId) {
      const { status, amount, currency } = getIntent(providerIntentId);
      return { status, amount, currency };
    },

    async cancelIntent(providerIntentId) {
      const intent = getIntent(providerIntentId);
      if (intent.status === IntentStatus.CHARGED) {
        throw new Error(`Cannot cancel the charged intent "${providerIntentId}"`);
      }
      intent.status = IntentStatus.CANCELLED;
    },

    async refundIntent(providerIntentId) {
      const intent = getIntent(providerIntentId, IntentStatus.CHARGED);
      if (intent.status !== IntentStatus.CHARGED) {
        throw new Error(`Cannot refund intent "${providerIntentId}" in status "${intent.status}"`);
      }
      if (!intent.isRefunded) {
        intent.isRefunded = true;
        refunds.push({ providerIntentId, amount: intent.amount });
      }
      return { isComplete: true };
    },
  };
}
