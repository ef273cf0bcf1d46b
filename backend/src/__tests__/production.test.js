// Runs the production entry points as processes, with every gateway pointed at a loopback server.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { addMinutes, MINUTES_PER_DAY } from '@kerbline/domain';
import { ACCEPTED_CARD_NUMBER } from '../../../dev/fakes/gateways/fakeFeeGateway.js';
import { PASSWORD, registerDriver, requestPasswordReset, signIn, updateProfile } from './support/accountBuilders.js';
import {
  confirmPayment,
  createPayment,
  createTransfer,
  editJob,
  getSuccessBody,
  sendEvent,
} from './support/jobRequests.js';
import { startHttpStub, startSmtpServer } from './support/loopbackServers.js';
import { IBAN, savePayoutAccount } from './support/payoutBuilders.js';
import { buildEnvironment, observeProcess, startProcess, startServerProcess } from './support/serverProcess.js';
import { startStripeStub, STRIPE_KEYS } from './support/stripeStub.js';
import { assertError, createTestContext } from './support/testContext.js';

const REPOSITORY_URL = new URL('../../..', import.meta.url);
const MAIN_URL = new URL('../main.js', import.meta.url);
const PAYOUTS_COMMAND_URL = new URL('../payoutsCommand.js', import.meta.url);
const NEW_PASSWORD = 'a new password';

const context = createTestContext();

async function startGatewayStubs(t) {
  const [stripe, smtp, whatsapp] = await Promise.all([
    startStripeStub(t),
    startSmtpServer(t),
    startHttpStub(t, () => ({ body: { messages: [{ id: 'wamid.1' }] } })),
  ]);
  const environment = buildEnvironment({
    DATABASE_URL: context.databaseUrl,
    EVIDENCE_DIRECTORY: context.directory,
    STRIPE_API_URL: stripe.url,
    SMTP_URL: smtp.url,
    WHATSAPP_API_URL: whatsapp.url,
    WHATSAPP_ACCESS_TOKEN: 'whatsapp-secret',
    WHATSAPP_PHONE_NUMBER_ID: '1001',
  });
  return { stripe, smtp, whatsapp, environment };
}

async function startProduction(t, extraVariables) {
  const { environment, ...stubs } = await startGatewayStubs(t);
  return { ...stubs, server: await startServerProcess(t, MAIN_URL, { ...environment, ...extraVariables }) };
}

test('exits with one message when the environment is incomplete', async () => {
  const { exitCode, stderr } = await startProcess(MAIN_URL, {}).exit;

  assert.equal(exitCode, 1);
  assert.match(stderr, /^Kerbline cannot start\. Invalid environment.*:\n( {2}\w+ is missing: .*\n)+$/);
});

test('charges a fee, and has sent its WhatsApp message and refund when it exits on SIGTERM', async (t) => {
  const { server, stripe, whatsapp } = await startProduction(t);
  const pickupAt = addMinutes(new Date(), MINUTES_PER_DAY);
  const { job, driver, poster } = await createTransfer(server, 'open', { pickupAt });
  await updateProfile(server, driver, { whatsappOptIn: true });

  const payment = getSuccessBody(await createPayment(server, driver, job));
  stripe.submitCard(payment.providerIntentId, ACCEPTED_CARD_NUMBER);
  const takenJob = getSuccessBody(await confirmPayment(server, driver, payment));
  await editJob(server, poster, takenJob, { pickupAt: addMinutes(pickupAt, 30) });
  await sendEvent(server, poster, job, { type: 'cancelled' });
  const { exitCode } = await server.stop();

  assert.partialDeepStrictEqual(
    [...stripe.state.refunds.values()],
    [{ payment_intent: payment.providerIntentId, amount: 1500 }],
  );
  assert.deepEqual([whatsapp.requests.length, exitCode], [1, 0]);
});

/** Requests a reset mail, opens its link and sets NEW_PASSWORD. Returns the link's token. */
async function resetPasswordByMail({ server, smtp }, email) {
  await requestPasswordReset(server, email);
  const { text } = await smtp.firstMail;
  const [, path, token] = /https:\/\/api\.example\.com(\/reset-password\?token=(\S+))/.exec(text);
  await server.sendRequest('GET', path);
  await server.sendRequest('POST', '/auth/reset', { body: { token, password: NEW_PASSWORD } });
  return token;
}

test('resets a password by mail', async (t) => {
  const { server, smtp } = await startProduction(t);
  const { email } = await registerDriver(server);

  await resetPasswordByMail({ server, smtp }, email);

  assert.equal((await signIn(server, email, NEW_PASSWORD)).status, 200);
});

test('logs requests as JSON without any secret', async (t) => {
  const { server, smtp } = await startProduction(t);
  const driver = await registerDriver(server);
  await savePayoutAccount(server, driver);
  const resetToken = await resetPasswordByMail({ server, smtp }, driver.email);
  await signIn(server, driver.email, NEW_PASSWORD);

  const { stdout } = await server.stop();

  const logLines = stdout.trim().split('\n');
  const secrets = [resetToken, driver.token, PASSWORD, NEW_PASSWORD, IBAN, STRIPE_KEYS.secretKey];
  assert.partialDeepStrictEqual(
    logLines.map((line) => JSON.parse(line)),
    [{ req: { path: '/reset-password' } }],
  );
  assert.deepEqual(
    secrets.filter((secret) => stdout.includes(secret)),
    [],
  );
});

test('finishes a request that is in progress at SIGTERM', async (t) => {
  const valhalla = await startHttpStub(t, async () => {
    server.stop();
    await server.waitForOutput(/Stopping/);
    return { status: 500 };
  });
  const { server } = await startProduction(t, { VALHALLA_URL: valhalla.url });

  const { job } = await createTransfer(server, 'open', { pickupAt: addMinutes(new Date(), MINUTES_PER_DAY) });

  assert.deepEqual([job.status, (await server.exit).exitCode], ['open', 0]);
});

test('stops the server when `npm start` receives SIGTERM', async (t) => {
  const { environment } = await startGatewayStubs(t);
  // Blank values override those of a developer's .env file.
  const env = { ...environment, PATH: process.env.PATH, PORT: '0', HOST: '', LOG_LEVEL: '', REDIS_URL: '' };
  const npm = observeProcess(spawn('npm', ['start', '--no-update-notifier'], { cwd: REPOSITORY_URL, env }));
  const { pid: serverProcessId } = JSON.parse(await npm.waitForOutput(/\{.*Server listening.*\}/));

  npm.stop();
  const [exitCode] = await once(npm.childProcess, 'exit');

  // A server that missed the signal would outlive the test run.
  t.after(() => exitCode !== 0 && process.kill(serverProcessId));
  assert.equal(exitCode, 0);
});

test('has no /dev routes', async (t) => {
  const { server } = await startProduction(t);

  assertError(await server.sendRequest('GET', '/dev/gateway-log'), 404, 'not_found');
  assertError(await server.sendRequest('PUT', '/dev/clock', { body: { now: new Date() } }), 404, 'not_found');
});

test('runs the payouts command with the database URL and the key alone', async () => {
  await createTransfer(context, 'completed');
  const environment = {
    DATABASE_URL: context.databaseUrl,
    IBAN_ENCRYPTION_KEY: context.config.ibanEncryptionKey.toString('hex'),
  };

  const { exitCode, stdout } = await startProcess(PAYOUTS_COMMAND_URL, environment, ['list-due']).exit;

  assert.equal(exitCode, 0);
  assert.match(stdout, /,EUR,90\.00,/);
});
