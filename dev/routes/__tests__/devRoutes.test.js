import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { updateProfile } from '@kerbline/backend/src/__tests__/support/accountBuilders.js';
import { getTimeBeforePickup } from '@kerbline/backend/src/__tests__/support/jobBuilders.js';
import { confirmPayment, createPayment, createTransfer } from '@kerbline/backend/src/__tests__/support/jobRequests.js';
import { assertError, createTestContext } from '@kerbline/backend/src/__tests__/support/testContext.js';
import { registerDevRoutes } from '../devRoutes.js';

const context = createTestContext();

beforeEach(() => registerDevRoutes(context.app, context));

function submitCard(providerIntentId, cardNumber) {
  return context.sendRequest('POST', `/dev/fee-intents/${providerIntentId}/card`, { body: { cardNumber } });
}

test('runs the monitor at the time that the clock is set to, and logs its messages', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  await updateProfile(context, driver, { whatsappOptIn: true });

  await context.sendRequest('PUT', '/dev/clock', { body: { now: getTimeBeforePickup(90) } });

  const { body } = await context.sendRequest('GET', '/dev/gateway-log');
  assert.deepEqual(body.whatsapp, [{ phone: driver.phone, kind: 'confirm_reminder', jobId: job.id }]);
});

for (const [cardNumber, expectedStatus] of Object.entries({ '4242 4242 4242 4242': 200, '4000 0000 0000 0002': 402 })) {
  test(`a confirmation has status ${expectedStatus} after card ${cardNumber}`, async () => {
    const { job, driver } = await createTransfer(context, 'open');
    const { body: payment } = await createPayment(context, driver, job);

    await submitCard(payment.providerIntentId, cardNumber);

    assert.equal((await confirmPayment(context, driver, payment)).status, expectedStatus);
  });
}

test('rejects a card for an unknown intent', async () => {
  assertError(await submitCard('pi_unknown', '4242424242424242'), 404, 'not_found');
});
