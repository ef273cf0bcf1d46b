import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { getTimeBeforePickup, PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import {
  createTransfer,
  editJob,
  fetchJob,
  fetchNotifications,
  reportStage,
  sendEvent,
} from '../../__tests__/support/jobRequests.js';
import { createTestContext, listRows } from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function runMonitorBeforePickup(...minutesList) {
  for (const minutes of minutesList) {
    await context.runMonitorAt(getTimeBeforePickup(minutes));
  }
}

function listPushRecipientIds(kind) {
  return context.gateways.push.sentMessages.filter((message) => message.kind === kind).map(({ userId }) => userId);
}

async function listReminderThresholds(driver) {
  const reminders = await fetchNotifications(context, driver, 'confirm_reminder');
  return reminders.map(({ details }) => details.thresholdMinutes).reverse();
}

test('releases an unconfirmed job 60 minutes before its pickup', async () => {
  const { job, poster } = await createTransfer(context, 'taken');

  await runMonitorBeforePickup(60);

  const expectedFields = {
    status: 'open',
    driverId: null,
    releaseCount: 1,
    events: [{ type: 'released_auto', actorId: null }],
  };
  assert.partialDeepStrictEqual(await fetchJob(context, poster, job), expectedFields);
});

for (const [status, minutes] of [
  ['taken', 61],
  ['arriving', 59],
]) {
  test(`does not release a job that is ${status} ${minutes} minutes before its pickup`, async () => {
    const { job, poster } = await createTransfer(context, status);

    await runMonitorBeforePickup(minutes);

    assert.equal((await fetchJob(context, poster, job)).status, status);
  });
}

test('releases a job whose driver reported a problem and never confirmed', async () => {
  const { job, driver, poster } = await createTransfer(context, 'taken');
  await reportStage(context, driver, job, { type: 'problem' });

  await runMonitorBeforePickup(60);

  assert.equal((await fetchJob(context, poster, job)).status, 'open');
});

test('keeps the fee of a released job', async () => {
  const { job, driver } = await createTransfer(context, 'taken');

  await runMonitorBeforePickup(60);

  const { assignment } = await fetchJob(context, driver, job);
  assert.deepEqual([assignment.feeOutcome, context.gateways.fee.refunds], ['forfeited', []]);
});

test('notifies the driver and the poster of a release once, also with concurrent runs', async () => {
  const { driver, poster } = await createTransfer(context, 'taken');

  await Promise.all([runMonitorBeforePickup(60), runMonitorBeforePickup(60)]);

  assert.deepEqual(listPushRecipientIds('released'), [driver.id, poster.id]);
});

test('releases each job of a backlog of several batches once', async () => {
  const { poster, driver } = await createTransfer(context, 'taken');
  const pickupTimes = Array.from({ length: 109 }, (_, index) => addMinutes(PICKUP_AT, (index + 1) * 100));
  await Promise.all(pickupTimes.map((pickupAt) => createTransfer(context, 'taken', { poster, driver, pickupAt })));

  await context.runMonitorAt(pickupTimes.at(-1));

  const outcomes = (await listRows(context, 'jobs')).map(({ status, releaseCount }) => ({ status, releaseCount }));
  assert.deepEqual(outcomes, Array(110).fill({ status: 'open', releaseCount: 1 }));
});

test('rejects a confirmation after the release', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  await runMonitorBeforePickup(60);

  const { status, body } = await sendEvent(context, driver, job, { type: 'arriving' });

  assert.deepEqual([status, body], [409, { code: 'job_released', message: 'This job was returned to the pool' }]);
});

test('sends each reminder once', async () => {
  const { driver } = await createTransfer(context, 'taken');

  await runMonitorBeforePickup(91, 90, 89, 70, 69);

  assert.deepEqual(await listReminderThresholds(driver), [90, 70]);
});

test('sends only the later reminder when both are due', async () => {
  const { driver } = await createTransfer(context, 'taken');

  await runMonitorBeforePickup(65, 64);

  assert.deepEqual(await listReminderThresholds(driver), [70]);
});

test('does not remind a driver who has confirmed', async () => {
  const { driver } = await createTransfer(context, 'arriving');

  await runMonitorBeforePickup(90);

  assert.deepEqual(await listReminderThresholds(driver), []);
});

test('reminds again for a new pickup time', async () => {
  const { job, driver, poster } = await createTransfer(context, 'taken');
  await runMonitorBeforePickup(90);
  await editJob(context, poster, job, { pickupAt: addMinutes(PICKUP_AT, 90) });

  await context.runMonitorAt(PICKUP_AT);

  assert.deepEqual(await listReminderThresholds(driver), [90, 90]);
});

test('alerts both sides once when a confirmed driver has not left 30 minutes before the pickup', async () => {
  const { driver, poster } = await createTransfer(context, 'arriving');
  await createTransfer(context, 'en_route');

  await runMonitorBeforePickup(30, 29);

  assert.deepEqual(listPushRecipientIds('at_risk'), [driver.id, poster.id]);
});

test('alerts the poster once when a job is still open 90 minutes before the pickup', async () => {
  const { poster } = await createTransfer(context, 'open');

  await runMonitorBeforePickup(90, 89);

  assert.deepEqual(listPushRecipientIds('at_risk'), [poster.id]);
});

test('does not follow a last-hour release with an alert that the job is still open', async () => {
  await createTransfer(context, 'taken');

  await runMonitorBeforePickup(60, 59);

  assert.deepEqual(listPushRecipientIds('at_risk'), []);
});
