import { randomUUID } from 'node:crypto';
import { addMinutes, FeePaymentState, getTakeError } from '@kerbline/domain';
import { findUser, lockUser, updateUser } from '../accounts/userRepository.js';
import { runTransaction } from '../database/transaction.js';
import { NotFoundError } from '../http/errors.js';
import { findJob } from '../jobs/jobRepository.js';
import { loadTakeCriteria } from '../jobs/loadTakeCriteria.js';
import { callFeeGateway } from '../payments/callFeeGateway.js';
import { findPayment, insertPayment, updatePayment } from '../payments/paymentRepository.js';
import { createIncompletePaymentError, createTakeError } from './takeErrors.js';

// After this time the monitor settles a payment that the app has not confirmed.
const CONFIRMATION_TIMEOUT_MINUTES = 5;

async function storePendingPayment(transaction, { driverId, jobId, jobVersion }) {
  const { database, now } = transaction;
  await lockUser(database, driverId);
  const job = await findJob(database, jobId);
  if (!job) {
    throw new NotFoundError('Job', jobId);
  }
  const takeCriteria = await loadTakeCriteria(transaction, driverId);
  const errorCode = getTakeError({ job, expectedVersion: jobVersion, ...takeCriteria });
  if (errorCode) {
    throw createTakeError(errorCode);
  }

  const identity = { driverId, jobId, jobVersion, state: FeePaymentState.PENDING };
  const pendingPayment = await findPayment(database, identity);
  if (pendingPayment) {
    return { payment: pendingPayment, isCreated: false };
  }
  const payment = {
    ...identity,
    id: randomUUID(),
    amount: job.fee,
    currency: job.currency,
    createdAt: now,
    nextAttemptAt: addMinutes(now, CONFIRMATION_TIMEOUT_MINUTES),
  };
  await insertPayment(database, payment);
  return { payment, isCreated: true };
}

/** The customer is stored first, because the processor refuses a repeated intent request whose parameters differ. */
async function findOrCreateCustomerId(context, driverId) {
  if (!context.gateways.fee.findOrCreateCustomer) {
    return null;
  }
  const { stripeCustomerId } = await findUser(context.database, driverId);
  const customerId = await callFeeGateway(context, (gateway) =>
    gateway.findOrCreateCustomer(driverId, stripeCustomerId),
  );
  if (customerId !== stripeCustomerId) {
    await updateUser(context.database, driverId, { stripeCustomerId: customerId });
  }
  return customerId;
}

/** The client secret leaves the server only after the intent's id is stored, so every charge has a known payment. */
async function createIntent(context, { id, jobId, driverId, amount, currency, providerIntentId: existingIntentId }) {
  const { database } = context;
  const customerId = await findOrCreateCustomerId(context, driverId);
  const charge = { paymentId: id, amount, currency, customerId, existingIntentId };
  const intent = await callFeeGateway(context, (gateway) => gateway.createIntent(jobId, driverId, charge));
  const { providerIntentId } = intent;
  const isStillPending = await updatePayment(database, { id, state: FeePaymentState.PENDING }, { providerIntentId });
  if (!isStillPending) {
    throw createIncompletePaymentError(id);
  }
  return intent;
}

/** Returns `{ payment, isCreated }` for `take`, a `{ driverId, jobId, jobVersion }`. A pending payment is reused. */
export async function createFeePayment(context, take) {
  const { payment, isCreated } = await runTransaction(context, (transaction) => storePendingPayment(transaction, take));
  const intent =
    payment.amount > 0 ? await createIntent(context, payment) : { providerIntentId: null, clientSecret: null };
  return { payment: { ...payment, ...intent }, isCreated };
}
