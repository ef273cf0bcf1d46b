import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  arrangeWorkload,
  assertRecovery,
  registerWorkloadUsers,
  runSteps,
  sampleStepNumbers,
} from '../../__tests__/faults/interruptions.js';
import { DISCONNECT_COUNT, RAISED_REQUEST_LIMITS, RECOVERY_WAIT_OPTIONS } from '../../__tests__/faults/settings.js';
import { trackRequests } from '../../__tests__/faults/systemState.js';
import { WORKLOADS } from '../../__tests__/faults/workloads.js';
import { registerAccount } from '../../__tests__/support/accountBuilders.js';
import { getTimeBeforePickup } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchJob } from '../../__tests__/support/jobRequests.js';
import { createStubbedFeeGateway } from '../../__tests__/support/stripeClient.js';
import { startStripeStub } from '../../__tests__/support/stripeStub.js';
import { startTcpProxy } from '../../__tests__/support/tcpProxy.js';
import { createTestContext, startExtraInstance } from '../../__tests__/support/testContext.js';
import { findJobForUpdate } from '../../jobs/jobRepository.js';
import { connectDatabaseWithTimeout, isDatabaseReachable, isTransientDatabaseError } from '../connection.js';
import { runTransaction } from '../transaction.js';

// A loaded machine can exceed the short timeout by itself, so the tests that use it retry what must succeed.
const SHORT_TIMEOUT_MS = 300;
const LONG_TIMEOUT_MS = 60_000;
const DISCONNECTS_PER_WORKLOAD = Math.ceil(DISCONNECT_COUNT / Object.keys(WORKLOADS).length);

const context = createTestContext();

async function startProxiedInstance(t, timeoutMs, gatewayOverrides) {
  const proxy = await startTcpProxy(t, context.databaseUrl, 3306);
  const database = connectDatabaseWithTimeout(proxy.url, timeoutMs);
  const config = { requestLimits: RAISED_REQUEST_LIMITS };
  const instance = await startExtraInstance(t, context, { database, config, gatewayOverrides });
  t.after(() => database.destroy());
  return { instance, proxy };
}

function waitForSuccess(t, sendRequest) {
  return t.waitFor(async () => assert.equal((await sendRequest()).status, 200), RECOVERY_WAIT_OPTIONS);
}

const OUTAGES = { 'drops its connections': 'setAvailable', 'stops responding': 'setResponsive' };

for (const [description, setterName] of Object.entries(OUTAGES)) {
  test(`responds 503 while the database ${description}, and recovers`, async (t) => {
    const user = await registerAccount(context);
    const { instance, proxy } = await startProxiedInstance(t, SHORT_TIMEOUT_MS);
    const sendRequest = (url) => instance.sendRequest('GET', url, { user });
    await waitForSuccess(t, () => sendRequest('/me'));

    proxy[setterName](false);
    // More requests than the pool has connections.
    const responses = await Promise.all([...Array(30).fill('/me'), '/health'].map(sendRequest));
    proxy[setterName](true);

    const errors = responses.map(({ status, body }) => `${status} ${body.code}`);
    assert.deepEqual(new Set(errors), new Set(['503 service_unavailable']));
    await waitForSuccess(t, () => sendRequest('/me'));
  });
}

test('releases a job that an instance had locked when it lost its network', async (t) => {
  const { job, poster } = await createTransfer(context, 'taken');
  const { instance, proxy } = await startProxiedInstance(t, SHORT_TIMEOUT_MS);
  let isLocked = false;
  const lockJobAndDisconnect = () =>
    runTransaction(instance, async ({ database }) => {
      await findJobForUpdate(database, job.id);
      proxy.setResponsive(false);
      isLocked = true;
    });

  await t.waitFor(async () => {
    await assert.rejects(lockJobAndDisconnect, isTransientDatabaseError);
    assert.ok(isLocked);
  }, RECOVERY_WAIT_OPTIONS);

  await t.waitFor(async () => {
    await context.runMonitorAt(getTimeBeforePickup(60));
    assert.equal((await fetchJob(context, poster, job)).status, 'open');
  }, RECOVERY_WAIT_OPTIONS);
});

test('leaves no timer for a query whose connection dropped', async (t) => {
  const countTimers = () => process.getActiveResourcesInfo().filter((type) => type === 'Timeout').length;
  const initialTimerCount = countTimers();
  const proxy = await startTcpProxy(t, context.databaseUrl, 3306);
  const database = connectDatabaseWithTimeout(proxy.url, LONG_TIMEOUT_MS);
  await isDatabaseReachable(database);
  proxy.traffic.once('request', () => proxy.setAvailable(false));

  const isReachable = await isDatabaseReachable(database);
  await database.destroy();

  assert.equal(isReachable, false);
  assert.ok(countTimers() <= initialTimerCount);
});

async function startProxiedSystem(t) {
  const stripe = await startStripeStub(t);
  const { instance, proxy } = await startProxiedInstance(t, LONG_TIMEOUT_MS, { fee: createStubbedFeeGateway(stripe) });
  // The monitor and the background tasks log each step that an outage interrupts.
  t.mock.method(instance.logger, 'error', () => {});
  const acknowledgedWrites = [];
  return {
    ...instance,
    // The test's own queries bypass the proxy.
    database: context.database,
    stripe,
    acknowledgedWrites,
    proxies: [proxy],
    sendRequest: trackRequests(instance.sendRequest, acknowledgedWrites),
    waitForBackgroundTasks: instance.backgroundTasks.waitUntilIdle,
  };
}

async function disconnectAtStep(system, workload, lastStepNumber) {
  const [proxy] = system.proxies;
  try {
    await runSteps(system, workload, (stepNumber) => proxy.setAvailable(stepNumber < lastStepNumber));
  } catch (error) {
    assert.match(error.message, /responded 503 The database is unavailable$/);
  } finally {
    proxy.setAvailable(true);
  }
}

for (const [name, arrange] of Object.entries(WORKLOADS)) {
  test(`recovers from connections that drop during ${name}`, async (t) => {
    const system = await startProxiedSystem(t);
    const users = await registerWorkloadUsers(system);
    const stepCount = await runSteps(system, await arrangeWorkload(system, arrange, users));
    t.diagnostic(`${stepCount} steps`);

    for (const stepNumber of sampleStepNumbers(stepCount, DISCONNECTS_PER_WORKLOAD)) {
      const workload = await arrangeWorkload(system, arrange, users);

      await disconnectAtStep(system, workload, stepNumber);

      await assertRecovery(system, workload).catch((cause) => {
        throw new Error(`No recovery from a disconnect at step ${stepNumber}`, { cause });
      });
    }
  });
}
