import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../../../../../dev/fakes/gateways/fakeFeeGateway.js';
import { confirmPayment, createPayment, sendEvent } from '../../support/jobRequests.js';
import { sendWebhook } from '../../support/stripeClient.js';
import { hasOverlap, isTakeAllowed } from '../referenceRules.js';
import { defineCommand, driverIndexArbitrary, findById, isSuccess } from './defineCommand.js';

function listPoolJobs({ jobs, now }) {
  return jobs.filter(({ status, pickupAt }) => status === 'open' && pickupAt > now);
}

function submitCard({ stripe }, { providerIntentId }, cardNumber) {
  if (providerIntentId) {
    stripe.submitCard(providerIntentId, cardNumber);
  }
}

/** Resolves to the payment, or to null if the backend refuses to create one. */
async function attemptPayment(system, driver, job, cardNumber = ACCEPTED_CARD_NUMBER) {
  const response = await createPayment(system, driver, job);
  if (!isSuccess(response)) {
    return null;
  }
  submitCard(system, response.body, cardNumber);
  return response.body;
}

/** Sends the app's confirmation and Stripe's webhook at once. Resolves to true if the payment funds an assignment. */
async function confirmWithWebhook(system, payment) {
  const [response] = await Promise.all([
    confirmPayment(system, findById(system.users, payment.driverId), payment),
    payment.providerIntentId && sendWebhook(system, 'payment_intent.succeeded', { id: payment.providerIntentId }),
  ]);
  return isSuccess(response);
}

/** Pays for each `{ driver, job }`, and then confirms all payments at once. Adds `isAssigned` to each take. */
async function raceTakes(system, takes) {
  const payments = await Promise.all(takes.map(({ driver, job }) => attemptPayment(system, driver, job)));
  const results = await Promise.all(payments.map((payment) => payment !== null && confirmWithWebhook(system, payment)));
  return takes.map((take, index) => ({ ...take, isAssigned: results[index] }));
}

/** Any take of a race may win. A winner must have been allowed before it, and a loser must be forbidden after it. */
function verifyTakes({ before, after, result: takes }) {
  const assignedJobs = takes.filter(({ isAssigned }) => isAssigned).map(({ job }) => job);
  for (const { driver, job, isAssigned } of takes) {
    const storedJob = findById(after.jobs, job.id);
    assert.equal(storedJob.driverId === driver.id, isAssigned, `Job "${job.id}" contradicts a confirmation's response`);
    if (isAssigned) {
      assert.ok(isTakeAllowed(job, driver.id, before), `A forbidden take of job "${job.id}" succeeded`);
      assert.ok(!hasOverlap(job, assignedJobs), `Driver "${driver.id}" was assigned overlapping jobs`);
    } else {
      assert.ok(!isTakeAllowed(storedJob, driver.id, after), `An allowed take of job "${job.id}" failed`);
    }
  }
  return assignedJobs.length > 0;
}

export const takeCommand = defineCommand('take', {
  parameters: { driverIndex: driverIndexArbitrary },
  listTargets: listPoolJobs,
  execute: (system, { target: job, driverIndex }) => raceTakes(system, [{ driver: system.drivers[driverIndex], job }]),
  verify: verifyTakes,
});

export const retakeCommand = defineCommand('retake after a release', {
  listTargets: (model) =>
    model.assignments
      .map(({ jobId, driverId }) => ({ job: findById(listPoolJobs(model), jobId), driverId }))
      .filter(({ job }) => job),
  execute: (system, { target: { job, driverId } }) =>
    raceTakes(system, [{ driver: findById(system.users, driverId), job }]),
  verify: verifyTakes,
});

export const raceDriversCommand = defineCommand('race all drivers for one job', {
  listTargets: listPoolJobs,
  execute(system, { target: job }) {
    const takes = system.drivers.map((driver) => ({ driver, job }));
    return raceTakes(system, takes);
  },
  verify: verifyTakes,
});

function listOverlappingPairs(model) {
  const jobs = listPoolJobs(model);
  return jobs.flatMap((job) =>
    jobs.filter((otherJob) => hasOverlap(job, [otherJob])).map((otherJob) => [job, otherJob]),
  );
}

export const raceJobsCommand = defineCommand('race one driver for overlapping jobs', {
  parameters: { driverIndex: driverIndexArbitrary },
  listTargets: listOverlappingPairs,
  execute(system, { target: jobs, driverIndex }) {
    const takes = jobs.map((job) => ({ driver: system.drivers[driverIndex], job }));
    return raceTakes(system, takes);
  },
  verify: verifyTakes,
});

export const raceCancellationCommand = defineCommand('race a take and a cancellation', {
  parameters: { driverIndex: driverIndexArbitrary },
  listTargets: listPoolJobs,
  async execute(system, { target: job, driverIndex }) {
    const payment = await attemptPayment(system, system.drivers[driverIndex], job);
    await Promise.all([
      payment && confirmWithWebhook(system, payment),
      sendEvent(system, findById(system.users, job.posterId), job, { type: 'cancelled' }),
    ]);
    return payment;
  },
  verify({ after, result: payment }, { target: job }) {
    assert.equal(findById(after.jobs, job.id).status, 'cancelled');
    if (payment?.providerIntentId) {
      assert.equal(findById(after.feePayments, payment.id).state, 'refunded');
    }
    return payment !== null;
  },
});

export const abandonPaymentCommand = defineCommand('pay without confirming', {
  parameters: {
    driverIndex: driverIndexArbitrary,
    cardNumber: fc.constantFrom(ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER),
  },
  listTargets: listPoolJobs,
  async execute(system, { target: job, driverIndex, cardNumber }) {
    const driver = system.drivers[driverIndex];
    return { driver, payment: await attemptPayment(system, driver, job, cardNumber) };
  },
  verify({ before, after, result: { driver, payment } }, { target: job }) {
    assert.equal(payment !== null, isTakeAllowed(job, driver.id, before));
    assert.deepEqual(after.jobs, before.jobs);
    return payment !== null;
  },
});

/** Lists the payments in the order of their creation, which their random ids do not give. */
function listPayments({ acknowledgedWrites, feePayments }) {
  return acknowledgedWrites.filter(({ table }) => table === 'feePayments').map(({ id }) => findById(feePayments, id));
}

function defineConfirmationCommand(name, { isPending }) {
  return defineCommand(name, {
    listTargets: (model) => listPayments(model).filter(({ state }) => (state === 'pending') === isPending),
    execute(system, { target: payment }) {
      submitCard(system, payment, ACCEPTED_CARD_NUMBER);
      return confirmWithWebhook(system, payment);
    },
    verify({ before, result: isAssigned }, { target: payment }) {
      const job = findById(before.jobs, payment.jobId);
      const isAllowed = payment.jobVersion === job.version && isTakeAllowed(job, payment.driverId, before);
      assert.equal(isAssigned, isPending ? isAllowed : payment.assignmentId !== null);
      return isAssigned;
    },
  });
}

export const resumePaymentCommand = defineConfirmationCommand('confirm an abandoned payment', { isPending: true });
export const repeatConfirmationCommand = defineConfirmationCommand('confirm a settled payment', { isPending: false });

/** After three failed refunds of a charge, the operator repays the driver another way. */
function listRetryableRefunds({ refunds }) {
  const countRefunds = (intentId) => refunds.filter((refund) => refund.payment_intent === intentId).length;
  return refunds.filter((refund) => refund.status === 'succeeded' && countRefunds(refund.payment_intent) < 3);
}

export const failRefundCommand = defineCommand('fail a completed refund', {
  listTargets: listRetryableRefunds,
  async execute(system, { target: refund }) {
    refund.status = 'failed';
    await sendWebhook(system, 'refund.failed', refund);
    await system.runMonitorAt(system.clock.now());
  },
  verify({ before, after }, { target: refund }) {
    assert.partialDeepStrictEqual(after.refunds.slice(before.refunds.length), [
      { payment_intent: refund.payment_intent },
    ]);
    return true;
  },
});
