// Each function takes a result of readSystemState.
import assert from 'node:assert/strict';
import { getNextStatus, hasTransition, isAssigned } from './referenceRules.js';

function assertOneDriverPerAssignedJob({ jobs, assignments }) {
  for (const job of jobs) {
    const openAssignments = assignments.filter(({ jobId, endedAt }) => jobId === job.id && endedAt === null);
    assert.deepEqual(
      openAssignments.map(({ id, driverId }) => ({ id, driverId })),
      isAssigned(job) ? [{ id: job.assignmentId, driverId: job.driverId }] : [],
      `Job "${job.id}" in status "${job.status}" has the wrong open assignments`,
    );
  }
}

function assertOnePaymentPerAssignment({ assignments, feePayments, charges }) {
  const getChargedAmount = (payment) => charges.find(({ id }) => id === payment.providerIntentId)?.amount ?? 0;
  for (const { id, jobId, driverId, fee } of assignments) {
    const payments = feePayments.filter(({ assignmentId }) => assignmentId === id);
    assert.deepEqual(
      payments.map((payment) => [payment.jobId, payment.driverId, getChargedAmount(payment)]),
      [[jobId, driverId, fee]],
      `Assignment "${id}" is not funded by exactly one payment`,
    );
  }
}

function assertChargesFundOrAreRefunded({ charges, refunds, feePayments, assignments }) {
  for (const charge of charges) {
    const payment = feePayments.find(({ providerIntentId }) => providerIntentId === charge.id);
    assert.ok(payment, `Charge "${charge.id}" has no payment`);
    const assignment = assignments.find(({ id }) => id === payment.assignmentId);
    const isKept = assignment ? assignment.feeOutcome !== 'refunded' : payment.state === 'pending';
    const paidRefunds = refunds.filter((refund) => refund.payment_intent === charge.id && refund.status !== 'failed');
    assert.deepEqual(
      { refundCount: paidRefunds.length, isRefunded: payment.state === 'refunded' },
      { refundCount: isKept ? 0 : 1, isRefunded: !isKept },
      `Charge "${charge.id}" has ${paidRefunds.length} refunds and a payment in state "${payment.state}"`,
    );
  }
}

function replayEvent(job, event) {
  assert.ok(hasTransition(job, event), `Event "${event.type}" was applied in status "${job.status}"`);
  const status = getNextStatus(job, event);
  const driverId = event.type === 'taken' ? event.actorId : job.driverId;
  return { status, previousStatus: job.status, driverId: status === 'open' ? null : driverId };
}

function assertEventsReplayToJob({ jobs, jobEvents }) {
  for (const job of jobs) {
    const events = jobEvents.filter(({ jobId, isLate }) => jobId === job.id && !isLate);
    const { status, driverId } = events.reduce(replayEvent, { status: null });
    assert.deepEqual(
      [job.status, job.driverId, job.version],
      [status, driverId, events.length],
      `Job "${job.id}" differs from the replay of its events`,
    );
  }
}

function assertNoRepeatedReminder({ notifications }) {
  // A driver who takes the same job again has a new assignment, and is reminded again.
  const reminderKeysByAssignment = new Map();
  for (const { userId, jobId, kind, channel, details } of notifications) {
    if (kind === 'assigned') {
      reminderKeysByAssignment.set(userId + jobId, new Set());
    } else if (kind === 'confirm_reminder') {
      const { pickupAt, thresholdMinutes } = JSON.parse(details);
      const reminderKey = `${channel} ${thresholdMinutes} minutes before ${pickupAt}`;
      const reminderKeys = reminderKeysByAssignment.get(userId + jobId);
      assert.ok(!reminderKeys.has(reminderKey), `Job "${jobId}" repeats the reminder by ${reminderKey}`);
      reminderKeys.add(reminderKey);
    }
  }
}

function assertOnePayoutPerCompletedCardJob({ jobs, payouts }) {
  const payableJobs = jobs.filter(({ status, paymentMethod }) => status === 'completed' && paymentMethod === 'card');
  assert.deepEqual(
    payouts.map(({ jobId, driverId, amount }) => [jobId, driverId, amount]).sort(),
    payableJobs.map(({ id, driverId, earnings }) => [id, driverId, earnings]).sort(),
  );
}

function assertAcknowledgedWritesExist(state) {
  const lostWrites = state.acknowledgedWrites.filter(({ table, id }) => !state[table].some((row) => row.id === id));
  assert.deepEqual(lostWrites, []);
}

export function assertInvariants(state) {
  assertOneDriverPerAssignedJob(state);
  assertOnePaymentPerAssignment(state);
  assertChargesFundOrAreRefunded(state);
  assertEventsReplayToJob(state);
  assertNoRepeatedReminder(state);
  assertOnePayoutPerCompletedCardJob(state);
  assertAcknowledgedWritesExist(state);
}

/** For the state after a monitor run 5 minutes after the last payment, when no charge may be pending any more. */
export function assertSettledInvariants(state) {
  assertInvariants(state);
  const pendingPayments = state.feePayments.filter((payment) => payment.state === 'pending');
  const pendingCharges = state.charges.filter(({ id }) => pendingPayments.some((row) => row.providerIntentId === id));
  assert.deepEqual(pendingCharges, []);
}
