// The methods of a FeeGateway are idempotent. A rejection means that the outcome is unknown.
//
// createIntent(jobId, driverId, { paymentId, amount, currency, customerId, existingIntentId })
//   resolves to { providerIntentId, clientSecret } and any further fields that the card sheet needs.
// confirm(providerIntentId) resolves to { status, amount, currency }, where status is an IntentStatus.
// cancelIntent(providerIntentId) resolves once the intent can no longer be charged, and rejects if it was charged.
// refundIntent(providerIntentId) resolves to { isComplete }, which is false while the processor is still refunding.
//
// A gateway that saves cards has findOrCreateCustomer(driverId, storedCustomerId), which resolves to a customerId, and
// deleteCustomer(customerId).
// A gateway with webhooks has parseWebhook(bytes, headers), which returns { type, providerIntentId } or null.

export const IntentStatus = Object.freeze({
  INCOMPLETE: 'incomplete',
  DECLINED: 'declined',
  CHARGED: 'charged',
  CANCELLED: 'cancelled',
});

export const WebhookEventType = Object.freeze({ CHARGED: 'charged', REFUND_FAILED: 'refund_failed' });
