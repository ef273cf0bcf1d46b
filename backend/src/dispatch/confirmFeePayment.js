import { FeePaymentState } from '@kerbline/domain';
import { IntentStatus } from '../gateways/feeGatewayContract.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { getJobDetail } from '../jobs/getJobDetail.js';
import { findPayment } from '../payments/paymentRepository.js';
import { settlePayment } from './settlePayments.js';
import { createIncompletePaymentError, createTakeError } from './takeErrors.js';

/** Returns the job that the payment funded. The outcome is stored, so a repeated request has the same result. */
export async function confirmFeePayment(context, user, paymentId) {
  const criteria = { id: paymentId, driverId: user.id };
  const payment = await findPayment(context.database, criteria);
  if (!payment) {
    throw new NotFoundError('Fee payment', paymentId);
  }
  if (payment.state === FeePaymentState.PENDING && (await settlePayment(context, payment)) === IntentStatus.DECLINED) {
    throw new ApiError(402, 'payment_declined', `The card for fee payment "${paymentId}" was declined`);
  }

  const { assignmentId, takeErrorCode } = await findPayment(context.database, criteria);
  if (!assignmentId) {
    throw takeErrorCode ? createTakeError(takeErrorCode) : createIncompletePaymentError(paymentId);
  }
  return getJobDetail(context, user, payment.jobId);
}
