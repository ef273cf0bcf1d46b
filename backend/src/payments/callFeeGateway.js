import { ServiceUnavailableError } from '../http/errors.js';

/** Calls `operation(feeGateway)`. Any failure leaves the outcome unknown, so it is never reported as a decline. */
export async function callFeeGateway({ gateways }, operation) {
  try {
    return await operation(gateways.fee);
  } catch (cause) {
    throw new ServiceUnavailableError('The request to the card processor failed, and its outcome is unknown', {
      code: 'payment_gateway_unavailable',
      cause,
    });
  }
}
