// A FeeGateway has four idempotent methods. A rejection means that the outcome is unknown.
//
// createIntent(jobId, driverId, { paymentId, amount, currency, customerId })
//   resolves to { providerIntentId, clientSecret } and any further fields that the card sheet needs.
// confirm(providerIntentId) resolves to { status, amount, currency }, where status is an IntentStatus.
// cancelIntent(providerIntentId) resolves once the intent can no longer be charged, and rejects if it was charged.
// refundIntent(providerIntentId) resolves to { isComplete }, which is false while the processor is still refunding.

export const IntentStatus = Object.freeze({
  INCOMPLETE: 'incomplete',
  DECLINED: 'declined',
  CHARGED: 'charged',
  CANCELLED: 'cancelled',
});
