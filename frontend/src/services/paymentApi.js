import { apiClient } from './apiClient';

export function createFeePayment({ id: jobId, version }) {
  return apiClient.post(`/jobs/${jobId}/fee-payments`, { version });
}

/** Resolves to the assigned job. It is idempotent. */
export function confirmFeePayment(paymentId) {
  return apiClient.post(`/fee-payments/${paymentId}/confirm`, {});
}
