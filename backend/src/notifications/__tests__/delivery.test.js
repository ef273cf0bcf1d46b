import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { updateProfile } from '../../__tests__/support/accountBuilders.js';
import { createOffer } from '../../__tests__/support/fleetBuilders.js';
import { getTimeBeforePickup, PICKUP_AT } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, editJob, reportStage } from '../../__tests__/support/jobRequests.js';
import { createTestContext, listRows, rejectNextCall, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

function listWhatsappKinds() {
  return context.gateways.message.sentMessages.map(({ kind }) => kind);
}

async function createOptedInTransfer(status, actor = 'driver') {
  const transfer = await createTransfer(context, status);
  await updateProfile(context, transfer[actor], { whatsappOptIn: true });
  return transfer;
}

test('retries a failed delivery at the next monitor run', async (t) => {
  rejectNextCall(t, context.gateways.push, 'send');
  const { driver, poster } = await createTransfer(context, 'taken');

  await context.runMonitorAt(addMinutes(START_TIME, 1));

  assert.deepEqual(
    context.gateways.push.sentMessages.map(({ userId }) => userId),
    [poster.id, driver.id],
  );
});

test('queues no delivery of an inbox notification without a push gateway', async () => {
  delete context.gateways.push;

  await createOffer(context);

  await context.backgroundTasks.waitUntilIdle();
  const [{ attemptCount, nextAttemptAt }] = await listRows(context, 'notifications');
  assert.deepEqual({ attemptCount, nextAttemptAt }, { attemptCount: 0, nextAttemptAt: null });
});

test('stops after 5 failed delivery attempts', async (t) => {
  const send = t.mock.method(context.gateways.push, 'send', () => Promise.reject(new Error('Unreachable')));
  await createOffer(context);

  for (const minutes of [10, 20, 30, 40, 60, 80]) {
    await context.runMonitorAt(addMinutes(START_TIME, minutes));
  }

  assert.equal(send.mock.callCount(), 5);
});

test('sends both reminders and the release by WhatsApp to an opted-in driver', async () => {
  await createOptedInTransfer('taken');

  for (const minutes of [90, 70, 60]) {
    await context.runMonitorAt(getTimeBeforePickup(minutes));
  }

  assert.deepEqual(listWhatsappKinds(), ['confirm_reminder', 'confirm_reminder', 'released']);
});

test("sends a WhatsApp message to the user's phone in the user's language", async () => {
  const { driver } = await createOptedInTransfer('taken');
  await updateProfile(context, driver, { language: 'tr' });

  await context.runMonitorAt(getTimeBeforePickup(90));

  assert.partialDeepStrictEqual(context.gateways.message.sentMessages, [{ phone: driver.phone, language: 'tr' }]);
});

test('does not retry a WhatsApp message after the user has opted out', async (t) => {
  rejectNextCall(t, context.gateways.message, 'send');
  const { driver } = await createOptedInTransfer('taken');
  await context.runMonitorAt(getTimeBeforePickup(90));
  await updateProfile(context, driver, { whatsappOptIn: false });

  await context.runMonitorAt(getTimeBeforePickup(70));

  assert.deepEqual(listWhatsappKinds(), []);
});

test('sends a changed pickup time by WhatsApp, and no other change', async () => {
  const { job, poster } = await createOptedInTransfer('taken');

  const { body: editedJob } = await editJob(context, poster, job, { luggage: 5 });
  await editJob(context, poster, editedJob, { pickupAt: addMinutes(PICKUP_AT, 30) });

  assert.deepEqual(listWhatsappKinds(), ['changed']);
});

const LAST_HOUR_CASES = [
  { type: 'cancelled', actor: 'poster', recipient: 'driver', minutes: 60, expectedKinds: ['cancelled'] },
  { type: 'cancelled', actor: 'poster', recipient: 'driver', minutes: 61, expectedKinds: [] },
  { type: 'problem', actor: 'driver', recipient: 'poster', minutes: 60, expectedKinds: ['problem'] },
];

for (const { type, actor, recipient, minutes, expectedKinds } of LAST_HOUR_CASES) {
  test(`sends ${expectedKinds.length} WhatsApp messages for event ${type} ${minutes} minutes ahead`, async () => {
    const transfer = await createOptedInTransfer('arriving', recipient);
    context.clock.setTime(getTimeBeforePickup(minutes));

    await reportStage(context, transfer[actor], transfer.job, { type });

    assert.deepEqual(listWhatsappKinds(), expectedKinds);
  });
}
