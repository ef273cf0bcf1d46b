import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { RECOVERY_WAIT_OPTIONS } from './faults/settings.js';
import { registerAccount, registerDriver, signIn } from './support/accountBuilders.js';
import { connectToHub } from './support/hubClient.js';
import { createTransfer, getTimeBeforePickup, sendEvent } from './support/jobBuilders.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { assertError, createTestContext, startInstance } from './support/testContext.js';

const redisUrl = process.env.REDIS_URL;

describe('two instances', { skip: !redisUrl && 'REDIS_URL is not set' }, () => {
  const context = createTestContext();

  /** The `second` instance reaches Redis through a proxy, which `setRedisAvailable` controls. */
  async function startInstances(t) {
    const proxy = await startTcpProxy(t, redisUrl, 6379);
    const keyPrefix = `kerbline:test:${randomUUID()}:`;
    const [first, second] = await Promise.all(
      [redisUrl, proxy.url].map((url) => startInstance({ ...context, config: { redis: { url, keyPrefix } } })),
    );
    t.after(() => Promise.all([first.app.close(), second.app.close()]));

    async function setRedisAvailable(isAvailable) {
      proxy.setAvailable(isAvailable);
      await t.waitFor(() => assert.equal(second.eventBus.isConnected(), isAvailable), RECOVERY_WAIT_OPTIONS);
    }

    return { first, second, proxy, setRedisAvailable };
  }

  test('delivers a job that is posted on one instance to a driver on the other', async (t) => {
    const { first, second } = await startInstances(t);
    const client = await connectToHub(second, await registerDriver(second));

    const { job } = await createTransfer(first, 'open');

    assert.deepEqual(
      (await client.readEvents('jobChanged', first)).map(({ jobId }) => jobId),
      [job.id],
    );
  });

  for (const [kind, minutes] of Object.entries({ confirm_reminder: 90, released: 60 })) {
    test(`sends each driver one ${kind} notification when both monitors run at once`, async (t) => {
      const { first, second } = await startInstances(t);
      const transfers = await Promise.all(Array.from({ length: 10 }, () => createTransfer(first, 'taken')));

      await Promise.all([first, second].map((instance) => instance.runMonitorAt(getTimeBeforePickup(minutes))));

      const messages = [first, second]
        .flatMap(({ gateways }) => gateways.push.sentMessages)
        .filter((message) => message.kind === kind);
      const messageCounts = transfers.map(({ driver }) => messages.filter(({ userId }) => userId === driver.id).length);
      assert.deepEqual(messageCounts, Array(10).fill(1));
    });
  }

  test('closes a socket on one instance when its session signs out on the other', async (t) => {
    const { first, second } = await startInstances(t);
    const user = await registerAccount(first);
    const client = await connectToHub(second, user);

    await first.sendRequest('POST', '/auth/logout', { user });

    assert.deepEqual(await client.readFrame(), [{ type: 7, error: 'The session was revoked', allowReconnect: false }]);
  });

  test('shares the rate limits', async (t) => {
    const { first, second } = await startInstances(t);
    const body = { email: 'luke@example.com' };

    const responses = await Promise.all(
      [first, second, first, second, first, second].map((instance) =>
        instance.sendRequest('POST', '/auth/forgot', { body }),
      ),
    );

    assert.equal(responses.filter(({ status }) => status === 429).length, 1);
  });

  test('asks its clients to reconnect when Redis is lost, and refuses them meanwhile', async (t) => {
    const { second, setRedisAvailable } = await startInstances(t);
    const user = await registerAccount(second);
    const client = await connectToHub(second, user);

    await setRedisAvailable(false);

    assert.deepEqual(await client.readFrame(), [{ type: 7, allowReconnect: true }]);
    await assert.rejects(connectToHub(second, user), /503/);
  });

  test('accepts a confirmation without Redis', async (t) => {
    const { second, setRedisAvailable } = await startInstances(t);
    const { job, driver } = await createTransfer(second, 'taken');
    await setRedisAvailable(false);

    const { body } = await sendEvent(second, driver, job, { type: 'arriving' });

    assert.equal(body.status, 'arriving');
  });

  test('accepts a confirmation while Redis stops responding, and reconnects afterwards', async (t) => {
    const { second, proxy } = await startInstances(t);
    const { job, driver } = await createTransfer(second, 'taken');
    proxy.setResponsive(false);

    const { body } = await sendEvent(second, driver, job, { type: 'arriving' });
    proxy.setResponsive(true);

    assert.equal(body.status, 'arriving');
    await t.waitFor(async () => assert.equal((await signIn(second, driver.email)).status, 200), RECOVERY_WAIT_OPTIONS);
  });

  test('refuses a sign-in that it cannot count without Redis', async (t) => {
    const { second, setRedisAvailable } = await startInstances(t);
    const { email } = await registerAccount(second);

    await setRedisAvailable(false);

    assertError(await signIn(second, email), 503, 'service_unavailable');
  });

  test("asks the other instance's clients to reconnect after it failed to publish", async (t) => {
    const { first, second, setRedisAvailable } = await startInstances(t);
    const client = await connectToHub(first, await registerDriver(first));
    await setRedisAvailable(false);
    await createTransfer(second, 'open');

    await setRedisAvailable(true);

    assert.deepEqual(await client.readFrame(), [{ type: 7, allowReconnect: true }]);
  });

  test('delivers events again when Redis is back', async (t) => {
    const { first, second, setRedisAvailable } = await startInstances(t);
    await setRedisAvailable(false);
    await setRedisAvailable(true);
    const client = await connectToHub(second, await registerDriver(second));

    await createTransfer(first, 'open');

    assert.equal((await client.readEvents('jobChanged', first)).length, 1);
  });
});
