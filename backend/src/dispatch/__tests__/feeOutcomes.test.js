import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, MINUTES_PER_DAY } from '@kerbline/domain';
import { getTimeBeforePickup, PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import {
  createTransfer,
  editJob,
  fetchJob,
  getSuccessBody,
  reportStage,
  sendEvent,
} from '../../__tests__/support/jobRequests.js';
import { createTestContext, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

function reportProblem({ driver, job }, reasonCode) {
  return reportStage(context, driver, job, { type: 'problem', reasonCode });
}

const DRIVER_RELEASE = { actor: 'driver', type: 'released_manual' };
const REPLACEMENT = { actor: 'poster', type: 'released_manual' };
const CANCELLATION = { actor: 'poster', type: 'cancelled' };

const FEE_OUTCOME_CASES = {
  'the driver releases 24 hours ahead': {
    ...DRIVER_RELEASE,
    pickupAt: addMinutes(START_TIME, MINUTES_PER_DAY),
    expected: 'refunded',
  },
  'the driver releases 3 hours ahead': { ...DRIVER_RELEASE, expected: 'forfeited' },
  'the driver releases after an address change': {
    ...DRIVER_RELEASE,
    arrange: ({ poster, job }) => editJob(context, poster, job, { pickupAddress: 'Departures, Luqa' }),
    expected: 'refunded',
  },
  'the driver releases after a change of the notes': {
    ...DRIVER_RELEASE,
    arrange: ({ poster, job }) => editJob(context, poster, job, { notes: 'Child seat' }),
    expected: 'forfeited',
  },
  'the driver releases after a delay': {
    ...DRIVER_RELEASE,
    status: 'arriving',
    arrange: ({ poster, job }) =>
      sendEvent(context, poster, job, { type: 'delayed', pickupAt: addMinutes(PICKUP_AT, 45) }),
    expected: 'refunded',
  },
  'the poster cancels': { ...CANCELLATION, expected: 'refunded' },
  'the poster cancels after a no-show': {
    ...CANCELLATION,
    arrange: (transfer) => reportProblem(transfer, 'passenger_no_show'),
    expected: 'refunded',
  },
  'the poster cancels because the driver never left': {
    ...CANCELLATION,
    status: 'arriving',
    arrange: () => context.clock.setTime(PICKUP_AT),
    expected: 'forfeited',
  },
  'the poster replaces an at-risk driver': {
    ...REPLACEMENT,
    status: 'arriving',
    arrange: () => context.clock.setTime(getTimeBeforePickup(30)),
    expected: 'refunded',
  },
  'the poster replaces a driver with a vehicle problem': {
    ...REPLACEMENT,
    arrange: (transfer) => reportProblem(transfer, 'vehicle_problem'),
    expected: 'forfeited',
  },
};

for (const [description, testCase] of Object.entries(FEE_OUTCOME_CASES)) {
  const { actor, type, status = 'taken', pickupAt = PICKUP_AT, arrange, expected } = testCase;

  test(`the fee is ${expected} when ${description}`, async () => {
    const transfer = await createTransfer(context, status, { pickupAt });
    await arrange?.(transfer);

    getSuccessBody(await sendEvent(context, transfer[actor], transfer.job, { type }));

    const { assignment } = await fetchJob(context, transfer.driver, transfer.job);
    assert.equal(assignment.feeOutcome, expected);
    assert.equal(context.gateways.fee.refunds.length, expected === 'refunded' ? 1 : 0);
  });
}
