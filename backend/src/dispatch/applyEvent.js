import { getFeeOutcome, isTerminal, isUrgent, JobEventType, NotificationKind, PaymentMethod } from '@kerbline/domain';
import { findVehicle } from '../accounts/userRepository.js';
import { markAssignmentEnded } from '../jobs/assignmentRepository.js';
import { notifyDriverOfChange, sendJobAlerts } from '../jobs/jobNotifications.js';
import { updateJob } from '../jobs/jobRepository.js';
import { transitionJob } from '../jobs/transitionJob.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { applyFeeOutcome } from '../payments/refunds.js';
import { insertPayout } from '../payouts/payoutRepository.js';

function endAssignment({ database, now }, { previousJob, event }, feeOutcome) {
  const endFields = { endedAt: now, endEventType: event.type, endedBy: event.actor, feeOutcome };
  return markAssignmentEnded(database, previousJob.assignmentId, endFields);
}

/** Ends an assignment before the drop-off, and returns the FeeOutcome. */
async function abortAssignment(transaction, transition) {
  const { previousJob, event } = transition;
  const feeOutcome = getFeeOutcome(previousJob, event.actor, transaction.now);
  await endAssignment(transaction, transition, feeOutcome);
  if (previousJob.fee > 0) {
    await applyFeeOutcome(transaction, previousJob.assignmentId, feeOutcome);
  }
  return feeOutcome;
}

async function handleRelease(transaction, transition) {
  const { job, previousJob, event } = transition;
  const feeOutcome = await abortAssignment(transaction, transition);
  const details = { cause: event.actor, feeOutcome, isUrgent: isUrgent(job) };
  await notifyUsers(transaction, [previousJob.driverId, job.posterId], {
    job,
    kind: NotificationKind.RELEASED,
    details,
  });
  await sendJobAlerts(transaction, job, { cause: 'released', excludedDriverId: previousJob.driverId });
}

async function handleCancellation(transaction, transition) {
  const { job } = transition;
  if (job.driverId) {
    const details = { feeOutcome: await abortAssignment(transaction, transition) };
    await notifyUsers(transaction, [job.driverId], { job, kind: NotificationKind.CANCELLED, details });
  }
}

async function handleCompletion(transaction, transition) {
  await endAssignment(transaction, transition, null);
  const { id: jobId, posterId, driverId, earnings, currency, paymentMethod } = transition.job;
  if (paymentMethod === PaymentMethod.CARD) {
    // The driver already paid the fee by card, so the payout is the gross amount.
    const payout = { jobId, posterId, driverId, amount: earnings, currency, completedAt: transaction.now };
    await insertPayout(transaction.database, payout);
  }
}

function handleProblem(transaction, { job }) {
  const details = { reasonCode: job.problemReasonCode };
  return notifyUsers(transaction, [job.posterId], { job, kind: NotificationKind.PROBLEM, details });
}

function handleDelay(transaction, { job, event }) {
  return notifyDriverOfChange(transaction, job, { cause: event.type, changedFields: ['pickupAt'] });
}

/** A finished job keeps the vehicle that its driver had then, because the driver can replace it in their profile. */
async function storeFinalVehicle({ database }, job) {
  const { plate, model } = await findVehicle(database, job.driverId);
  await updateJob(database, job.id, { finalPlate: plate, finalVehicleModel: model });
}

const HANDLERS_BY_EVENT_TYPE = {
  [JobEventType.RELEASED_AUTO]: handleRelease,
  [JobEventType.RELEASED_MANUAL]: handleRelease,
  [JobEventType.CANCELLED]: handleCancellation,
  [JobEventType.DROPPED_OFF]: handleCompletion,
  [JobEventType.PROBLEM]: handleProblem,
  [JobEventType.DELAYED]: handleDelay,
};

/** Applies an allowed `event` to the locked job, with its effects on the assignment, money and notifications. */
export async function applyEvent(transaction, previousJob, event) {
  const extraChanges = event.hasLocationMismatch ? { mismatchEventType: event.type } : {};
  const job = await transitionJob(transaction, previousJob, event, extraChanges);
  await HANDLERS_BY_EVENT_TYPE[event.type]?.(transaction, { job, previousJob, event });
  if (isTerminal(job) && job.driverId) {
    await storeFinalVehicle(transaction, job);
  }
}
