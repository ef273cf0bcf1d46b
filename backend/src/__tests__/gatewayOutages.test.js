// Each production adapter is pointed at a loopback server that accepts connections and never responds.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@kerbline/domain';
import { createSmtpMailGateway } from '../gateways/smtpMailGateway.js';
import { createValhallaRoutingGateway } from '../gateways/valhallaRoutingGateway.js';
import { createWhatsappMessageGateway } from '../gateways/whatsappMessageGateway.js';
import { RECOVERY_WAIT_OPTIONS } from './faults/settings.js';
import { registerAccount, requestPasswordReset, updateProfile } from './support/accountBuilders.js';
import { getTimeBeforePickup } from './support/jobBuilders.js';
import { confirmPayment, createTransfer, fetchJob, payFee, sendEvent } from './support/jobRequests.js';
import { startHttpStub } from './support/loopbackServers.js';
import { createStubbedFeeGateway } from './support/stripeClient.js';
import { startStripeStub } from './support/stripeStub.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { assertError, createTestContext, startExtraInstance } from './support/testContext.js';

const TIMEOUT_MS = 100;

const context = createTestContext();

function startUnresponsiveServer(t) {
  return startHttpStub(t, () => undefined);
}

/** `instance` reaches Stripe through an unresponsive `proxy`. `healthyInstance` is for a test's arrangement. */
async function startStripeOutage(t) {
  const stripe = await startStripeStub(t);
  const proxy = await startTcpProxy(t, stripe.url);
  proxy.setResponsive(false);
  const startWithOptions = (options) =>
    startExtraInstance(t, context, { gatewayOverrides: { fee: createStubbedFeeGateway(stripe, options) } });
  const instance = await startWithOptions({ apiUrl: proxy.url, timeoutMs: TIMEOUT_MS });
  return { stripe, proxy, instance, healthyInstance: await startWithOptions() };
}

function runMonitorUntil(t, instance, assertRecovered) {
  return t.waitFor(async () => {
    await instance.runMonitorAt(addMinutes(instance.clock.now(), 1));
    await assertRecovered();
  }, RECOVERY_WAIT_OPTIONS);
}

test('responds 503 to a confirmation while Stripe times out, and assigns the job afterwards', async (t) => {
  const { proxy, instance, healthyInstance } = await startStripeOutage(t);
  const { job, driver } = await createTransfer(healthyInstance, 'open');
  const payment = await payFee(healthyInstance, driver, job);

  const response = await confirmPayment(instance, driver, payment);
  proxy.setResponsive(true);

  assertError(response, 503, 'payment_gateway_unavailable');
  await runMonitorUntil(t, instance, async () => assert.equal((await fetchJob(instance, driver, job)).status, 'taken'));
});

test('accepts a cancellation while Stripe times out, and refunds the fee afterwards', async (t) => {
  const { stripe, proxy, instance, healthyInstance } = await startStripeOutage(t);
  const { job, poster } = await createTransfer(healthyInstance, 'taken');

  const { body } = await sendEvent(instance, poster, job, { type: 'cancelled' });
  proxy.setResponsive(true);

  assert.equal(body.status, 'cancelled');
  await runMonitorUntil(t, instance, () => assert.equal(stripe.state.refunds.size, 1));
});

test('posts a job with an approximate distance while Valhalla times out', async (t) => {
  const { url } = await startUnresponsiveServer(t);
  const routing = createValhallaRoutingGateway({ url, timeoutMs: TIMEOUT_MS });
  const instance = await startExtraInstance(t, context, { gatewayOverrides: { routing } });

  const { job } = await createTransfer(instance, 'open');

  assert.equal(job.isDistanceApproximate, true);
});

test('leaves a reminder to the next monitor run when WhatsApp times out', async (t) => {
  const { url } = await startUnresponsiveServer(t);
  const message = createWhatsappMessageGateway({ apiUrl: url, phoneNumberId: '1001', timeoutMs: TIMEOUT_MS });
  const instance = await startExtraInstance(t, context, { gatewayOverrides: { message } });
  const { driver } = await createTransfer(instance, 'taken');
  await updateProfile(instance, driver, { whatsappOptIn: true });

  await instance.runMonitorAt(getTimeBeforePickup(90));
  await context.runMonitorAt(getTimeBeforePickup(89));

  assert.deepEqual(
    context.gateways.message.sentMessages.map(({ kind }) => kind),
    ['confirm_reminder'],
  );
});

test('accepts a password reset request and logs the failure when SMTP times out', async (t) => {
  const { host } = new URL((await startUnresponsiveServer(t)).url);
  const smtpGateway = createSmtpMailGateway({ url: `smtp://${host}?greetingTimeout=${TIMEOUT_MS}` });
  t.mock.method(context.gateways.mail, 'send', smtpGateway.send);
  const errorLog = t.mock.method(context.logger, 'error', () => {}).mock;
  const { email } = await registerAccount(context);

  const { status } = await requestPasswordReset(context, email);

  assert.deepEqual([status, errorLog.calls.map((call) => call.arguments[0].err.code)], [202, ['ETIMEDOUT']]);
});
