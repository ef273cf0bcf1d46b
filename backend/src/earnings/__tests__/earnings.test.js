import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subtractMinutes } from '@kerbline/domain';
import { registerDriver } from '../../__tests__/support/accountBuilders.js';
import {
  confirmPayment,
  createTransfer,
  fetchResource,
  payFee,
  sendEvent,
  takeJob,
} from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

function fetchEarnings(driver, tz = 'Europe/Malta') {
  return fetchResource(context, driver, '/me/earnings', { tz });
}

/** Completes one job with net earnings of 7500 at each of the ascending `pickupTimes`, and returns the driver. */
async function completeJobsAt(...pickupTimes) {
  context.clock.setTime(pickupTimes[0]);
  const driver = await registerDriver(context);
  for (const pickupAt of pickupTimes) {
    context.clock.setTime(subtractMinutes(pickupAt, 180));
    await createTransfer(context, 'completed', { driver, pickupAt });
  }
  return driver;
}

async function createDriverWithAdjustments() {
  const { job: releasedJob, driver } = await createTransfer(context, 'taken', { fee: 1000 });
  await sendEvent(context, driver, releasedJob, { type: 'released_manual' });
  context.clock.advanceMinutes(1);
  const { job: lostJob, driver: otherDriver } = await createTransfer(context, 'open', { fee: 700 });
  const payment = await payFee(context, driver, lostJob);
  await takeJob(context, otherDriver, lostJob);
  await confirmPayment(context, driver, payment);
  return driver;
}

test('returns empty periods for a new driver', async () => {
  const emptyPeriods = { week: [], month: [], allTime: [] };

  const earnings = await fetchEarnings(await registerDriver(context));

  assert.deepEqual(earnings, { ...emptyPeriods, series: emptyPeriods, payouts: [] });
});

test('reports card jobs net, and cash jobs gross with their fees', async () => {
  const { driver } = await createTransfer(context, 'completed', { earnings: 9000, fee: 1500 });
  await createTransfer(context, 'completed', { driver, paymentMethod: 'cash', earnings: 4000, fee: 600 });

  const { week } = await fetchEarnings(driver);

  assert.partialDeepStrictEqual(week, [{ jobCount: 2, cardNet: 7500, cashGross: 4000, cashFees: 600 }]);
});

test('keeps currencies apart', async () => {
  const { driver } = await createTransfer(context, 'completed', { currency: 'GBP', earnings: 5000 });
  await createTransfer(context, 'completed', { driver });

  const { allTime } = await fetchEarnings(driver);

  assert.deepEqual(
    allTime.map(({ currency, cardNet }) => `${cardNet} ${currency}`),
    ['7500 EUR', '3500 GBP'],
  );
});

test('accounts for every charged fee', async () => {
  const driver = await createDriverWithAdjustments();
  await createTransfer(context, 'completed', { driver, fee: 1500 });
  await createTransfer(context, 'taken', { driver, fee: 200 });

  const { month } = await fetchEarnings(driver);

  assert.partialDeepStrictEqual(month, [
    { forfeitedFees: 1000, refundedFees: 700, pendingFees: 200, chargedFees: 3400 },
  ]);
});

test('pages through the refunded and forfeited fees, newest first', async () => {
  const driver = await createDriverWithAdjustments();

  const firstPage = await fetchResource(context, driver, '/me/fee-adjustments', { limit: 1 });
  const secondPage = await fetchResource(context, driver, '/me/fee-adjustments', { cursor: firstPage.nextCursor });

  const adjustments = [...firstPage.items, ...secondPage.items];
  assert.deepEqual(
    adjustments.map(({ amount, outcome }) => `${amount} ${outcome}`),
    ['700 refunded', '1000 forfeited'],
  );
});

test('bounds a week by local midnights when daylight saving time starts within it', async () => {
  const driver = await completeJobsAt(
    '2027-03-21T22:59:00Z',
    '2027-03-21T23:00:00Z',
    '2027-03-28T21:59:00Z',
    '2027-03-28T22:00:00Z',
  );

  const { series } = await fetchEarnings(driver);

  assert.deepEqual(series.week, [
    { currency: 'EUR', date: '2027-03-22', amount: 7500 },
    { currency: 'EUR', date: '2027-03-28', amount: 7500 },
  ]);
});

test("assigns a job to a month in the phone's zone, not in the job's", async () => {
  const driver = await completeJobsAt('2027-01-31T22:00:00Z');
  context.clock.setTime('2027-02-10T12:00:00Z');

  const [maltaEarnings, istanbulEarnings] = [
    await fetchEarnings(driver),
    await fetchEarnings(driver, 'Europe/Istanbul'),
  ];

  assert.deepEqual([maltaEarnings.month.length, istanbulEarnings.month.length], [0, 1]);
});

test('sums the all-time series by month', async () => {
  const driver = await completeJobsAt('2027-01-20T12:00:00Z', '2027-02-02T12:00:00Z', '2027-02-16T12:00:00Z');

  const { series } = await fetchEarnings(driver);

  assert.deepEqual(
    series.allTime.map(({ date, amount }) => `${date} ${amount}`),
    ['2027-01-01 7500', '2027-02-01 15000'],
  );
});

test('counts a job from more than 12 months ago in the all-time total only', async () => {
  const { driver } = await createTransfer(context, 'completed');
  await context.database
    .updateTable('jobs')
    .set({ pickupAt: new Date('2025-06-01T12:00:00Z') })
    .execute();

  const { allTime, series } = await fetchEarnings(driver);

  assert.deepEqual([allTime[0].jobCount, series.allTime], [1, []]);
});

test('rejects an unknown time zone', async () => {
  const user = await registerDriver(context);

  const { body } = await context.sendRequest('GET', '/me/earnings', { user, query: { tz: 'Europe/Atlantis' } });

  assert.deepEqual(body.fieldErrors, { tz: 'invalid' });
});
