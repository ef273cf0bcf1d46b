import { Stripe } from 'stripe';
import { ApiError } from '../http/errors.js';
import { IntentStatus, WebhookEventType } from './feeGatewayContract.js';

// The SDK's default of 80 s is far longer than a driver waits at the fee sheet.
const DEFAULT_TIMEOUT_MS = 6000;
const MAX_FAILED_REFUND_COUNT = 3;
const REFUND_METADATA = { source: 'kerbline' };

const SAVED_CARD_FEATURES = {
  payment_method_save: 'enabled',
  payment_method_redisplay: 'enabled',
  payment_method_remove: 'enabled',
};

const WEBHOOK_EVENT_TYPES = {
  'payment_intent.succeeded': WebhookEventType.CHARGED,
  'refund.failed': WebhookEventType.REFUND_FAILED,
};

function createClient({ secretKey, apiUrl, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const url = new URL(apiUrl);
  const protocol = url.protocol.replace(':', '');
  const port = url.port || (protocol === 'https' ? 443 : 80);
  return new Stripe(secretKey, {
    protocol,
    host: url.hostname,
    port,
    timeout: timeoutMs,
    maxNetworkRetries: 1,
    telemetry: false,
  });
}

function toIntentStatus(intent) {
  switch (intent.status) {
    case 'succeeded':
      return IntentStatus.CHARGED;
    case 'canceled':
      return IntentStatus.CANCELLED;
    case 'requires_payment_method':
      return intent.last_payment_error ? IntentStatus.DECLINED : IntentStatus.INCOMPLETE;
    default:
      return IntentStatus.INCOMPLETE;
  }
}

function ignoreMissingResource(error) {
  if (error.code !== 'resource_missing') {
    throw error;
  }
}

/** A stored customer is gone after a deletion in the dashboard, or after a change from test keys to live keys. */
async function findOrCreateCustomer(stripe, driverId, storedCustomerId) {
  const storedCustomer =
    storedCustomerId && (await stripe.customers.retrieve(storedCustomerId).catch(ignoreMissingResource));
  if (storedCustomer && !storedCustomer.deleted) {
    return storedCustomer.id;
  }
  const customer = await stripe.customers.create(
    { metadata: { driverId } },
    { idempotencyKey: `customer-${storedCustomerId ?? driverId}` },
  );
  return customer.id;
}

async function createIntent(stripe, charge) {
  const { jobId, driverId, paymentId, amount, currency, customerId: customer, existingIntentId } = charge;
  const intentParameters = {
    amount,
    currency: currency.toLowerCase(),
    customer,
    allowed_payment_method_types: ['card'],
    description: 'Kerbline job fee',
    metadata: { paymentId, jobId, driverId },
  };
  const components = { mobile_payment_element: { enabled: true, features: SAVED_CARD_FEATURES } };
  const [intent, session] = await Promise.all([
    // An idempotency key expires after 24 h, and a second intent would then replace one that may be charged.
    existingIntentId
      ? stripe.paymentIntents.retrieve(existingIntentId)
      : stripe.paymentIntents.create(intentParameters, { idempotencyKey: paymentId }),
    stripe.customerSessions.create({ customer, components }),
  ]);
  return {
    providerIntentId: intent.id,
    clientSecret: intent.client_secret,
    customerId: customer,
    customerSessionClientSecret: session.client_secret,
  };
}

async function retrieveIntent(stripe, intentId) {
  const intent = await stripe.paymentIntents.retrieve(intentId);
  return { status: toIntentStatus(intent), amount: intent.amount, currency: intent.currency.toUpperCase() };
}

async function cancelIntent(stripe, intentId) {
  const { status } = await retrieveIntent(stripe, intentId);
  if (status !== IntentStatus.CANCELLED) {
    await stripe.paymentIntents.cancel(intentId, { cancellation_reason: 'abandoned' });
  }
}

/** Reads the existing refunds first, because an idempotency key expires after 24 h and replays a stale status. */
async function refundIntent(stripe, intentId) {
  const { data } = await stripe.refunds.list({ payment_intent: intentId });
  const refunds = data.filter(({ metadata }) => metadata?.source === REFUND_METADATA.source);
  const activeRefund = refunds.find(({ status }) => !['failed', 'canceled'].includes(status));
  if (activeRefund) {
    return { isComplete: activeRefund.status === 'succeeded' };
  }
  if (refunds.length >= MAX_FAILED_REFUND_COUNT) {
    throw new Error(`${refunds.length} refunds of intent "${intentId}" failed; the driver must be repaid another way`);
  }
  try {
    const parameters = { payment_intent: intentId, metadata: REFUND_METADATA };
    const refund = await stripe.refunds.create(parameters, { idempotencyKey: `refund-${intentId}-${refunds.length}` });
    return { isComplete: refund.status === 'succeeded' };
  } catch (error) {
    // The operator refunded the charge in Stripe's dashboard.
    if (error.code === 'charge_already_refunded') {
      return { isComplete: true };
    }
    throw error;
  }
}

async function deleteCustomer(stripe, customerId) {
  await stripe.customers.del(customerId).catch(ignoreMissingResource);
}

function verifyWebhook(stripe, bytes, signature, webhookSecret) {
  try {
    return stripe.webhooks.constructEvent(bytes, signature, webhookSecret);
  } catch {
    throw new ApiError(
      400,
      'invalid_signature',
      'The Stripe-Signature header is missing, expired or does not match the body',
    );
  }
}

/** FeeGateway for Stripe. Card details go from the phone to Stripe, and never through this server. */
export function createStripeFeeGateway({ publishableKey, webhookSecret, ...clientOptions }) {
  const stripe = createClient(clientOptions);
  return {
    async createIntent(jobId, driverId, charge) {
      return { ...(await createIntent(stripe, { jobId, driverId, ...charge })), publishableKey };
    },
    confirm: (intentId) => retrieveIntent(stripe, intentId),
    cancelIntent: (intentId) => cancelIntent(stripe, intentId),
    refundIntent: (intentId) => refundIntent(stripe, intentId),
    findOrCreateCustomer: (driverId, storedCustomerId) => findOrCreateCustomer(stripe, driverId, storedCustomerId),
    deleteCustomer: (customerId) => deleteCustomer(stripe, customerId),

    parseWebhook(bytes, headers) {
      const event = verifyWebhook(stripe, bytes, headers['stripe-signature'], webhookSecret);
      const type = WEBHOOK_EVENT_TYPES[event.type];
      // A refund names its intent in `payment_intent`.
      return type ? { type, providerIntentId: event.data.object.payment_intent ?? event.data.object.id } : null;
    },
  };
}
