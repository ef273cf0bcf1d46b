// A workload arranges jobs at START_TIME and returns `{ act, verify }`.
// A fault may interrupt `act`, so it can be repeated, as a phone would. `verify(state)` then asserts the end result.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addMinutes } from '@kerbline/domain';
import { ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../../../../dev/fakes/gateways/fakeFeeGateway.js';
import { getTimeBeforePickup, PICKUP_AT } from '../support/jobBuilders.js';
import {
  confirmPayment,
  createPayment,
  createTransfer,
  getSuccessBody,
  payFee,
  sendEvent,
  uploadPhoto,
} from '../support/jobRequests.js';

/** Unlike Promise.all, it leaves no request running when it rejects. */
async function waitForAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

function getStatuses(state, jobs) {
  return jobs.map((job) => state.jobs.find(({ id }) => id === job.id).status);
}

/** Two drivers pay for one job, so one is refunded. The poster then cancels another job, which refunds its fee. */
async function arrangePayments(system, { poster, drivers }) {
  const { job } = await createTransfer(system, 'open', { poster, driver: drivers[0] });
  const pickupAt = addMinutes(PICKUP_AT, 180);
  const { job: laterJob } = await createTransfer(system, 'taken', { poster, driver: drivers[0], pickupAt });
  const cancellation = { id: randomUUID(), type: 'cancelled' };

  async function payAndConfirm(driver, { status, body: payment }) {
    if (status < 300) {
      system.stripe.submitCard(payment.providerIntentId, ACCEPTED_CARD_NUMBER);
      await confirmPayment(system, driver, payment);
    }
  }

  return {
    async act() {
      const responses = await waitForAll(drivers.map((driver) => createPayment(system, driver, job)));
      await waitForAll(drivers.map((driver, index) => payAndConfirm(driver, responses[index])));
      getSuccessBody(await sendEvent(system, poster, laterJob, cancellation));
    },
    verify: (state) => assert.deepEqual(getStatuses(state, [job, laterJob]), ['taken', 'cancelled']),
  };
}

/** One run has a release, a reminder, an unconfirmed charge to assign, another to refund, and an intent to cancel. */
async function arrangeMonitorRun(system, { poster, drivers: [driver, otherDriver] }) {
  const createJob = async (status, overrides) =>
    (await createTransfer(system, status, { poster, driver, ...overrides })).job;
  const releasedJob = await createJob('taken');
  const remindedJob = await createJob('taken', { driver: otherDriver, pickupAt: addMinutes(PICKUP_AT, 30) });
  const paidJob = await createJob('open', { pickupAt: addMinutes(PICKUP_AT, 180) });
  const unpaidJob = await createJob('open', { pickupAt: addMinutes(PICKUP_AT, 360) });
  await payFee(system, driver, paidJob);
  await payFee(system, otherDriver, paidJob);
  await payFee(system, driver, unpaidJob, DECLINED_CARD_NUMBER);

  return {
    act: () => system.runMonitorAt(new Date(Math.max(getTimeBeforePickup(60), system.clock.now()))),
    verify(state) {
      assert.deepEqual(
        {
          statuses: getStatuses(state, [releasedJob, remindedJob, paidJob, unpaidJob]),
          paymentStates: state.feePayments.map((payment) => payment.state).sort(),
          reminderCount: state.notifications.filter(({ kind }) => kind === 'confirm_reminder').length,
        },
        {
          statuses: ['open', 'taken', 'taken', 'open'],
          paymentStates: ['failed', 'refunded', 'succeeded', 'succeeded', 'succeeded'],
          reminderCount: 1,
        },
      );
    },
  };
}

/** A driver uploads two photos and reports the drop-off. */
async function arrangeUploads(system, { poster, drivers: [driver] }) {
  const { job } = await createTransfer(system, 'picked_up', { poster, driver });
  const eventId = randomUUID();
  const photoIds = [randomUUID(), randomUUID()];

  return {
    async act() {
      for (const id of photoIds) {
        getSuccessBody(await uploadPhoto(system, driver, job, { id, eventId }));
      }
      getSuccessBody(await sendEvent(system, driver, job, { id: eventId, type: 'dropped_off' }));
    },
    verify(state) {
      assert.deepEqual([getStatuses(state, [job]), state.evidence.map(({ id }) => id)], [['completed'], photoIds]);
    },
  };
}

export const WORKLOADS = { payments: arrangePayments, 'a monitor run': arrangeMonitorRun, uploads: arrangeUploads };
