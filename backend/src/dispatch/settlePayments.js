import { FeePaymentState, getMinutesBetween, MINUTES_PER_HOUR } from '@kerbline/domain';
import { processDueRows } from '../database/processDueRows.js';
import { IntentStatus } from '../gateways/feeGatewayContract.js';
import { callFeeGateway } from '../payments/callFeeGateway.js';
import { updatePayment } from '../payments/paymentRepository.js';
import { attemptRefund } from '../payments/refunds.js';
import { assignOrRefund } from './assignOrRefund.js';

const UNPAID_INTENT_TIMEOUT_MINUTES = 30;
const FREQUENT_ATTEMPT_COUNT = 60;

const PAYMENT_QUEUE = {
  table: 'feePayments',
  batchSize: 20,
  // Half a minute makes a payment due at the next monitor run.
  getRetryDelayMinutes: (attemptCount) => (attemptCount < FREQUENT_ATTEMPT_COUNT ? 0.5 : MINUTES_PER_HOUR),
};

async function getIntentStatus(context, { providerIntentId, amount, currency }) {
  if (!providerIntentId) {
    return amount === 0 ? IntentStatus.CHARGED : IntentStatus.INCOMPLETE;
  }
  return callFeeGateway(context, async (gateway) => {
    const intent = await gateway.confirm(providerIntentId);
    if (intent.amount !== amount || intent.currency !== currency) {
      throw new Error(
        `Intent "${providerIntentId}" is for ${intent.amount} ${intent.currency}, expected ${amount} ${currency}`,
      );
    }
    return intent.status;
  });
}

/**
 * Asks the processor about a pending payment, acts on a charge and returns the IntentStatus.
 * The app's confirmation, the webhook and the monitor all enter here, in any order and any number of times.
 */
export async function settlePayment(context, payment) {
  const intentStatus = await getIntentStatus(context, payment);
  if (intentStatus === IntentStatus.CHARGED) {
    await assignOrRefund(context, payment);
  }
  return intentStatus;
}

/** A declined intent can still be paid, so the payment fails only after the processor has cancelled the intent. */
async function expirePayment({ database, gateways }, { id, providerIntentId }) {
  if (providerIntentId) {
    await gateways.fee.cancelIntent(providerIntentId);
  }
  const criteria = { id, providerIntentId, state: FeePaymentState.PENDING };
  await updatePayment(database, criteria, { state: FeePaymentState.FAILED, nextAttemptAt: null });
}

async function settleUnconfirmedPayment(context, payment) {
  try {
    // With a zero fee there is no charge that shows the driver's consent, so only the app can confirm it.
    const isCharged = payment.amount > 0 && (await settlePayment(context, payment)) === IntentStatus.CHARGED;
    if (!isCharged && getMinutesBetween(payment.createdAt, context.clock.now()) >= UNPAID_INTENT_TIMEOUT_MINUTES) {
      await expirePayment(context, payment);
    }
  } catch (error) {
    context.logger.warn({ err: error, paymentId: payment.id }, 'Payment settlement failed');
  }
}

/** In the background: settles charges that the app never confirmed, cancels unpaid intents and retries refunds. */
export function scheduleSettlement(context) {
  const processPayment = (payment) =>
    payment.state === FeePaymentState.REFUND_PENDING
      ? attemptRefund(context, payment)
      : settleUnconfirmedPayment(context, payment);
  context.backgroundTasks.schedule('settle payments', () =>
    processDueRows(context, PAYMENT_QUEUE, (payments) => Promise.all(payments.map(processPayment))),
  );
}
