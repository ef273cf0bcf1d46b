import { apiClient, resolveNotFoundToNull } from './apiClient';

export function fetchEarnings(timeZone) {
  return apiClient.get('/me/earnings', { params: { tz: timeZone } });
}

export function fetchFeeAdjustmentsPage(cursor) {
  return apiClient.get('/me/fee-adjustments', { params: { cursor } });
}

/** Resolves to null if the driver has not saved an account. */
export function fetchPayoutAccount() {
  return apiClient.get('/me/payout-account').catch(resolveNotFoundToNull);
}

export function savePayoutAccount(account) {
  return apiClient.put('/me/payout-account', account);
}
