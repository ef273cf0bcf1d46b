import { FeeOutcome, FeePaymentState } from '@kerbline/domain';
import { findPayment, updatePayment } from './paymentRepository.js';

/** A failure leaves the payment in `refund_pending`, which the monitor retries. */
export async function attemptRefund({ database, gateways, logger }, { id, providerIntentId, attemptCount }) {
  try {
    const { isComplete } = await gateways.fee.refundIntent(providerIntentId);
    if (isComplete) {
      // A higher attemptCount means that the refund has failed since, or that a later attempt decides.
      await updatePayment(database, { id, attemptCount }, { state: FeePaymentState.REFUNDED, nextAttemptAt: null });
    }
  } catch (error) {
    logger.warn({ err: error, paymentId: id }, 'Refund failed');
  }
}

/** Commits the obligation first and calls the gateway afterwards, so that a crash cannot lose the refund. */
export async function requestRefund({ database, now, afterCommit }, payment) {
  const changes = { state: FeePaymentState.REFUND_PENDING, adjustedAt: now, nextAttemptAt: now, attemptCount: 0 };
  await updatePayment(database, { id: payment.id }, changes);
  afterCommit((context) =>
    context.backgroundTasks.schedule(`refund ${payment.id}`, () => attemptRefund(context, { ...payment, ...changes })),
  );
}

/** Refunds or forfeits the payment that funded an assignment. A forfeited one stays `succeeded` and gains `adjustedAt`. */
export async function applyFeeOutcome(transaction, assignmentId, feeOutcome) {
  const { database, now } = transaction;
  if (feeOutcome === FeeOutcome.REFUNDED) {
    await requestRefund(transaction, await findPayment(database, { assignmentId }));
  } else {
    await updatePayment(database, { assignmentId }, { adjustedAt: now });
  }
}
